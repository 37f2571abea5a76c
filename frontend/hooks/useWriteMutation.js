import { onlineManager, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getSessionToken } from '../stores/sessionStore';

const RECHECK_TIMEOUT_MS = 8000;
const RECHECK_INTERVAL_MS = 2000;
const RECHECKING_ERROR = { code: 'outcome_rechecking', isOutcomeUnknown: true };

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

function createUnknownOutcomeError(cause) {
  const error = new Error(`The write failed with code "${cause.code}" and may have been applied`, { cause });
  return Object.assign(error, { code: 'outcome_unknown', isOutcomeUnknown: true });
}

/** Polls, because the server may still be processing the write. It stops when the session `token` ends. */
async function pollForResult(findResult, token) {
  const deadlineMs = Date.now() + RECHECK_TIMEOUT_MS;
  while (Date.now() < deadlineMs && getSessionToken() === token) {
    const result = await findResult().catch(() => null);
    if (result && getSessionToken() === token) {
      return result;
    }
    await waitForDelay(RECHECK_INTERVAL_MS);
  }
  return null;
}

/**
 * `useMutation` for a write to the server. A write that gets no reply may have been applied, so the mutation stays
 * pending while `findResult` looks for it, and succeeds with what it finds. Otherwise it fails with the code
 * `outcome_unknown`. `error` is also set during that recheck, for an ErrorBanner to show.
 *
 * @param {object} options Other options go to `useMutation`.
 * @param {(variables: any) => Promise<any>} options.mutationFn
 * @param {(variables: any) => Promise<any>} [options.findResult] Resolves to what `mutationFn` would have resolved
 *   to, or to a falsy value if the write has not been applied. It is a read, or the write itself if that is idempotent.
 */
export function useWriteMutation({ mutationFn, findResult, ...options }) {
  const [isRechecking, setIsRechecking] = useState(false);

  async function sendWrite(variables) {
    const token = getSessionToken();
    const wasOnline = onlineManager.isOnline();
    try {
      return await mutationFn(variables);
    } catch (error) {
      if (!wasOnline || !error.isUnanswered) {
        throw error;
      }
      setIsRechecking(true);
      const result = findResult && (await pollForResult(() => findResult(variables), token));
      setIsRechecking(false);
      if (!result) {
        throw createUnknownOutcomeError(error);
      }
      return result;
    }
  }

  const mutation = useMutation({ ...options, mutationFn: sendWrite });
  return isRechecking ? { ...mutation, error: RECHECKING_ERROR } : mutation;
}
