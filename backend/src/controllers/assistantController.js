export function createAssistantController({ assistantService }) {
  return {
    async askAssistant(request, response) {
      response.json(await assistantService.answerQuestion(request.body, request.session));
    },
  };
}
