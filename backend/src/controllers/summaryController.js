export function createSummaryController({ summaryService }) {
  return {
    async getSummary(request, response) {
      response.json(await summaryService.getSummary(request.session));
    },
  };
}
