import { getTranslator } from '../../locales/i18n.js';

function buildFeeLines({ id, year, quarter, balance, dueDate, status }, t) {
  return [
    t(quarter ? 'quarterlyFee' : 'annualFee', { year, quarter }),
    t('billNumber', { id }),
    t('amountDue', { balance }),
    t(status === 'overdue' ? 'pastDueDate' : 'dueDate', { dueDate }),
  ];
}

/**
 * Returns the `subject` and plain `text` of the e-slip for one vehicle's unpaid `fuelFees`.
 * Neither may contain a link or a domain name, which mail apps turn into a link: scams imitate these messages.
 */
export function buildEslipMessage({ kind, plate }, fuelFees, locale) {
  const t = getTranslator(locale, 'eslip');
  const amount = fuelFees.reduce((total, fuelFee) => total + fuelFee.balance, 0);
  const paragraphs = [
    [t('introduction'), t(`vehicle.${kind}`, { plate })],
    ...fuelFees.map((fuelFee) => buildFeeLines(fuelFee, t)),
    [t('total', { amount })],
    [t('paymentInstructions'), t('scamWarning'), t('unrequestedNotice')],
  ];
  return { subject: t('subject', { plate }), text: paragraphs.map((lines) => lines.join('\n')).join('\n\n') };
}
