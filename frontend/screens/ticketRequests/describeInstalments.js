import { formatMoney } from '../../utils/formatters';
import { computeInstalments } from '../../utils/ticketRequests';

/** "NT$500 a month", followed by the last amount if that differs. */
export function describeInstalments(amount, instalmentCount, t) {
  const { monthlyAmount, lastAmount } = computeInstalments(amount, instalmentCount);
  return t(lastAmount === monthlyAmount ? 'requests.instalments.equal' : 'requests.instalments.unequal', {
    monthlyAmount: formatMoney(monthlyAmount),
    lastAmount: formatMoney(lastAmount),
  });
}
