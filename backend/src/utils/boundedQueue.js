import pLimit from 'p-limit';

export class OverloadError extends Error {}

/**
 * Runs at most `concurrency` tasks at a time. `runTask` rejects with an OverloadError, and never runs its task,
 * if `maxLength` tasks are already queued or the task was queued for longer than `maxWaitMs`.
 */
export function createBoundedQueue({ name, concurrency, maxWaitMs, maxLength = Infinity }) {
  const limit = pLimit(concurrency);

  return {
    async runTask(task) {
      if (limit.pendingCount >= maxLength) {
        throw new OverloadError(`The ${name} queue has reached its maxLength of ${maxLength}`);
      }
      const deadline = performance.now() + maxWaitMs;
      return limit(() => {
        if (performance.now() > deadline) {
          throw new OverloadError(`A task exceeded the ${name} queue's maxWaitMs of ${maxWaitMs}`);
        }
        return task();
      });
    },

    getLength: () => limit.pendingCount,
  };
}
