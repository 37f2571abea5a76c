import { useState } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Plate } from '../../components/Plate';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { joinLabels, spellOut } from '../../utils/formatters';
import { getVehicleKey } from '../../utils/vehicles';
import { VehicleSheet } from '../shared/vehicles/VehicleSheet';

const MAX_ROW_COUNT = 4;

const openVehicle = ({ kind, plate }) => openScreen('Vehicle', { kind, plate });

/** @param {{ vehicles: import('../../utils/vehicles').Vehicle[] }} props */
export function VehicleSection({ vehicles }) {
  const { t } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const vehicleCount = vehicles.length;

  return (
    <>
      <SectionHeader
        title={t('member.vehicles.title')}
        actionLabel={vehicleCount > MAX_ROW_COUNT && t('member.vehicles.showAll', { vehicleCount })}
        onAction={() => setIsSheetVisible(true)}
      />
      <ListCard>
        {vehicles.slice(0, MAX_ROW_COUNT).map((vehicle) => (
          <VehicleRow key={getVehicleKey(vehicle)} vehicle={vehicle} />
        ))}
        {vehicleCount === 0 && (
          <ListRow icon="car-outline" title={t('member.vehicles.empty')} subtitle={t('member.vehicles.emptyDetail')} />
        )}
      </ListCard>
      <VehicleSheet
        isVisible={isSheetVisible}
        vehicles={vehicles}
        onSelect={openVehicle}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function VehicleRow({ vehicle }) {
  const { t } = useLocale();
  const kindName = t(`common.vehicleKinds.${vehicle.kind}`);
  return (
    <ListRow
      leading={
        <View className="shrink flex-row flex-wrap items-center gap-x-3">
          <Plate plate={vehicle.plate} />
          <Text color="muted">{kindName}</Text>
        </View>
      }
      label={joinLabels(kindName, spellOut(vehicle.plate))}
      onPress={() => openVehicle(vehicle)}
    />
  );
}
