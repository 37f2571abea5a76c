/** @type {import('./index.js').Job} */
export const cleanupJob = {
  name: 'cleanup',
  schedule: '*/10 * * * *',
  async run({ sessionService, rateLimitService }) {
    await sessionService.deleteExpiredSessions();
    await rateLimitService.deleteExpiredCounters();
  },
};
