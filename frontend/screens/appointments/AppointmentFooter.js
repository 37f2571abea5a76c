import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import { useCancelAppointment } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { showToast } from '../../stores/toastStore';
import { getAppointmentState, isBeforeCancellationDeadline } from '../../utils/appointments';
import { openBooking } from './bookingNavigation';

const REBOOKABLE_STATES = ['by_user', 'slot_withdrawn', 'no_show'];

export function AppointmentFooter({ appointment, nowMs }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const state = getAppointmentState(appointment, nowMs);
  const isCancellable = isBeforeCancellationDeadline(appointment, nowMs);

  if (REBOOKABLE_STATES.includes(state)) {
    return (
      <Footer>
        <Button label={t('appointments.bookAgain')} onPress={() => openBooking(appointment)} />
      </Footer>
    );
  }
  if (state !== 'booked') {
    return null;
  }
  if (isCancellable && isOnline) {
    return <ChangeActions appointment={appointment} />;
  }
  return (
    <Footer>
      <Button
        label={t(isCancellable ? 'appointments.cancellation.offline' : 'appointments.cancellation.closed')}
        isDisabled
      />
    </Footer>
  );
}

function ChangeActions({ appointment }) {
  const { t, formatWeekdayDateTime } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelAppointment({ onCancelled: () => showToast(t('appointments.cancellation.done')) });

  function openConfirmSheet() {
    cancellation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('appointments.cancellation.cancel')}
            variant="secondary"
            onPress={openConfirmSheet}
            className="grow"
          />
          <Button
            label={t('appointments.changeTime')}
            onPress={() => openBooking(appointment, appointment.id)}
            className="grow"
          />
        </View>
      </Footer>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('appointments.cancellation.title')}
        message={t('appointments.cancellation.message', { time: formatWeekdayDateTime(appointment.slotStart) })}
        confirmLabel={t('appointments.cancellation.confirm')}
        cancelLabel={t('appointments.cancellation.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate(appointment.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
