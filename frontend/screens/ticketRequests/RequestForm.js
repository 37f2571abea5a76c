import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import { Plate } from '../../components/Plate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../locales/useLocale';
import { getDraftKey, useDraftPhotos, useHasDraft } from '../../stores/requestDraftStore';
import { getDisplayAmount, isOutstanding } from '../../utils/bills';
import { countDaysUntil } from '../../utils/dates';
import { formatMoney } from '../../utils/formatters';
import { getBillTitle } from '../shared/bills/describeBill';
import { PhotoField } from './PhotoField';
import { DriverFields, InstalmentField, ReasonField, StatementField } from './RequestFields';
import { RequestReviewSheet } from './RequestReviewSheet';
import { useEraseDraft, useRequestForm } from './useRequestForm';

export function RequestForm({ ticket, type }) {
  const { t } = useLocale();
  const draftKey = getDraftKey(ticket.ticketNo, type);
  const { control, handleSubmit } = useRequestForm(ticket, type);
  const [reviewValues, setReviewValues] = useState(null);
  const isUploading = useDraftPhotos(draftKey).some((photo) => !photo.attachmentId);
  const isLateObjection = type === 'objection' && isOutstanding(ticket) && countDaysUntil(ticket.dueDate) < 0;

  function openReview(values) {
    Keyboard.dismiss();
    setReviewValues(values);
  }

  return (
    <Screen>
      <ScrollContent>
        <TicketSummary ticket={ticket} />
        {isLateObjection && (
          <Banner tone="warning" title={t('requests.late.title')} message={t('requests.late.message')} />
        )}
        {type === 'instalments' && <InstalmentField control={control} balance={ticket.balance} />}
        {type === 'driver_transfer' ? (
          <DriverFields control={control} />
        ) : (
          <ReasonField control={control} type={type} />
        )}
        <StatementField control={control} type={type} />
        <PhotoField draftKey={draftKey} hint={t(`requests.types.${type}.photoHint`)} />
        <DraftNote draftKey={draftKey} />
      </ScrollContent>
      <Footer>
        <Button
          label={t(isUploading ? 'requests.form.waitForPhotos' : 'requests.form.review')}
          isDisabled={isUploading}
          onPress={handleSubmit(openReview)}
        />
      </Footer>
      {reviewValues && (
        <RequestReviewSheet ticket={ticket} type={type} values={reviewValues} onClose={() => setReviewValues(null)} />
      )}
    </Screen>
  );
}

function TicketSummary({ ticket }) {
  const localizer = useLocale();
  return (
    <Card className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {Boolean(ticket.plate) && <Plate plate={ticket.plate} />}
      <Text variant="small" numberOfLines={2} className="min-w-20 flex-1">
        {getBillTitle(ticket, localizer)}
      </Text>
      <Text variant="small" weight="bold" isTabular>
        {formatMoney(getDisplayAmount(ticket))}
      </Text>
    </Card>
  );
}

function DraftNote({ draftKey }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasDraft = useHasDraft(draftKey);
  const eraseDraft = useEraseDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft() {
    eraseDraft(draftKey);
    navigation.goBack();
  }

  if (!hasDraft) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="small" color="muted" className="shrink">
        {t('requests.draft.saved')}
      </Text>
      <TextButton label={t('requests.draft.discard')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('requests.draft.discardTitle')}
        message={t('requests.draft.discardMessage')}
        confirmLabel={t('requests.draft.confirmDiscard')}
        onConfirm={discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
