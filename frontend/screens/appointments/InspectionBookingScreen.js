import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { useVehicles } from '../../hooks/useVehicles';
import { useLocale } from '../../locales/useLocale';
import { getSelectedVehicle } from '../../utils/vehicles';
import { BookingFlow } from './BookingFlow';
import { SelectedVehicleRow } from './SelectedVehicleRow';
import { SlotPickerSkeleton } from './SlotPicker';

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
          vehicleRow={<SelectedVehicleRow vehicles={vehicles} vehicle={vehicle} onSelect={navigation.setParams} />}
        />
      ) : (
        <QueryScrollView query={query} errorTitle={t('vehicles.loadError')} skeleton={<FormSkeleton />}>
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

function FormSkeleton() {
  return (
    <>
      <SkeletonCards count={1} />
      <SlotPickerSkeleton />
    </>
  );
}
