import { rateLimit } from 'express-rate-limit';
import { createApiError } from '../utils/apiError.js';
import { getSecondsUntil } from '../utils/time.js';

function createStore({ rateLimitService, clock, prefix, windowMs }) {
  return {
    prefix,
    async increment(key) {
      const { hitCount, resetAt } = await rateLimitService.incrementCounter(prefix + key, windowMs);
      // express-rate-limit compares resetTime with the system time, not with the injected clock.
      return { totalHits: hitCount, resetTime: new Date(Date.now() + (resetAt - clock.now())) };
    },
    decrement: (key) => rateLimitService.decrementCounter(prefix + key),
    resetKey: (key) => rateLimitService.deleteCounter(prefix + key),
  };
}

/**
 * Creates a rate limit that all server processes share. It counts per IP address unless `keyGenerator` is given.
 *
 * @param {import('../routes/index.js').RouteContext} context
 * @param {{ name: string } & Partial<import('express-rate-limit').Options>} options
 */
export function createRateLimiter({ services: { rateLimitService }, clock, logger }, { name, windowMs, ...options }) {
  const logWarning = (error, message = 'rate limiter misconfigured') => logger.warn({ error }, message);
  return rateLimit({
    windowMs,
    store: createStore({ rateLimitService, clock, prefix: `${name}:`, windowMs }),
    legacyHeaders: false,
    logger: { error: logWarning, warn: logWarning },
    handler(request, response, next) {
      const { limit, resetTime } = request.rateLimit;
      const retryAfterSeconds = getSecondsUntil(resetTime, new Date());
      next(createApiError(429, 'rate_limited', `Exceeded the ${name} limit of ${limit}`, { retryAfterSeconds }));
    },
    ...options,
  });
}
