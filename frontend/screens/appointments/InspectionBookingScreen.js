import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { Plate } from '../../components/Plate';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useVehicles } from '../../hooks/useVehicles';
import { useLocale } from '../../locales/useLocale';
import { joinLabels, spellOut } from '../../utils/formatters';
import { getSelectedVehicle, VEHICLE_ICONS } from '../../utils/vehicles';
import { VehicleSheet } from '../vehicles/VehicleSheet';
import { BookingFlow } from './BookingFlow';

const LAST_DATE = '9999-12-31';

const compareInspectionDates = (left, right) =>
  (left.nextInspection ?? LAST_DATE).localeCompare(right.nextInspection ?? LAST_DATE);

/** Books for the vehicle that the optional route parameters `plate` and `kind` name, else the one that is due first. */
export function InspectionBookingScreen({ navigation, route }) {
  const { t } = useLocale();
  const query = useVehicles();
  const vehicles = [...(query.data?.items ?? [])].sort(compareInspectionDates);
  const vehicle = getSelectedVehicle(vehicles, route.params);

  return (
    <Screen>
      {vehicle ? (
        <BookingFlow
          type="inspection"
          vehicle={vehicle}
          vehicleRow={<VehicleRow vehicles={vehicles} vehicle={vehicle} onSelect={navigation.setParams} />}
        />
      ) : (
        <QueryScrollView query={query} errorTitle={t('vehicles.loadError')}>
          {() => (
            <StatusMessage
              icon="car-outline"
              title={t('vehicles.empty.title')}
              message={t('appointments.inspection.noVehicle')}
            />
          )}
        </QueryScrollView>
      )}
    </Screen>
  );
}

function VehicleRow({ vehicles, vehicle, onSelect }) {
  const { t, formatDate } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canChoose = vehicles.length > 1;
  const title = t(`common.vehicleKinds.${vehicle.kind}`);
  const subtitle = vehicle.nextInspection
    ? t('appointments.inspection.dueDate', { date: formatDate(vehicle.nextInspection) })
    : t('appointments.inspection.noDueDate');

  return (
    <>
      <ListRow
        icon={VEHICLE_ICONS[vehicle.kind]}
        title={title}
        subtitle={subtitle}
        trailing={<Plate plate={vehicle.plate} />}
        label={joinLabels(canChoose && t('vehicles.choose'), title, spellOut(vehicle.plate), subtitle)}
        onPress={canChoose ? () => setIsSheetVisible(true) : undefined}
      />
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
