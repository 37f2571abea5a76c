export function createHealthController({ healthService }) {
  return {
    async getHealth(request, response) {
      await healthService.checkDatabase();
      response.json({ status: 'ok' });
    },
  };
}
