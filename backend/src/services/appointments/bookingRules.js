import { acquireSharedTransactionLock, getImportLockName } from '../../db/locks.js';
import { createApiError } from '../../utils/apiError.js';
import { HOUR_MS } from '../../utils/time.js';

export const CANCELLATION_NOTICE_HOURS = 24;

export function assertCancellable({ id, status, slotStart }, now) {
  if (status !== 'booked') {
    throw createApiError(409, 'cancellation_closed', `appointment ${id} has status "${status}"; expected "booked"`);
  }
  const deadline = new Date(slotStart - CANCELLATION_NOTICE_HOURS * HOUR_MS);
  if (now > deadline) {
    throw createApiError(
      409,
      'cancellation_closed',
      `appointment ${id} was cancellable until ${deadline.toISOString()}`,
    );
  }
}

/** Keeps a slot import, which validates against the bookings and cancels some, from running during `transaction`. */
export function blockSlotImports(transaction) {
  return acquireSharedTransactionLock(transaction, getImportLockName('slots'));
}
