import { PickerSheet } from '../../../components/PickerSheet';
import { Plate } from '../../../components/Plate';
import { useLocale } from '../../../locales/useLocale';
import { joinLabels, spellOut } from '../../../utils/formatters';
import { getVehicleKey } from '../../../utils/vehicles';

/** A choice of one of `vehicles`. `onSelect` receives `{ kind, plate }`. */
export function VehicleSheet({ isVisible, vehicles, vehicle, onSelect, onClose }) {
  const { t } = useLocale();
  const options = vehicles.map(({ kind, plate }) => {
    const title = t(`common.vehicleKinds.${kind}`);
    return {
      value: getVehicleKey({ kind, plate }),
      leading: <Plate plate={plate} />,
      title,
      label: joinLabels(title, spellOut(plate)),
    };
  });

  function selectVehicle(vehicleKey) {
    const { kind, plate } = vehicles.find((candidate) => getVehicleKey(candidate) === vehicleKey);
    onSelect({ kind, plate });
  }

  return (
    <PickerSheet
      isVisible={isVisible}
      title={t('vehicles.choose')}
      options={options}
      value={vehicle && getVehicleKey(vehicle)}
      onSelect={selectVehicle}
      onClose={onClose}
    />
  );
}
