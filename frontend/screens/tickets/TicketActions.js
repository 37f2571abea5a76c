import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { getDraftKey, useHasDraft } from '../../stores/requestDraftStore';
import { setPaidAtStore, useIsMarkedAsPaid } from '../../stores/storePaymentStore';
import { isOutstanding, isPayable } from '../../utils/bills';
import {
  canFileRequest,
  getObjectionDeadline,
  hasObjectionDeadline,
  isOpenRequest,
  listInstalmentCounts,
  listRequests,
  REQUEST_TYPES,
} from '../../utils/ticketRequests';
import { getRequestStatus, REQUEST_ICONS } from '../shared/ticketRequests/describeRequest';
import { OfficeRow } from '../shared/ticketRequests/OfficeRow';

/** The requests that the person has filed about `ticket`. */
export function TicketRequestList({ ticket }) {
  const { t } = useLocale();
  const requests = listRequests(ticket);
  if (requests.length === 0) {
    return null;
  }

  const openHintKey = isOutstanding(ticket) ? 'requests.dueDate.title' : 'requests.detail.decisionHint';
  return (
    <ListCard>
      {requests.map((request) => {
        const { tone, label } = getRequestStatus(request, t);
        return (
          <ListRow
            key={request.id}
            icon={REQUEST_ICONS[request.type]}
            tone={tone}
            title={label}
            subtitle={t(isOpenRequest(request) ? openHintKey : 'requests.hints.decided')}
            onPress={() => openScreen('TicketRequest', { requestId: request.id })}
          />
        );
      })}
    </ListCard>
  );
}

/** What a person can do about a ticket other than paying it here. */
export function TicketActions({ ticket }) {
  const openTypes = listRequests(ticket)
    .filter(isOpenRequest)
    .map((request) => request.type);
  const availableTypes = REQUEST_TYPES.filter((type) => canFileRequest(ticket, type) && !openTypes.includes(type));
  const needsVisit = isOutstanding(ticket) && !ticket.isPayableOnline;
  const officeRow = (needsVisit || Boolean(ticket.officeId)) && <OfficeRow officeId={ticket.officeId} />;
  if (availableTypes.length === 0 && !officeRow && !isPayable(ticket)) {
    return null;
  }

  return (
    <ListCard>
      {needsVisit && officeRow}
      {availableTypes.map((type) => (
        <RequestTypeRow key={type} ticket={ticket} type={type} />
      ))}
      {isPayable(ticket) && <StoreMarkRow ticket={ticket} />}
      {!needsVisit && officeRow}
    </ListCard>
  );
}

/** Also for a ticket without barcodes, whose paper a store can take. The screen that it opens can undo the mark. */
function StoreMarkRow({ ticket }) {
  const { t } = useLocale();
  const isMarkedAsPaid = useIsMarkedAsPaid(ticket);
  const openMark = () => openScreen('StorePayment', { ticketNo: ticket.ticketNo });

  function markAsPaid() {
    setPaidAtStore(ticket, true);
    openMark();
  }

  if (isMarkedAsPaid) {
    return <ListRow icon="storefront-outline" title={t('storePayment.viewMark')} onPress={openMark} />;
  }
  return (
    <ListRow
      icon="storefront-outline"
      title={t('storePayment.markRow.title')}
      subtitle={t('storePayment.markRow.message')}
      onPress={markAsPaid}
    />
  );
}

function getRequestHint(ticket, type, { t, formatMonthDay }) {
  if (type === 'driver_transfer') {
    return t('requests.hints.driverTransfer', { date: formatMonthDay(ticket.dueDate) });
  }
  if (type === 'instalments') {
    return t('requests.hints.instalments', { monthCount: listInstalmentCounts(ticket.balance).at(-1) });
  }
  return hasObjectionDeadline(ticket)
    ? t('requests.hints.objectionAfterPayment', { date: formatMonthDay(getObjectionDeadline(ticket)) })
    : t('requests.hints.objection');
}

function RequestTypeRow({ ticket, type }) {
  const localizer = useLocale();
  const { t } = localizer;
  const { ticketNo } = ticket;
  const hasDraft = useHasDraft(getDraftKey(ticketNo, type));
  return (
    <ListRow
      icon={REQUEST_ICONS[type]}
      tone={hasDraft ? 'accent' : 'plain'}
      title={t(`requests.types.${type}.action`)}
      subtitle={hasDraft ? t('requests.hints.draft') : getRequestHint(ticket, type, localizer)}
      onPress={() => openScreen('RequestForm', { ticketNo, type })}
    />
  );
}
