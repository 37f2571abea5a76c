import { rateLimit } from 'express-rate-limit';
import { createApiError } from '../utils/apiError.js';

function createStore(rateLimitService, prefix, windowMs) {
  return {
    prefix,
    async increment(key) {
      const { hitCount, resetAt } = await rateLimitService.incrementCounter(prefix + key, windowMs);
      return { totalHits: hitCount, resetTime: resetAt };
    },
    decrement: (key) => rateLimitService.decrementCounter(prefix + key),
    resetKey: (key) => rateLimitService.deleteCounter(prefix + key),
  };
}

/**
 * Creates a rate limit that all server processes share. It counts per IP address unless `keyGenerator` is given.
 *
 * @param {{ name: string } & Partial<import('express-rate-limit').Options>} options
 */
export function createRateLimiter(rateLimitService, { name, windowMs, ...options }) {
  return rateLimit({
    windowMs,
    store: createStore(rateLimitService, `${name}:`, windowMs),
    legacyHeaders: false,
    handler(request, response, next) {
      const { limit, resetTime } = request.rateLimit;
      const retryAfterSeconds = rateLimitService.getRetryAfterSeconds(resetTime);
      next(createApiError(429, 'rate_limited', `Exceeded the ${name} limit of ${limit}`, { retryAfterSeconds }));
    },
    ...options,
  });
}
