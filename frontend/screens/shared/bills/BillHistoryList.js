import { QueryList } from '../../../components/query/QueryList';
import { StatusMessage } from '../../../components/StatusMessage';
import { usePaidBills } from '../../../hooks/useBills';
import { useLocale } from '../../../locales/useLocale';
import { getBillKey } from '../../../utils/bills';
import { BillCard } from './BillCard';
import { BillSkeleton } from './BillSkeleton';

/** @param {{ billType: import('../../../utils/bills').BillType, onPressBill: (bill: object) => void }} props */
export function BillHistoryList({ billType, onPressBill }) {
  const { t } = useLocale();
  const query = usePaidBills(billType);
  return (
    <QueryList
      query={query}
      errorTitle={t('bills.historyError')}
      skeleton={<BillSkeleton />}
      empty={
        <StatusMessage
          icon="receipt-outline"
          title={t('bills.emptyHistory.title')}
          message={t('bills.emptyHistory.message')}
        />
      }
      keyExtractor={getBillKey}
      renderItem={({ item }) => <BillCard bill={item} onPress={onPressBill} />}
    />
  );
}
