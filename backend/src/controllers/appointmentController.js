export function createAppointmentController({ slotService, appointmentService, bookingService, eligibilityService }) {
  return {
    async listSlots(request, response) {
      response.json(await slotService.listSlots(request.query));
    },

    async getTestEligibility(request, response) {
      response.json(await eligibilityService.getTestEligibility(request.session.userRef));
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
