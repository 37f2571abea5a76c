import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/query/QueryList';
import { StatusMessage } from '../../components/StatusMessage';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { setCriteria } from '../../stores/billListStore';
import { useSession } from '../../stores/sessionStore';
import { getBillKey } from '../../utils/bills';
import { findPrintedTicketNos } from '../../utils/ticketNumbers';
import { BillCard } from '../shared/bills/BillCard';
import { BillSkeleton } from '../shared/bills/BillSkeleton';
import { SelectableBillCard } from '../shared/bills/SelectableBillCard';
import { SelectionFooter } from '../shared/bills/SelectionFooter';
import { openTicket } from './openTicket';
import { RestrictedPaymentFooter } from './RestrictedPaymentFooter';
import { TicketCheckResult } from './TicketCheckResult';
import { TicketFilters } from './TicketFilters';
import { useTicketSearch } from './useTicketSearch';

const NO_TICKETS = [];

export function UnpaidTicketList({ query, listId, initialFilter }) {
  const { t } = useLocale();
  const { isForeignOrEntity } = useSession();
  const tickets = query.data?.items ?? NO_TICKETS;
  const { isSearchable, criteria, matchingTickets, visibleTickets } = useTicketSearch({
    tickets,
    listId,
    initialFilter,
  });
  const changeCriteria = (changes) => setCriteria(listId, changes);
  const hasNoMatch = isSearchable && visibleTickets.length === 0;

  const renderTicket = ({ item }) =>
    isForeignOrEntity ? (
      <BillCard bill={item} onPress={openTicket} />
    ) : (
      <SelectableBillCard bill={item} listId={listId} onPress={openTicket} />
    );

  return (
    <>
      <QueryList
        query={query}
        items={visibleTickets}
        errorTitle={t('tickets.loadError')}
        skeleton={<BillSkeleton />}
        header={
          isSearchable && (
            <TicketFilters
              tickets={tickets}
              matchingTickets={matchingTickets}
              criteria={criteria}
              onChange={changeCriteria}
            />
          )
        }
        empty={hasNoMatch ? <NoMatch searchText={criteria.searchText} onChange={changeCriteria} /> : <NoTickets />}
        ListFooterComponent={query.data && !hasNoMatch ? TicketCheckLink : null}
        keyboardDismissMode="on-drag"
        keyExtractor={getBillKey}
        renderItem={renderTicket}
      />
      {isForeignOrEntity && tickets.length > 0 && <RestrictedPaymentFooter />}
      {!isForeignOrEntity && (
        <SelectionFooter bills={tickets} visibleBills={visibleTickets} listId={listId} query={query} />
      )}
    </>
  );
}

function NoTickets() {
  const { t } = useLocale();
  return (
    <StatusMessage
      icon="shield-checkmark-outline"
      tone="success"
      title={t('tickets.empty.title')}
      message={t('tickets.empty.message')}
    />
  );
}

/** A whole ticket number is looked up on the server, since its ticket may be paid. */
function NoMatch({ searchText, onChange }) {
  const { t } = useLocale();
  const ticketNos = findPrintedTicketNos(searchText);
  if (ticketNos.length === 1) {
    return <TicketCheckResult ticketNos={ticketNos} />;
  }
  return (
    <StatusMessage
      icon="search-outline"
      title={t('ticketSearch.noMatch.title')}
      message={t('ticketSearch.noMatch.message')}
    >
      <Button
        label={t('ticketSearch.noMatch.showAll')}
        variant="secondary"
        onPress={() => onChange({ searchText: '', vehicle: null, filter: null })}
      />
    </StatusMessage>
  );
}

function TicketCheckLink() {
  const { t } = useLocale();
  const title = t('ticketSearch.check.title');
  return (
    <ListCard>
      <ListRow
        icon="search-outline"
        title={title}
        subtitle={t('ticketSearch.check.linkDetail')}
        label={title}
        onPress={() => openScreen('TicketCheck')}
      />
    </ListCard>
  );
}
