/** Logs and times the route's pattern, never the URL: paths and query strings hold plates and coordinates. */
export function createRequestLogger({ logger, metricsService }) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = performance.now() - startTime;
      const entry = {
        method: request.method,
        route: request.route?.path ?? request.openapi?.expressRoute,
        status: response.statusCode,
        durationMs: Math.round(durationMs),
      };
      logger.info(entry, response.writableFinished ? 'request completed' : 'request aborted');
      metricsService.observeRequest(response.writableFinished ? entry : { ...entry, status: 'aborted' }, durationMs);
    });
    next();
  };
}
