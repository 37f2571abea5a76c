/** @type {import('./index.js').Job} */
export const cleanupJob = {
  name: 'cleanup',
  schedule: '*/10 * * * *',
  async run({ attachmentService, bookingService, sessionService, deviceService, rateLimitService }) {
    await sessionService.deleteExpiredSessions();
    await deviceService.deleteExpiredDevices();
    await rateLimitService.deleteExpiredCounters();
    await attachmentService.deleteExpiredAttachments();
    await bookingService.cancelOutdatedInspections();
  },
};
