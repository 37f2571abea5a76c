export function createMetricsController({ metricsService }) {
  return {
    async getMetrics(request, response) {
      const { contentType, text } = await metricsService.collectMetrics();
      response.set('Content-Type', contentType).end(text);
    },
  };
}
