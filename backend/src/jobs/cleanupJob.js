/** @type {import('./index.js').Job} */
export const cleanupJob = {
  name: 'cleanup',
  schedule: '*/10 * * * *',
  async run({ attachmentService, sessionService, deviceService, rateLimitService }) {
    await sessionService.deleteExpiredSessions();
    await deviceService.deleteExpiredDevices();
    await rateLimitService.deleteExpiredCounters();
    await attachmentService.deleteExpiredAttachments();
  },
};
