/** What a screen reader says for a live count, which is undefined when it is out of date. */
export function describeQueue(count, t) {
  return count === undefined ? t('offices.levels.unavailable') : t('offices.waitingCount', { waitingCount: count });
}
