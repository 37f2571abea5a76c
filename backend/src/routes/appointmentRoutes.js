import { createAppointmentController } from '../controllers/appointmentController.js';

export function addAppointmentRoutes(router, { services, access }) {
  const controller = createAppointmentController(services);

  router.get('/slots', controller.listSlots);
  router.get('/test-eligibility', access.requireNational, controller.getTestEligibility);
  router.get('/appointments', access.requireNational, controller.listAppointments);
  router.post('/appointments', access.requireNational, controller.createAppointment);
  router.get('/appointments/:id', access.requireNational, controller.getAppointment);
  router.delete('/appointments/:id', access.requireNational, controller.cancelAppointment);
}
