import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useCreateTicketRequest } from '../../hooks/useTicketRequests';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import {
  clearAttachmentIds,
  findDraft,
  getDraftKey,
  renewDraftId,
  useDraftPhotos,
} from '../../stores/requestDraftStore';
import { spellOut } from '../../utils/formatters';
import { DueDateBanner } from './DueDateBanner';
import { DraftThumbnail } from './PhotoField';
import { RequestContent } from './RequestContent';

// What makes a draft sendable again after each refusal.
const DRAFT_REPAIRS_BY_CODE = { attachment_not_found: clearAttachmentIds, request_id_used: renewDraftId };

function getDisabledLabelKey(isOnline, photos) {
  if (!isOnline) {
    return 'requests.review.connectToSend';
  }
  return photos.every((photo) => photo.attachmentId) ? null : 'requests.form.waitForPhotos';
}

/** Shows the form's validated `values`, and sends them. */
export function RequestReviewSheet({ ticket, type, values, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { ticketNo } = ticket;
  const draftKey = getDraftKey(ticketNo, type);
  const photos = useDraftPhotos(draftKey);
  const disabledLabelKey = getDisabledLabelKey(useIsOnline(), photos);
  const creation = useCreateTicketRequest();

  function openRequest({ id }) {
    haptics.notifySuccess();
    onClose();
    navigation.replace('TicketRequest', { requestId: id });
  }

  function sendRequest() {
    const attachmentIds = photos.map((photo) => photo.attachmentId);
    creation.mutate(
      { ...values, id: findDraft(draftKey).id, ticketNo, type, attachmentIds },
      { onSuccess: openRequest, onError: ({ code }) => DRAFT_REPAIRS_BY_CODE[code]?.(draftKey) },
    );
  }

  return (
    <BottomSheet isVisible isBusy={creation.isPending} title={t('requests.review.title')} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3.5" alwaysBounceVertical={false}>
        <DueDateBanner ticket={ticket} />
        <DetailRow label={t('tickets.detail.ticketNo')} value={ticketNo} spokenValue={spellOut(ticketNo)} />
        <RequestContent
          request={{ ...values, type, amount: ticket.balance }}
          thumbnails={photos.map(({ fileName }) => (
            <DraftThumbnail key={fileName} fileName={fileName} />
          ))}
        />
      </ScrollView>
      <View className="mt-4 gap-3">
        <ErrorBanner error={creation.error} />
        <Button
          label={t(disabledLabelKey ?? 'requests.review.send')}
          isDisabled={Boolean(disabledLabelKey)}
          isLoading={creation.isPending}
          onPress={sendRequest}
        />
      </View>
    </BottomSheet>
  );
}
