import { expect, it, vi } from 'vitest';
import { createBoundedQueue, OverloadError } from '../src/utils/boundedQueue.js';

it('does not run a task that was queued for longer than maxWaitMs', async () => {
  const nowSpy = vi.spyOn(performance, 'now').mockReturnValue(0);
  const queue = createBoundedQueue({ name: 'test', concurrency: 1, maxWaitMs: 1000 });
  const queuedTask = vi.fn();
  queue.runTask(() => nowSpy.mockReturnValue(1001));

  await expect(queue.runTask(queuedTask)).rejects.toThrow(OverloadError);

  expect(queuedTask).not.toHaveBeenCalled();
});
