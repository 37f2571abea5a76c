import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useUnpaidBills } from '../../hooks/useBills';
import { useLocale } from '../../locales/useLocale';
import { getBillKey, isPayable, isTicket } from '../../utils/bills';
import { combineQueries } from '../../utils/combineQueries';
import { BillSkeleton } from '../shared/bills/BillSkeleton';
import { SelectableBillCard } from '../shared/bills/SelectableBillCard';
import { SelectionFooter } from '../shared/bills/SelectionFooter';
import { useBillSelection } from '../shared/bills/useBillSelection';
import { openTicket } from '../tickets/openTicket';

/** Every unpaid ticket and fuel fee, with all that can be paid already selected. */
export function CheckoutScreen() {
  const { t } = useLocale();
  const query = combineQueries([useUnpaidBills('ticket'), useUnpaidBills('fuel_fee')]);
  const selection = useBillSelection({ isSelectedByDefault: true });
  const bills = query.data?.flatMap((list) => list.items) ?? [];

  return (
    <Screen>
      <QueryList
        query={query}
        items={[...bills.filter(isPayable), ...bills.filter((bill) => !isPayable(bill))]}
        errorTitle={t('payment.checkout.loadError')}
        skeleton={<BillSkeleton />}
        empty={
          <StatusMessage
            icon="shield-checkmark-outline"
            tone="success"
            title={t('payment.checkout.empty.title')}
            message={t('payment.checkout.empty.message')}
          />
        }
        keyExtractor={getBillKey}
        renderItem={({ item }) => (
          <SelectableBillCard bill={item} selection={selection} onPress={isTicket(item) ? openTicket : undefined} />
        )}
      />
      <SelectionFooter bills={bills} selection={selection} query={query} />
    </Screen>
  );
}
