export function createPaymentController({ paymentService, orderService }) {
  return {
    async createPayment(request, response) {
      response.status(201).json(await paymentService.createPayment(request.session.userRef, request.body));
    },

    async listPayments(request, response) {
      response.json(await paymentService.listPayments(request.session.userRef, request.query));
    },

    async receivePaymentCallback(request, response) {
      await orderService.applyCallback(request.body);
      response.status(204).end();
    },

    async getPayment(request, response) {
      response.json(await paymentService.getPayment(request.session.userRef, request.params.id));
    },

    async cancelPayment(request, response) {
      response.json(await paymentService.cancelPayment(request.session.userRef, request.params.id));
    },
  };
}
