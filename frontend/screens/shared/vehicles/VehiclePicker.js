import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Plate } from '../../../components/Plate';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/useLocale';
import { joinLabels, spellOut } from '../../../utils/formatters';
import { VehicleSheet } from './VehicleSheet';

const ROW_CLASS = 'flex-row items-center gap-3 rounded-2xl border border-border bg-surface p-4';

/**
 * The selected `vehicle`'s plate. With several `vehicles`, it opens a sheet to choose another.
 * A vehicle needs only `kind` and `plate`; `onSelect` receives those two.
 */
export function VehiclePicker({ vehicles, vehicle, onSelect }) {
  const { t } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const kindName = t(`common.vehicleKinds.${vehicle.kind}`);
  const label = joinLabels(kindName, spellOut(vehicle.plate));

  const content = (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Plate plate={vehicle.plate} size="large" />
      <Text variant="small" color="muted">
        {kindName}
      </Text>
    </View>
  );

  if (vehicles.length === 1) {
    return (
      <View accessible aria-label={label} className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={joinLabels(t('vehicles.choose'), label)}
        onPress={() => setIsSheetVisible(true)}
        className={`${ROW_CLASS} active:opacity-70`}
      >
        {content}
        <Icon name="chevron-down" size={20} />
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
