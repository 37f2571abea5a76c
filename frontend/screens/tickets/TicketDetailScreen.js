import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { useTicket } from '../../hooks/useBills';
import { useLocale } from '../../locales/useLocale';
import { BillBanner } from '../shared/bills/BillBanner';
import { BillReceipts } from '../shared/bills/BillReceipts';
import { FineTimeline } from './FineTimeline';
import { TicketActions, TicketRequestList } from './TicketActions';
import { TicketBanner } from './TicketBanner';
import { TicketFields } from './TicketFields';
import { TicketFooter } from './TicketFooter';
import { TicketHeadline } from './TicketHeadline';

export function TicketDetailScreen({ route }) {
  const { t } = useLocale();
  const query = useTicket(route.params.ticketNo);
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('tickets.detail.loadError')}>
        {(ticket) => (
          <>
            <TicketHeadline ticket={ticket} />
            <BillBanner bill={ticket} />
            <TicketBanner ticket={ticket} />
            <TicketRequestList ticket={ticket} />
            <FineTimeline ticket={ticket} />
            <TicketActions ticket={ticket} />
            <TicketFields ticket={ticket} />
            <BillReceipts bill={ticket} />
          </>
        )}
      </QueryScrollView>
      {query.data && <TicketFooter ticket={query.data} query={query} />}
    </Screen>
  );
}
