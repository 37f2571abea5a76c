import { View } from 'react-native';
import { INSPECTION_NOTICE_DAY_COUNT } from '../../../backend/shared/inspections';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { detectInspectionMismatch } from '../../utils/appointments';
import { joinLabels } from '../../utils/formatters';
import { getInspectionStatus } from '../../utils/vehicles';
import { describeInspection } from '../shared/vehicles/describeInspection';

/** The next inspection of `vehicle`. A `booking` within its inspection period replaces the countdown. */
export function InspectionCard({ vehicle, booking }) {
  const localizer = useLocale();
  const { t, formatLongDate } = localizer;
  const { nextInspection, inspectionDeadline } = vehicle;
  const isBooked = Boolean(booking) && !detectInspectionMismatch(vehicle, booking);
  const pill = isBooked
    ? { tone: 'success', label: t('appointments.states.booked.label') }
    : describeInspection(vehicle, localizer);
  const title = t('vehicles.inspection.title');
  const date = nextInspection ? formatLongDate(nextInspection) : t('vehicles.inspection.noDate');
  const advice = t(`vehicles.inspection.advice.${getInspectionStatus(vehicle)}`, {
    deadline: inspectionDeadline && formatLongDate(inspectionDeadline),
    dayCount: INSPECTION_NOTICE_DAY_COUNT,
  });

  return (
    <Card accessible aria-label={joinLabels(title, date, pill?.label, advice)} className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="small" color="muted">
          {title}
        </Text>
        {pill && <Pill {...pill} />}
      </View>
      <Text variant="title">{date}</Text>
      <Text variant="small" color="muted">
        {advice}
      </Text>
    </Card>
  );
}
