import { createPaymentController } from '../controllers/paymentController.js';

export function addPaymentRoutes(router, { services, access }) {
  const controller = createPaymentController(services);

  router.get('/payments', access.requireNational, controller.listPayments);
  router.post('/payments', access.requireNational, controller.createPayment);
  router.post('/payments/callback', access.requireGateway, controller.receivePaymentCallback);
  router.get('/payments/:id', access.requireNational, controller.getPayment);
  router.post('/payments/:id/cancel', access.requireNational, controller.cancelPayment);
}
