import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useTicket } from '../../hooks/useBills';
import { useTicketRequest, useWithdrawTicketRequest } from '../../hooks/useTicketRequests';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { getAttachmentPath } from '../../services/photoSources';
import { useIsOnline } from '../../stores/connectivity';
import { findDraft, getDraftKey } from '../../stores/requestDraftStore';
import { isOpenRequest } from '../../utils/ticketRequests';
import { getBillStatus } from '../shared/bills/describeBill';
import { RemotePhoto } from '../shared/photos/RemotePhoto';
import { OfficeRow } from '../shared/ticketRequests/OfficeRow';
import { DueDateBanner } from './DueDateBanner';
import { THUMBNAIL_CLASS } from './PhotoField';
import { RequestContent } from './RequestContent';
import { RequestProgress } from './RequestProgress';
import { useEraseDraft } from './useRequestForm';
import { useRequestTitle } from './useRequestTitle';

export function TicketRequestScreen({ route }) {
  const { t } = useLocale();
  const query = useTicketRequest(route.params.requestId);
  useRequestTitle(query.data?.type);
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('requests.detail.loadError')}>
        {(request) => <RequestDetails request={request} />}
      </QueryScrollView>
    </Screen>
  );
}

/** The draft is erased here and not by its form, which never learns the outcome if the reply is lost. */
function useEraseSentDraft({ id, ticketNo, type }) {
  const eraseDraft = useEraseDraft();
  useEffect(() => {
    const draftKey = getDraftKey(ticketNo, type);
    if (findDraft(draftKey)?.id === id) {
      eraseDraft(draftKey);
    }
  }, [eraseDraft, id, ticketNo, type]);
}

function RequestDetails({ request }) {
  const { t } = useLocale();
  const ticketQuery = useTicket(request.ticketNo);
  const ticket = ticketQuery.data;
  const isReassigned = ticketQuery.error?.code === 'not_found' || ticket?.isReassigned;
  const isOpen = isOpenRequest(request);
  const photoPaths = request.attachmentIds.map(getAttachmentPath);
  useEraseSentDraft(request);

  return (
    <>
      <RequestProgress request={request} />
      {request.status === 'rejected' && (
        <Banner title={t('requests.detail.nextStep')} message={t(`requests.types.${request.type}.nextStep`)} />
      )}
      {isOpen && ticket && !isReassigned && <DueDateBanner ticket={ticket} />}
      <ListCard>
        <TicketRow ticketNo={request.ticketNo} ticket={ticket} isReassigned={isReassigned} />
        <OfficeRow officeId={request.officeId} />
      </ListCard>
      <SectionHeader title={t('requests.detail.content')} />
      <Card>
        <RequestContent
          request={request}
          thumbnails={photoPaths.map((path, index) => (
            <RemotePhoto key={path} paths={photoPaths} index={index} isCompact className={THUMBNAIL_CLASS} />
          ))}
        />
      </Card>
      {isOpen && <WithdrawButton requestId={request.id} />}
    </>
  );
}

function TicketRow({ ticketNo, ticket, isReassigned }) {
  const localizer = useLocale();
  const { t } = localizer;
  const rowProps = { icon: 'receipt-outline', title: t('requests.detail.ticket', { ticketNo }) };
  if (isReassigned) {
    return <ListRow {...rowProps} subtitle={t('requests.detail.reassigned')} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={ticket && getBillStatus(ticket, localizer).label}
      onPress={() => openScreen('TicketDetail', { ticketNo })}
    />
  );
}

function WithdrawButton({ requestId }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawTicketRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    withdrawal.reset();
  }

  return (
    <>
      <Button
        label={t(isOnline ? 'requests.withdraw.action' : 'requests.withdraw.connect')}
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('requests.withdraw.title')}
        message={t('requests.withdraw.message')}
        confirmLabel={t('requests.withdraw.confirm')}
        cancelLabel={t('requests.withdraw.keep')}
        isLoading={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={() => withdrawal.mutate(requestId)}
        onClose={closeSheet}
      />
    </>
  );
}
