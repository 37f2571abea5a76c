import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCancelAppointment } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { showToast } from '../../stores/toastStore';
import { openAppointment } from './bookingNavigation';

/** Cancels `appointment`. If another phone has changed its time meanwhile, it leads to the `replacement` instead. */
export function CancellationSheet({ appointment, replacement, onClose }) {
  const { t, formatWeekdayDateTime } = useLocale();
  const cancellation = useCancelAppointment({ onCancelled: finishCancellation });

  function finishCancellation() {
    onClose();
    showToast(t('appointments.cancellation.done'));
  }

  function openReplacement() {
    onClose();
    openAppointment(replacement);
  }

  if (replacement) {
    return (
      <ConfirmSheet
        isVisible
        title={t('appointments.replacement.title')}
        message={t('appointments.replacement.message', { time: formatWeekdayDateTime(replacement.slotStart) })}
        confirmLabel={t('appointments.replacement.view')}
        cancelLabel={t('common.close')}
        onConfirm={openReplacement}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isVisible
      title={t('appointments.cancellation.title')}
      message={t('appointments.cancellation.message', { time: formatWeekdayDateTime(appointment.slotStart) })}
      confirmLabel={t('appointments.cancellation.confirm')}
      cancelLabel={t('appointments.cancellation.keep')}
      isDestructive
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(appointment.id)}
      onClose={onClose}
    />
  );
}
