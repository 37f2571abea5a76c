/** The default for every response. */
export function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Call it just before sending a response that is the same for everyone, so that an error is never cached. */
export function allowPublicCaching(response, maxAgeSeconds) {
  response.set('Cache-Control', `public, max-age=${maxAgeSeconds}`);
}
