import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDevice } from '../../device/DeviceContext';
import { useAddToCalendar, useIsInCalendar } from '../../hooks/useCalendar';
import { useLocale } from '../../locales/useLocale';
import { showToast } from '../../stores/toastStore';

/**
 * Adds `event` to the phone's calendar once, however often it is pressed, or says how to allow calendar access.
 *
 * @param {object} props
 * @param {import('../../hooks/useCalendar').CalendarEvent} props.event
 * @param {() => void} [props.onAdded] Called after each press that leaves the event in the calendar.
 */
export function AddToCalendarButton({ event, variant = 'secondary', onAdded }) {
  const { t } = useLocale();
  const isAdded = useIsInCalendar(event);
  const addition = useAddToCalendar({
    onAdded: () => {
      showToast(t('calendar.added'));
      onAdded?.();
    },
  });
  const outcome = addition.isError ? 'failed' : addition.data;

  return (
    <View className="gap-2">
      {outcome && outcome !== 'granted' && <CalendarFailure reason={outcome} />}
      <Button
        label={t(isAdded ? 'calendar.inCalendar' : 'calendar.add')}
        icon={isAdded ? 'checkmark-circle' : 'calendar-outline'}
        variant={isAdded ? 'secondary' : variant}
        isLoading={addition.isPending}
        onPress={() => addition.mutate(event)}
      />
    </View>
  );
}

/** @param {{ reason: 'denied' | 'blocked' | 'failed' }} props */
function CalendarFailure({ reason }) {
  const { t } = useLocale();
  const { calendar } = useDevice();
  const title = t(`calendar.${reason}.title`);
  useAnnouncement(title);
  return (
    <View>
      <Banner tone="warning" title={title} message={t(`calendar.${reason}.message`)} />
      {reason !== 'failed' && (
        <TextButton label={t('calendar.openSettings')} onPress={() => calendar.openAppSettings()} />
      )}
    </View>
  );
}
