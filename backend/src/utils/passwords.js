import bcrypt from 'bcrypt';
import { createBoundedQueue } from './boundedQueue.js';

// bcrypt runs on libuv's four threads, which DNS lookups, compression and file reads need too.
export const PASSWORD_QUEUE_LIMITS = { concurrency: 2, maxLength: 200, maxWaitMs: 10_000 };

const passwordQueue = createBoundedQueue({ name: 'password', ...PASSWORD_QUEUE_LIMITS });

export function comparePassword(password, passwordHash) {
  return passwordQueue.runTask(() => bcrypt.compare(password, passwordHash));
}
