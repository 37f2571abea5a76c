/** @type {import('./index.js').Job} */
export const reconciliationJob = {
  name: 'reconciliation',
  schedule: '* * * * *',
  async run({ reconciliationService }, signal) {
    await reconciliationService.reconcileDuePayments(signal);
  },
};
