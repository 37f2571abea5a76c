import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { useLocale } from '../../locales/useLocale';
import { formatMoney } from '../../utils/formatters';
import { getChangeStatus } from './describeReceipt';
import { PaymentItemRow } from './PaymentItemRow';

/**
 * The items of a payment that has not succeeded, changed ones first, and its total while that is still right.
 *
 * @param {{ payment: import('../../services/api-types').components['schemas']['Payment'] }} props
 */
export function PaymentCard({ payment: { items, amount, isOutdated } }) {
  const localizer = useLocale();
  const sortedItems = [...items.filter((item) => item.change), ...items.filter((item) => !item.change)];
  return (
    <Card className="gap-3.5">
      {sortedItems.map((item) => (
        <PaymentItemRow key={`${item.type}:${item.key}`} item={item} status={getChangeStatus(item, localizer)} />
      ))}
      {!isOutdated && (
        <>
          <Divider />
          <DetailRow label={localizer.t('payment.receipt.total')} value={formatMoney(amount)} />
        </>
      )}
    </Card>
  );
}
