import { createBillController } from '../controllers/billController.js';

export function addBillRoutes(router, { services, access }) {
  const controller = createBillController(services);

  router.get('/tickets', access.requireSession, controller.listTickets);
  router.get('/tickets/:ticketNo', access.requireSession, controller.getTicket);
  router.get('/tickets/:ticketNo/photos/:index', access.requireSession, controller.getTicketPhoto);
  router.get('/fuel-fees', access.requireNational, controller.listFuelFees);
}
