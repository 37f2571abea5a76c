import { useState } from 'react';
import { FlatList } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Divider } from '../../../components/Divider';
import { ASCII_KEYBOARD } from '../../../components/keyboardTypes';
import { OptionRow } from '../../../components/OptionRow';
import { Plate } from '../../../components/Plate';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/useLocale';
import { joinDetails, joinLabels, spellOut } from '../../../utils/formatters';
import { getVehicleKey, isSameVehicle, searchVehicles } from '../../../utils/vehicles';

const MIN_SEARCHABLE_VEHICLE_COUNT = 10;

/**
 * A choice of one of `vehicles`. `onSelect` receives `{ kind, plate }`, or null for the option that `allVehiclesLabel`
 * adds. `getDetail` returns the text after a vehicle's kind.
 */
export function VehicleSheet({ isVisible, onSelect, onClose, ...optionProps }) {
  const { t } = useLocale();

  function selectVehicle(vehicle) {
    onSelect(vehicle);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('vehicles.choose')} onClose={onClose}>
      <VehicleOptions {...optionProps} onSelect={selectVehicle} />
    </BottomSheet>
  );
}

function VehicleOptions({ vehicles, vehicle: selectedVehicle, allVehiclesLabel, getDetail, onSelect }) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');

  function renderOption({ item: vehicle }) {
    const { kind, plate } = vehicle;
    const kindName = kind && t(`common.vehicleKinds.${kind}`);
    const detail = getDetail?.(vehicle);
    return (
      <OptionRow
        leading={<Plate plate={plate} />}
        title={joinDetails(kindName, detail)}
        label={joinLabels(kindName, spellOut(plate), detail)}
        isSelected={Boolean(selectedVehicle) && isSameVehicle(vehicle, selectedVehicle)}
        onPress={() => onSelect({ kind, plate })}
      />
    );
  }

  const allVehiclesOption = (
    <>
      <OptionRow title={allVehiclesLabel} isSelected={!selectedVehicle} onPress={() => onSelect(null)} />
      <Divider />
    </>
  );

  return (
    <>
      {vehicles.length >= MIN_SEARCHABLE_VEHICLE_COUNT && (
        <SearchField
          label={t('vehicles.search')}
          value={searchText}
          onChangeText={setSearchText}
          keyboardType={ASCII_KEYBOARD}
          autoCapitalize="characters"
        />
      )}
      <FlatList
        role="radiogroup"
        data={searchVehicles(vehicles, searchText)}
        keyExtractor={getVehicleKey}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={allVehiclesLabel && !searchText ? allVehiclesOption : null}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            {t('vehicles.noMatch')}
          </Text>
        }
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        renderItem={renderOption}
      />
    </>
  );
}
