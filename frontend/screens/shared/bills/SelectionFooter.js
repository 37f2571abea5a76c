import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { Footer } from '../../../components/Footer';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useScreenReaderMessage } from '../../../components/useScreenReaderMessage';
import { useLocale } from '../../../locales/useLocale';
import { setBillsSelected, useBillList } from '../../../stores/billListStore';
import { useIsLive } from '../../../stores/connectivity';
import { MAX_PAYMENT_BILL_COUNT, summarizeSelection } from '../../../utils/billSelection';
import { formatNumber } from '../../../utils/formatters';
import { PayButton } from './PayButton';

/** "Select all" for `visibleBills`, and the total of all selected `bills`. It renders nothing if there is nothing to pay. */
export function SelectionFooter({ bills, visibleBills = bills, listId, query }) {
  const { t } = useLocale();
  const isLive = useIsLive(query);
  const selectedKeys = useBillList(listId, (list) => list.selectedKeys);
  const { selectedBills, hiddenBills, unselectedBills, addableBills } = summarizeSelection({
    bills,
    visibleBills,
    selectedKeys,
  });
  if (selectedBills.length === 0 && unselectedBills.length === 0) {
    return null;
  }

  const isAllSelected = addableBills.length === 0;
  const canToggleAll = !isAllSelected || selectedBills.length > hiddenBills.length;
  return (
    <Footer>
      {hiddenBills.length > 0 && (
        <SelectionNote color="warning" message={t('bills.hiddenSelection', { count: hiddenBills.length })}>
          <TextButton
            label={t('bills.deselectHidden')}
            onPress={() => setBillsSelected(listId, hiddenBills, false)}
            className="-my-2"
          />
        </SelectionNote>
      )}
      {selectedBills.length === MAX_PAYMENT_BILL_COUNT && unselectedBills.length > 0 && (
        <SelectionNote
          color="muted"
          message={t('bills.paymentLimit', {
            maxCount: MAX_PAYMENT_BILL_COUNT,
            remainingCount: formatNumber(unselectedBills.length),
          })}
        />
      )}
      <View className="flex-row items-center gap-3">
        {isLive && canToggleAll && (
          <Checkbox
            label={t('bills.selectAll')}
            isChecked={isAllSelected}
            onToggle={() => setBillsSelected(listId, isAllSelected ? visibleBills : addableBills, !isAllSelected)}
            className="items-center"
          >
            <Text variant="small" weight="bold">
              {t('bills.selectAllShort')}
            </Text>
          </Checkbox>
        )}
        <PayButton bills={selectedBills} query={query} className="flex-1" />
      </View>
    </Footer>
  );
}

function SelectionNote({ color, message, children }) {
  useScreenReaderMessage(message);
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="small" color={color} className="flex-1">
        {message}
      </Text>
      {children}
    </View>
  );
}
