import { useMemo } from 'react';
import { Banner } from '../../components/Banner';
import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useOwedBills } from '../../hooks/useOwedBills';
import { useLocale } from '../../locales/useLocale';
import { isCounterOnly } from '../../utils/billFilters';
import { getBillKey, isPayable, isTicket, sumBalances } from '../../utils/bills';
import { formatMoney } from '../../utils/formatters';
import { BillSkeleton } from '../shared/bills/BillSkeleton';
import { SelectableBillCard } from '../shared/bills/SelectableBillCard';
import { SelectionFooter } from '../shared/bills/SelectionFooter';
import { useBillSelection } from '../shared/bills/useBillSelection';
import { openTicket } from '../tickets/openTicket';

/** Returns the bills of `billType`, or of both types without it, with those that can be paid first. */
function listCheckoutBills(owedBills, billType) {
  const bills = billType ? owedBills.filter((bill) => isTicket(bill) === (billType === 'ticket')) : owedBills;
  return [...bills.filter(isPayable), ...bills.filter((bill) => !isPayable(bill))];
}

/**
 * The unpaid tickets and fuel fees, with all that can be paid already selected. The optional route parameters `plate`
 * and `kind` limit them to a vehicle, and `billType` to a type.
 */
export function CheckoutScreen({ route }) {
  const { t } = useLocale();
  const { kind, plate, billType } = route.params ?? {};
  const { query, bills: owedBills } = useOwedBills({ kind, plate });
  const bills = useMemo(() => listCheckoutBills(owedBills, billType), [owedBills, billType]);
  const listId = useBillSelection({ query, bills, isSelectedByDefault: true });
  const counterBills = bills.filter(isCounterOnly);

  return (
    <Screen>
      <QueryList
        query={query}
        items={bills}
        errorTitle={t('payment.checkout.loadError')}
        skeleton={<BillSkeleton />}
        header={counterBills.length > 0 && <CounterBanner bills={counterBills} />}
        empty={
          <StatusMessage
            icon="shield-checkmark-outline"
            tone="success"
            title={t('payment.checkout.empty.title')}
            message={
              plate ? t('vehicles.nothingUnpaid', { plate, context: billType }) : t('payment.checkout.empty.message')
            }
          />
        }
        keyExtractor={getBillKey}
        renderItem={({ item }) => (
          <SelectableBillCard bill={item} listId={listId} onPress={isTicket(item) ? openTicket : undefined} />
        )}
      />
      <SelectionFooter bills={bills} listId={listId} query={query} />
    </Screen>
  );
}

function CounterBanner({ bills }) {
  const { t } = useLocale();
  return (
    <Banner
      tone="warning"
      icon="business-outline"
      title={t('bills.counterOnly.title', { amount: formatMoney(sumBalances(bills)) })}
      message={t('bills.counterOnly.message', { count: bills.length })}
    />
  );
}
