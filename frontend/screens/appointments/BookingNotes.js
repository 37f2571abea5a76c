import { Banner } from '../../components/Banner';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import {
  DEADLINE_CHECK_INTERVAL_MS,
  detectInspectionMismatch,
  getCancellationDeadline,
  isBeforeCancellationDeadline,
} from '../../utils/appointments';

/** The cancellation deadline of `slot`, and a warning if it is outside the inspection period of `vehicle`. */
export function BookingNotes({ slot, vehicle }) {
  const { t, formatDate, formatWeekdayDateTime } = useLocale();
  const nowMs = useNow(DEADLINE_CHECK_INTERVAL_MS);
  const mismatch = vehicle && detectInspectionMismatch(vehicle, slot);
  const inspectionDates = vehicle?.nextInspection && {
    date: formatDate(vehicle.nextInspection),
    deadline: formatDate(vehicle.inspectionDeadline),
  };

  return (
    <>
      {mismatch && <Banner tone="warning" message={t(`appointments.inspection.${mismatch}`, { ...inspectionDates })} />}
      {isBeforeCancellationDeadline(slot, nowMs) ? (
        <Banner
          message={t('appointments.cancellation.openUntil', {
            deadline: formatWeekdayDateTime(getCancellationDeadline(slot)),
          })}
        />
      ) : (
        <Banner tone="warning" message={t('appointments.cancellation.unavailable')} />
      )}
    </>
  );
}
