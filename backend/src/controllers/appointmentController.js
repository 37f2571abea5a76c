export function createAppointmentController({ slotService, appointmentService, bookingService }) {
  return {
    async listSlots(request, response) {
      response.json({ items: await slotService.listSlots(request.query) });
    },

    async listAppointments(request, response) {
      response.json(await appointmentService.listAppointments(request.session, request.query));
    },

    async getAppointment(request, response) {
      response.json(await appointmentService.getAppointment(request.session, request.params.id));
    },

    async createAppointment(request, response) {
      response.status(201).json(await bookingService.createAppointment(request.session, request.body));
    },

    async cancelAppointment(request, response) {
      response.json(await bookingService.cancelAppointment(request.session, request.params.id));
    },
  };
}
