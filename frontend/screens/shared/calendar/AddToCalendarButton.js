import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextButton } from '../../../components/TextButton';
import { useScreenReaderMessage } from '../../../components/useScreenReaderMessage';
import { useDevice } from '../../../device/DeviceContext';
import { useAddToCalendar, useCalendarStatus } from '../../../hooks/useCalendar';
import { useLocale } from '../../../locales/useLocale';
import { showToast } from '../../../stores/toastStore';

/**
 * Adds `event` to the phone's calendar once, however often it is pressed, or says how to allow calendar access.
 *
 * @param {{ event: import('../../../device/linkedEvents').CalendarEvent }} props
 */
export function AddToCalendarButton({ event }) {
  const { t } = useLocale();
  const { isGranted, isAdded } = useCalendarStatus(event);
  const addition = useAddToCalendar({ onAdded: () => showToast(t('calendar.added')) });

  return (
    <View className="gap-2">
      {addition.isError && <CalendarFailure reason="failed" />}
      {addition.isSuccess && !isGranted && (
        <CalendarFailure reason={addition.data === 'blocked' ? 'blocked' : 'denied'} />
      )}
      <Button
        label={t(isAdded ? 'calendar.inCalendar' : 'calendar.add')}
        icon={isAdded ? 'checkmark-circle' : 'calendar-outline'}
        variant="secondary"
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
  useScreenReaderMessage(title);
  return (
    <View>
      <Banner tone="warning" title={title} message={t(`calendar.${reason}.message`)} />
      {reason !== 'failed' && (
        <TextButton label={t('calendar.openSettings')} onPress={() => calendar.openAppSettings()} />
      )}
    </View>
  );
}
