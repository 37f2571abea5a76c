/** @param {import('../../utils/mockTest').GradedAttempt} attempt */
export function describeVerdict(attempt, t) {
  return attempt.passed
    ? { label: t('mockTest.result.passed'), tone: 'success', icon: 'ribbon-outline' }
    : { label: t('mockTest.result.failed'), tone: 'danger', icon: 'book-outline' };
}
