/** The default for every response. A controller of public data may replace the header. */
export function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
