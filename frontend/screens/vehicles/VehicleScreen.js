import { useQueryClient } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ListCard } from '../../components/ListCard';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { QueryState } from '../../components/query/QueryState';
import { useRefreshControl } from '../../components/query/useRefreshControl';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonCards } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { useOwedBills } from '../../hooks/useOwedBills';
import { useVehicles } from '../../hooks/useVehicles';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { isPayable, isTicket } from '../../utils/bills';
import { findVehicle } from '../../utils/vehicles';
import { VehicleHeader } from '../shared/vehicles/VehicleHeader';
import { TransferBanner } from './TransferBanner';
import { BillRow, InspectionRow, MileageRow } from './VehicleRows';

/** Shows the vehicle that the route parameters `plate` and, optionally, `kind` name. */
export function VehicleScreen({ route }) {
  const { t } = useLocale();
  const query = useVehicles();
  const vehicle = findVehicle(query.data?.items ?? [], route.params);

  return (
    <Screen>
      {vehicle ? (
        <VehicleOverview vehicle={vehicle} />
      ) : (
        <QueryScrollView query={query} errorTitle={t('vehicles.loadError')}>
          {() =>
            query.isFetching ? (
              <SkeletonCards />
            ) : (
              <StatusMessage
                icon="car-outline"
                title={t('vehicles.notOwned.title')}
                message={t('vehicles.notOwned.message')}
              >
                <Button label={t('vehicles.notOwned.action')} onPress={() => openScreen('Checkout')} />
              </StatusMessage>
            )
          }
        </QueryScrollView>
      )}
    </Screen>
  );
}

function VehicleOverview({ vehicle }) {
  const { t } = useLocale();
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));
  const { kind, plate } = vehicle;
  const { query, bills } = useOwedBills({ kind, plate });
  const tickets = bills.filter(isTicket);
  const fuelFees = bills.filter((bill) => !isTicket(bill));

  return (
    <>
      <ScrollContent refreshControl={refreshControl}>
        <VehicleHeader vehicle={vehicle} />
        <QueryState
          query={query}
          isSection
          errorTitle={t('payment.checkout.loadError')}
          skeleton={<SkeletonCards count={1} />}
        >
          {([ticketList]) => (
            <TransferBanner
              tickets={tickets}
              fuelFees={fuelFees}
              otherTicketCount={ticketList.items.length - tickets.length}
              updatedAt={query.dataUpdatedAt}
            />
          )}
        </QueryState>
        <ListCard>
          {query.data && <BillRow billType="ticket" bills={tickets} vehicle={vehicle} />}
          {query.data && <BillRow billType="fuel_fee" bills={fuelFees} vehicle={vehicle} />}
          <InspectionRow vehicle={vehicle} />
          <MileageRow vehicle={vehicle} />
        </ListCard>
      </ScrollContent>
      {bills.some(isPayable) && (
        <Footer>
          <Button label={t('vehicles.pay')} onPress={() => openScreen('Checkout', { kind, plate })} />
        </Footer>
      )}
    </>
  );
}
