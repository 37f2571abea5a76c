import { QueryList } from '../../components/query/QueryList';
import { StatusMessage } from '../../components/StatusMessage';
import { useLocale } from '../../locales/useLocale';
import { useSession } from '../../stores/sessionStore';
import { getBillKey } from '../../utils/bills';
import { BillCard } from '../shared/bills/BillCard';
import { BillSkeleton } from '../shared/bills/BillSkeleton';
import { SelectableBillCard } from '../shared/bills/SelectableBillCard';
import { SelectionFooter } from '../shared/bills/SelectionFooter';
import { openTicket } from './openTicket';
import { RestrictedPaymentFooter } from './RestrictedPaymentFooter';

export function UnpaidTicketList({ query, selection }) {
  const { t } = useLocale();
  const { isForeignOrEntity } = useSession();
  const tickets = query.data?.items ?? [];

  const renderTicket = ({ item }) =>
    isForeignOrEntity ? (
      <BillCard bill={item} onPress={openTicket} />
    ) : (
      <SelectableBillCard bill={item} selection={selection} onPress={openTicket} />
    );

  return (
    <>
      <QueryList
        query={query}
        errorTitle={t('tickets.loadError')}
        skeleton={<BillSkeleton />}
        empty={
          <StatusMessage
            icon="shield-checkmark-outline"
            tone="success"
            title={t('tickets.empty.title')}
            message={t('tickets.empty.message')}
          />
        }
        keyExtractor={getBillKey}
        renderItem={renderTicket}
      />
      {isForeignOrEntity && tickets.length > 0 && <RestrictedPaymentFooter />}
      {!isForeignOrEntity && <SelectionFooter bills={tickets} selection={selection} query={query} />}
    </>
  );
}
