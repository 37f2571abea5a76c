import { Button } from '../../components/Button';
import { CachedDataBanner } from '../../components/query/CachedDataBanner';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { QueryState } from '../../components/query/QueryState';
import { useRefreshControl } from '../../components/query/useRefreshControl';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { useActiveBooking } from '../../hooks/useAppointments';
import { useMileage, useVehicles } from '../../hooks/useVehicles';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { getSelectedVehicle, isSameVehicle } from '../../utils/vehicles';
import { VehiclePicker } from '../shared/vehicles/VehiclePicker';
import { InspectionCard } from './InspectionCard';
import { InspectionFooter } from './InspectionFooter';
import { Readings, ReadingsSkeleton } from './Readings';

const openLookup = () => openScreen('MileageLookup');

/** Shows the vehicle that the optional route parameters `plate` and `kind` name, else the first. */
export function MileageScreen({ navigation, route }) {
  const { t } = useLocale();
  const vehiclesQuery = useVehicles();
  const vehicle = getSelectedVehicle(vehiclesQuery.data?.items ?? [], route.params);

  return (
    <Screen>
      {vehicle ? (
        <VehicleMileage vehicle={vehicle} vehiclesQuery={vehiclesQuery} onSelect={navigation.setParams} />
      ) : (
        <QueryScrollView query={vehiclesQuery} errorTitle={t('vehicles.loadError')} skeleton={<MileageSkeleton />}>
          {() => (
            <StatusMessage icon="car-outline" title={t('vehicles.empty.title')} message={t('vehicles.empty.message')}>
              <Button label={t('mileage.lookup.title')} icon="search-outline" onPress={openLookup} />
            </StatusMessage>
          )}
        </QueryScrollView>
      )}
    </Screen>
  );
}

function VehicleSectionHeader() {
  const { t } = useLocale();
  return <SectionHeader title={t('vehicles.title')} actionLabel={t('mileage.lookup.title')} onAction={openLookup} />;
}

function MileageSkeleton() {
  return (
    <>
      <VehicleSectionHeader />
      <SkeletonCards count={1}>
        <SkeletonBlock className="h-9 w-2/5" />
      </SkeletonCards>
      <ReadingsSkeleton />
      <SkeletonCards count={1} />
    </>
  );
}

/** The inspection date comes with the vehicle, so it does not wait for the readings. */
function VehicleMileage({ vehicle, vehiclesQuery, onSelect }) {
  const { t } = useLocale();
  const mileageQuery = useMileage(vehicle);
  const { activeBooking } = useActiveBooking('inspection');
  const booking = activeBooking && isSameVehicle(activeBooking, vehicle) ? activeBooking : null;
  const refreshControl = useRefreshControl(() => Promise.all([vehiclesQuery.refetch(), mileageQuery.refetch()]));

  return (
    <>
      <ScrollContent refreshControl={refreshControl}>
        <VehicleSectionHeader />
        <VehiclePicker vehicles={vehiclesQuery.data.items} vehicle={vehicle} onSelect={onSelect} />
        {!mileageQuery.data && <CachedDataBanner query={vehiclesQuery} />}
        <QueryState isSection query={mileageQuery} errorTitle={t('mileage.loadError')} skeleton={<ReadingsSkeleton />}>
          {({ readings }) => <Readings readings={readings} anomalyAdvice={t('mileage.correctionAdvice')} />}
        </QueryState>
        <InspectionCard vehicle={vehicle} booking={booking} />
      </ScrollContent>
      {Boolean(vehicle.nextInspection) && <InspectionFooter vehicle={vehicle} booking={booking} />}
    </>
  );
}
