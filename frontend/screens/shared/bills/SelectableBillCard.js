import { memo } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { Icon } from '../../../components/Icon';
import { useLocale } from '../../../locales/useLocale';
import { openScreen } from '../../../navigation/navigationRef';
import { setBillsSelected, useBillList } from '../../../stores/billListStore';
import { getBillKey, isPayable } from '../../../utils/bills';
import { formatMoney } from '../../../utils/formatters';
import { BillCard } from './BillCard';
import { getBillTitle } from './describeBill';

const LEADING_CLASS = 'py-3.5 pl-3.5 pr-3';

const openPayment = (bill) => openScreen('Payment', { paymentId: bill.paymentId });

/**
 * An unpaid bill, with a checkbox if it can be paid now. A processing bill opens its payment.
 * Without `onPress`, a tap anywhere on the card toggles the checkbox. Other props go to the BillCard.
 */
export const SelectableBillCard = memo(function SelectableBillCard({ bill, listId, onPress, ...cardProps }) {
  const localizer = useLocale();
  const isSelected = useBillList(listId, (list) => list.selectedKeys.has(getBillKey(bill)));
  const toggleSelection = () => setBillsSelected(listId, [bill], !isSelected);

  if (bill.status === 'processing') {
    return (
      <BillCard {...cardProps} bill={bill} leading={<LeadingIcon name="hourglass-outline" />} onPress={openPayment} />
    );
  }
  if (!isPayable(bill)) {
    return <BillCard {...cardProps} bill={bill} leading={<LeadingIcon name="business-outline" />} onPress={onPress} />;
  }

  const label = localizer.t('bills.select', {
    title: getBillTitle(bill, localizer),
    amount: formatMoney(bill.balance),
  });
  return (
    <BillCard
      {...cardProps}
      bill={bill}
      leading={<Checkbox label={label} isChecked={isSelected} onToggle={toggleSelection} className={LEADING_CLASS} />}
      isSelected={isSelected}
      onPress={onPress ?? toggleSelection}
    />
  );
});

function LeadingIcon({ name }) {
  return (
    <View className={LEADING_CLASS}>
      <Icon name={name} size={24} color="muted" />
    </View>
  );
}
