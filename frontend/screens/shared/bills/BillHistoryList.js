import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/query/QueryList';
import { StatusMessage } from '../../../components/StatusMessage';
import { usePaidBills } from '../../../hooks/useBills';
import { useLocale } from '../../../locales/useLocale';
import { openScreen } from '../../../navigation/navigationRef';
import { useSession } from '../../../stores/sessionStore';
import { getBillKey, isPartlyPaid } from '../../../utils/bills';
import { formatMoney } from '../../../utils/formatters';
import { BillCard } from './BillCard';
import { BillSkeleton } from './BillSkeleton';

/** @param {{ billType: import('../../../utils/bills').BillType, onPressBill: (bill: object) => void }} props */
export function BillHistoryList({ billType, onPressBill }) {
  const { t } = useLocale();
  const session = useSession();
  const query = usePaidBills(billType);
  return (
    <QueryList
      query={query}
      errorTitle={t('bills.historyError')}
      skeleton={<BillSkeleton />}
      header={!session?.isForeignOrEntity && <StatementLink />}
      empty={
        <StatusMessage
          icon="receipt-outline"
          title={t('bills.emptyHistory.title')}
          message={t('bills.emptyHistory.message')}
        />
      }
      keyExtractor={getBillKey}
      renderItem={({ item }) => <HistoryCard bill={item} onPress={onPressBill} />}
    />
  );
}

function StatementLink() {
  const { t } = useLocale();
  return (
    <ListCard>
      <ListRow
        icon="document-text-outline"
        title={t('payment.statement.link')}
        subtitle={t('payment.statement.linkDetail')}
        onPress={() => openScreen('Statement')}
      />
    </ListCard>
  );
}

/** A partly paid bill is in both lists. Here it leads with what was paid. */
function HistoryCard({ bill, onPress }) {
  const { t } = useLocale();
  if (!isPartlyPaid(bill)) {
    return <BillCard bill={bill} onPress={onPress} />;
  }
  const status = { tone: 'warning', label: t('payment.receipt.balance', { amount: formatMoney(bill.balance) }) };
  return <BillCard bill={bill} displayAmount={bill.amount - bill.balance} displayStatus={status} onPress={onPress} />;
}
