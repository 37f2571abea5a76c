import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { formatMoney, joinLabels, spellOut } from '../../utils/formatters';
import { describeAdjustment, describePaymentItem, getReceiptNo, listPlates } from './describeReceipt';

/**
 * A payment's items, followed by its receipt once it has succeeded and by its total until then.
 *
 * @param {{ payment: import('../../services/api-types').components['schemas']['Payment'] }} props
 */
export function PaymentCard({ payment }) {
  const localizer = useLocale();
  const hasSucceeded = payment.status === 'succeeded';
  return (
    <Card className="gap-3.5">
      {payment.items.map((item) => {
        const { key, ...line } = describePaymentItem(item, localizer);
        return <ItemRow key={key} {...line} adjustment={hasSucceeded && describeAdjustment(item, localizer)} />;
      })}
      <Divider />
      {hasSucceeded ? (
        <ReceiptRows payment={payment} />
      ) : (
        <DetailRow label={localizer.t('payment.receipt.total')} value={formatMoney(payment.amount)} />
      )}
    </Card>
  );
}

function ItemRow({ label, amount, adjustment }) {
  return (
    <View accessible aria-label={joinLabels(label, amount, adjustment)} className="flex-row gap-4">
      <View className="flex-1 items-start gap-1">
        <Text variant="small" color="muted">
          {label}
        </Text>
        {adjustment && <Pill tone="info" label={adjustment} />}
      </View>
      <Text variant="small" weight="bold" isTabular>
        {amount}
      </Text>
    </View>
  );
}

function ReceiptRows({ payment }) {
  const { t, formatDateTime } = useLocale();
  const plates = listPlates(payment);
  return (
    <>
      <DetailRow
        label={t('payment.receipt.receiptNo')}
        value={getReceiptNo(payment)}
        spokenValue={spellOut(getReceiptNo(payment))}
      />
      <DetailRow label={t('payment.receipt.paidAt')} value={formatDateTime(payment.paidAt)} />
      {plates.length > 0 && (
        <DetailRow label={t('common.plate')} spokenValue={joinLabels(...plates.map(spellOut))}>
          <View className="flex-1 flex-row flex-wrap justify-end gap-2">
            {plates.map((plate) => (
              <Plate key={plate} plate={plate} />
            ))}
          </View>
        </DetailRow>
      )}
    </>
  );
}
