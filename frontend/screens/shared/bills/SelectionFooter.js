import { View } from 'react-native';
import { useStore } from 'zustand';
import { Checkbox } from '../../../components/Checkbox';
import { Footer } from '../../../components/Footer';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/useLocale';
import { useIsLive } from '../../../stores/connectivity';
import { isPayable } from '../../../utils/bills';
import { PayButton } from './PayButton';

/** "Select all" and the running total. It renders nothing when none of `bills` can be paid. */
export function SelectionFooter({ bills, selection, query }) {
  const { t } = useLocale();
  const isLive = useIsLive(query);
  const { isSelected, setSelected } = useStore(selection);
  const payableBills = bills.filter(isPayable);
  if (payableBills.length === 0) {
    return null;
  }

  const selectedBills = payableBills.filter(isSelected);
  const isAllSelected = selectedBills.length === payableBills.length;
  return (
    <Footer>
      <View className="flex-row items-center gap-4">
        {isLive && (
          <Checkbox
            label={t('bills.selectAll')}
            isChecked={isAllSelected}
            onToggle={() => setSelected(payableBills, !isAllSelected)}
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
