import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Plate } from '../../components/Plate';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinDetails, joinLabels, spellOut } from '../../utils/formatters';
import { VEHICLE_ICONS } from '../../utils/vehicles';
import { VehicleSheet } from '../shared/vehicles/VehicleSheet';

export function SelectedVehicleRow({ vehicles, vehicle, onSelect }) {
  const { t, formatDate } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { kind, plate, nextInspection } = vehicle;
  const dueDate = nextInspection
    ? t('appointments.inspection.dueDate', { date: formatDate(nextInspection) })
    : t('appointments.inspection.noDueDate');
  const details = joinDetails(t(`common.vehicleKinds.${kind}`), dueDate);

  return (
    <>
      <Pressable
        role="button"
        aria-label={joinLabels(t('vehicles.choose'), spellOut(plate), details)}
        onPress={() => setIsSheetVisible(true)}
        className="flex-row items-center gap-3 py-3 active:opacity-70"
      >
        <IconBadge icon={VEHICLE_ICONS[kind]} />
        <View className="flex-1 items-start gap-1">
          <Plate plate={plate} />
          <Text variant="small" color="muted">
            {details}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Pressable>
      <VehicleSheet
        isVisible={isSheetVisible}
        vehicles={vehicles}
        vehicle={vehicle}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
