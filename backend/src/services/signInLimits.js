import { createApiError } from '../utils/apiError.js';
import { getSecondsUntil, MINUTE_MS } from '../utils/time.js';

const MAX_ATTEMPT_COUNT = 5;
// Mobile carriers put many subscribers behind one IP address, so this limit is high.
const MAX_ADDRESS_FAILURE_COUNT = 100;
const WINDOW_MS = 15 * MINUTE_MS;
const FAILURE_CODES = ['credentials_mismatch', 'locked'];

export function createMismatchError() {
  return createApiError(401, 'credentials_mismatch', 'The credentials do not match a person');
}

export function createSignInLimits({ clock, rateLimitService }) {
  function createLockedError(resetAt) {
    return createApiError(423, 'locked', `Sign-in is locked after ${MAX_ATTEMPT_COUNT} failed attempts`, {
      retryAfterSeconds: getSecondsUntil(resetAt, clock.now()),
    });
  }

  function createRateLimitError(resetAt) {
    return createApiError(429, 'rate_limited', `Exceeded the failed-sign-in limit of ${MAX_ADDRESS_FAILURE_COUNT}`, {
      retryAfterSeconds: getSecondsUntil(resetAt, clock.now()),
    });
  }

  async function assertBelowAddressLimit(key) {
    const counter = await rateLimitService.findCounter(key);
    if (counter?.hitCount >= MAX_ADDRESS_FAILURE_COUNT) {
      throw createRateLimitError(counter.resetAt);
    }
  }

  async function countAddressFailure(key) {
    const { hitCount, resetAt } = await rateLimitService.incrementCounter(key, WINDOW_MS);
    if (hitCount > MAX_ADDRESS_FAILURE_COUNT) {
      throw createRateLimitError(resetAt);
    }
  }

  /** An attempt whose secret the server could not check, as when the password queue is full, does not count. */
  async function checkSecret(key, isSecretCorrect) {
    try {
      return await isSecretCorrect();
    } catch (error) {
      await rateLimitService.decrementCounter(key);
      throw error;
    }
  }

  return {
    /**
     * Throws unless `isSecretCorrect()` is true. The attempt is counted first, so that concurrent ones cannot exceed
     * the limit. The count belongs to one version of the credentials of `person`, so a password reset clears the lock.
     */
    async verifyAccountSecret(accountName, person, isSecretCorrect) {
      const key = `sign-in:${person?.credentialVersion ?? 0}:${accountName}`;
      const { hitCount, resetAt } = await rateLimitService.incrementCounter(key, WINDOW_MS);
      if (hitCount > MAX_ATTEMPT_COUNT) {
        throw createLockedError(resetAt);
      }

      if (await checkSecret(key, isSecretCorrect)) {
        await rateLimitService.deleteCounter(key);
        return;
      }
      if (hitCount === MAX_ATTEMPT_COUNT) {
        throw createLockedError(await rateLimitService.restartWindow(key, WINDOW_MS));
      }
      throw createMismatchError();
    },

    /**
     * Returns the result of `authenticate()`, and counts only its failures. The limit is checked again afterwards, so
     * that concurrent guesses beyond it all get the same response, right or wrong.
     */
    async limitAddressFailures(clientAddress, authenticate) {
      const key = `failed-sign-in:${clientAddress}`;
      await assertBelowAddressLimit(key);
      try {
        const person = await authenticate();
        await assertBelowAddressLimit(key);
        return person;
      } catch (error) {
        if (FAILURE_CODES.includes(error.apiCode)) {
          await countAddressFailure(key);
        }
        throw error;
      }
    },
  };
}
