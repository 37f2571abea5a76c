import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useReplacement } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { getAppointmentState, isBeforeCancellationDeadline } from '../../utils/appointments';
import { openAppointment, openBooking } from './bookingNavigation';
import { CancellationSheet } from './CancellationSheet';

const REBOOKABLE_STATES = ['by_user', 'slot_withdrawn', 'no_show'];

/** The sheet is outside the actions, which a lost connection replaces while the sheet waits for its result. */
export function AppointmentFooter({ appointment, nowMs }) {
  const [isCancelling, setIsCancelling] = useState(false);
  const replacement = useReplacement(appointment);
  return (
    <>
      <AppointmentActions
        appointment={appointment}
        replacement={replacement}
        nowMs={nowMs}
        onCancel={() => setIsCancelling(true)}
      />
      {isCancelling && appointment.cancellationReason !== 'by_user' && (
        <CancellationSheet appointment={appointment} replacement={replacement} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}

function AppointmentActions({ appointment, replacement, nowMs, onCancel }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const state = getAppointmentState(appointment, nowMs);

  if (replacement) {
    return <FooterButton label={t('appointments.replacement.view')} onPress={() => openAppointment(replacement)} />;
  }
  if (REBOOKABLE_STATES.includes(state)) {
    return <FooterButton label={t('appointments.bookAgain')} onPress={() => openBooking(appointment)} />;
  }
  if (state !== 'booked') {
    return null;
  }
  if (!isBeforeCancellationDeadline(appointment, nowMs)) {
    return <FooterButton label={t('appointments.cancellation.closed')} isDisabled />;
  }
  if (!isOnline) {
    return <FooterButton label={t('appointments.cancellation.offline')} isDisabled />;
  }
  return (
    <Footer>
      <View className="flex-row flex-wrap gap-2">
        <Button label={t('appointments.cancellation.cancel')} variant="secondary" onPress={onCancel} className="grow" />
        <Button
          label={t('appointments.changeTime')}
          onPress={() => openBooking(appointment, appointment.id)}
          className="grow"
        />
      </View>
    </Footer>
  );
}

function FooterButton(buttonProps) {
  return (
    <Footer>
      <Button {...buttonProps} />
    </Footer>
  );
}
