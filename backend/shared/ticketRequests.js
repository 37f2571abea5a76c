// The server enforces these limits. The app applies them too, so that it offers only what can be filed.
export const OBJECTION_DAYS_AFTER_PAYMENT = 30;
export const MIN_INSTALMENT_COUNT = 2;
const MAX_INSTALMENT_COUNT = 18;
const MIN_MONTHLY_AMOUNT = 500;

export function getMaxInstalmentCount(balance) {
  return Math.min(Math.ceil(balance / MIN_MONTHLY_AMOUNT), MAX_INSTALMENT_COUNT);
}

/** The amount of each instalment but the last, which is the remainder. */
export function computeMonthlyAmount(amount, instalmentCount) {
  return Math.max(Math.ceil(amount / instalmentCount), MIN_MONTHLY_AMOUNT);
}
