import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { TextButton } from '../../components/TextButton';
import { useLocale } from '../../locales/useLocale';
import { NoSlotsMessage } from './OfficeSheet';
import { SlotPickerSkeleton } from './SlotPicker';

/**
 * Shows while no office is selected: the position is unknown, or no office has an open slot.
 *
 * @param {{ origin: import('../../hooks/useOrigin').Origin }} props
 */
export function OfficePrompt({ hasOpenSlots, origin, onFindEarliest }) {
  const { t } = useLocale();
  if (!hasOpenSlots) {
    return <NoSlotsMessage />;
  }
  if (['checking', 'locating'].includes(origin.locationStatus)) {
    return <SlotPickerSkeleton />;
  }
  return (
    <StatusMessage
      icon="map-outline"
      title={t('appointments.offices.prompt.title')}
      message={t('appointments.offices.prompt.message')}
    >
      <Button label={t('appointments.offices.findEarliest')} icon="flash-outline" onPress={onFindEarliest} />
      <TextButton label={t('location.usePosition')} onPress={origin.selectDevicePosition} />
    </StatusMessage>
  );
}
