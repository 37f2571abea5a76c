// The legal transitions. A success is final, and overrides every other outcome because the money has moved.
const NEXT_STATUSES = {
  processing: ['succeeded', 'cancelled', 'failed'],
  cancelled: ['succeeded'],
  failed: ['succeeded'],
  succeeded: [],
};

/** Returns the statuses from which a payment may move to `nextStatus`. */
export function getSourceStatuses(nextStatus) {
  return Object.keys(NEXT_STATUSES).filter((status) => NEXT_STATUSES[status].includes(nextStatus));
}
