import { useState } from 'react';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useIsLive, useIsOnline } from '../../stores/connectivity';
import { useSession } from '../../stores/sessionStore';
import { isSameVehicle } from '../../utils/vehicles';
import { ReviewSheet } from './ReviewSheet';

const isUnchanged = ({ slot, vehicle, replacedAppointment }) =>
  slot.id === replacedAppointment?.slotId && (!vehicle || isSameVehicle(vehicle, replacedAppointment));

function getDisabledLabelKey(draft, { isOnline, isLive, hasNoOpenSlots }) {
  if (!isLive) {
    return isOnline ? 'appointments.booking.refreshToBook' : 'appointments.booking.connectToBook';
  }
  if (hasNoOpenSlots) {
    return 'appointments.offices.noSlots';
  }
  if (!draft.office) {
    return 'appointments.booking.chooseOffice';
  }
  if (!draft.slot) {
    return 'appointments.booking.chooseTime';
  }
  return isUnchanged(draft) ? 'appointments.booking.unchanged' : null;
}

/**
 * Opens the review of `draft`, or says why it cannot. `query` is where the slot came from.
 *
 * @param {{ draft: Partial<import('./ReviewSheet').BookingDraft> }} props
 */
export function BookingFooter({ draft, query, hasNoOpenSlots }) {
  const { t, formatWeekdayDateTime } = useLocale();
  const session = useSession();
  const isOnline = useIsOnline();
  const isLive = useIsLive(query);
  // A copy, so that polling cannot change what the user is about to confirm.
  const [reviewedDraft, setReviewedDraft] = useState(null);
  const disabledLabelKey = getDisabledLabelKey(draft, { isOnline, isLive, hasNoOpenSlots });

  // The draft can hold the replaced appointment, and the next session can be another person's.
  if (reviewedDraft && !session) {
    setReviewedDraft(null);
  }

  function getButtonProps() {
    if (disabledLabelKey) {
      return { label: t(disabledLabelKey), isDisabled: true };
    }
    if (!session) {
      return { label: t('appointments.booking.signInToBook'), onPress: () => openScreen('SignIn') };
    }
    const labelKey = draft.replacedAppointment ? 'appointments.booking.changeTo' : 'appointments.booking.book';
    return {
      label: t(labelKey, { time: formatWeekdayDateTime(draft.slot.slotStart) }),
      onPress: () => setReviewedDraft(draft),
    };
  }

  return (
    <>
      <Footer>
        <Button {...getButtonProps()} />
      </Footer>
      {reviewedDraft && <ReviewSheet draft={reviewedDraft} onClose={() => setReviewedDraft(null)} />}
    </>
  );
}
