import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { formatMoney, joinDetails, joinLabels } from '../../utils/formatters';
import { listCharges, sumAmounts, sumRefunds } from '../../utils/payments';
import { AmountHeading } from '../shared/bills/AmountHeading';
import { getRefundStatus } from '../shared/bills/describeRefund';
import { getChargeTitle } from './describeStatement';

/** @param {{ payment: import('../../services/api-types').components['schemas']['Payment'] }} props */
export function StatementRow({ payment }) {
  const localizer = useLocale();
  const { t, formatDate } = localizer;
  const charges = listCharges(payment);
  const firstTitle = getChargeTitle(charges[0], localizer);
  const otherCount = charges.length - 1;
  const title =
    otherCount > 0
      ? t('payment.statement.severalItems', { title: firstTitle, otherCount, totalCount: charges.length })
      : firstTitle;
  const amount = formatMoney(sumAmounts(charges));
  const date = formatDate(payment.paidAt);
  const refundStatus = getRefundStatus(sumRefunds(charges), localizer);

  return (
    <Pressable
      role="button"
      aria-label={joinLabels(title, amount, date, refundStatus?.label)}
      onPress={() => openScreen('Receipt', { paymentId: payment.id })}
      className="active:opacity-70"
    >
      <Card>
        <AmountHeading title={title} amount={amount} />
        <Text variant="small" color="muted">
          {joinDetails(date, payment.receiptNo)}
        </Text>
        {refundStatus && (
          <View className="mt-1.5 flex-row">
            <Pill {...refundStatus} />
          </View>
        )}
      </Card>
    </Pressable>
  );
}
