export function createTicketRequestController({ filingService, ticketRequestService }) {
  return {
    async listRequests(request, response) {
      response.json(await ticketRequestService.listRequests(request.session.userRef, request.query));
    },

    async getRequest(request, response) {
      response.json(await ticketRequestService.getRequest(request.session.userRef, request.params.id));
    },

    async createRequest(request, response) {
      response.status(201).json(await filingService.fileRequest(request.session, request.body));
    },

    async withdrawRequest(request, response) {
      response.json(await ticketRequestService.withdrawRequest(request.session.userRef, request.params.id));
    },
  };
}
