import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { APPOINTMENT_ICONS, DEADLINE_CHECK_INTERVAL_MS } from '../../utils/appointments';
import { joinDetails, joinLabels, spellOut } from '../../utils/formatters';
import { openAppointment } from './bookingNavigation';
import { describeState } from './describeAppointment';

/** @param {{ appointment: import('../../utils/appointments').Appointment }} props */
export function AppointmentCard({ appointment }) {
  const localizer = useLocale();
  const { t, localizeField, formatWeekdayDateTime, formatRelativeDay } = localizer;
  const { type, slotStart, office, plate } = appointment;
  const { state, tone, label } = describeState(appointment, useNow(DEADLINE_CHECK_INTERVAL_MS), localizer);
  const isUpcoming = state === 'booked';
  const title = t(`appointments.types.${type}.title`);
  const time = formatWeekdayDateTime(slotStart);
  const officeName = localizeField(office, 'name');
  const status = joinDetails(label, isUpcoming && formatRelativeDay(slotStart));

  return (
    <Pressable
      role="button"
      aria-label={joinLabels(title, status, time, officeName, plate && spellOut(plate))}
      onPress={() => openAppointment(appointment)}
      className="flex-row gap-3 rounded-2xl border border-border bg-surface p-4 active:opacity-70"
    >
      <IconBadge icon={APPOINTMENT_ICONS[type]} tone={isUpcoming ? 'accent' : 'plain'} />
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text>{time}</Text>
        <Text variant="small" color="muted">
          {officeName}
        </Text>
        <View className="mt-2 flex-row flex-wrap items-center gap-2">
          <Pill tone={tone} label={status} />
          {Boolean(plate) && <Plate plate={plate} />}
        </View>
      </View>
      <View className="justify-center">
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
    </Pressable>
  );
}
