export function createMessageController({ messageService }) {
  return {
    async listMessages(request, response) {
      response.json(await messageService.listMessages(request.session.userRef, request.query));
    },

    async getMessage(request, response) {
      response.json(await messageService.getMessage(request.session.userRef, request.params.id));
    },

    async updateMessage(request, response) {
      response.json(await messageService.updateMessage(request.session.userRef, request.params.id, request.body));
    },

    async markAllMessagesRead(request, response) {
      await messageService.markAllMessagesRead(request.session.userRef);
      response.status(204).end();
    },
  };
}
