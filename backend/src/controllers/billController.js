export function createBillController({ ticketService, fuelFeeService }) {
  return {
    async listTickets(request, response) {
      response.json(await ticketService.listBills(request.session.userRef, request.query));
    },

    async getTicket(request, response) {
      response.json(await ticketService.getBill(request.session.userRef, request.params.ticketNo));
    },

    async listFuelFees(request, response) {
      response.json(await fuelFeeService.listBills(request.session.userRef, request.query));
    },
  };
}
