import { Screen } from '../../components/Screen';
import { useUnpaidBills } from '../../hooks/useBills';
import { useLocale } from '../../locales/useLocale';
import { BillHistoryList } from '../shared/bills/BillHistoryList';
import { BillTabs } from '../shared/bills/BillTabs';
import { useBillSelection } from '../shared/bills/useBillSelection';
import { TabHeader } from '../shared/header/TabHeader';
import { openTicket } from './openTicket';
import { UnpaidTicketList } from './UnpaidTicketList';

export function TicketsScreen({ navigation, route }) {
  const { t } = useLocale();
  // A route parameter, not state, so that a link to Tickets always opens the unpaid list.
  const tab = route.params?.tab === 'paid' ? 'paid' : 'unpaid';
  const unpaidQuery = useUnpaidBills('ticket');
  const listId = useBillSelection({ query: unpaidQuery });

  return (
    <Screen>
      <TabHeader title={t('tickets.title')} />
      <BillTabs
        value={tab}
        unpaidCount={unpaidQuery.data?.items.length}
        onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
      />
      {tab === 'unpaid' ? (
        <UnpaidTicketList key={listId} query={unpaidQuery} listId={listId} initialFilter={route.params?.filter} />
      ) : (
        <BillHistoryList billType="ticket" onPressBill={openTicket} />
      )}
    </Screen>
  );
}
