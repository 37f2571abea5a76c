import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels } from '../../utils/formatters';
import { describePaymentItem } from './describeReceipt';

/** `status` is optional, and holds a Pill's props. */
export function PaymentItemRow({ item, status }) {
  const { title, details, spokenDetails, amount } = describePaymentItem(item, useLocale());
  return (
    <View accessible aria-label={joinLabels(title, spokenDetails, amount, status?.label)} className="gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="small" weight="bold" className="min-w-[55%] flex-1">
          {title}
        </Text>
        <Text variant="small" weight="bold" isTabular>
          {amount}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {details}
      </Text>
      {status && (
        <View className="mt-1 flex-row">
          <Pill {...status} />
        </View>
      )}
    </View>
  );
}
