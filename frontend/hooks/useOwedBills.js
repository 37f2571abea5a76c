import { useMemo } from 'react';
import { isBillOfVehicle } from '../utils/billFilters';
import { combineQueries } from '../utils/combineQueries';
import { useUnpaidBills } from './useBills';

/** The unpaid tickets and fuel fees as one list, limited to a vehicle if `plate` is given. */
export function useOwedBills({ kind, plate }) {
  const query = combineQueries([useUnpaidBills('ticket'), useUnpaidBills('fuel_fee')]);
  const [ticketList, fuelFeeList] = query.data ?? [];
  const bills = useMemo(() => {
    const allBills = ticketList ? [...ticketList.items, ...fuelFeeList.items] : [];
    return plate ? allBills.filter((bill) => isBillOfVehicle(bill, { kind, plate })) : allBills;
  }, [ticketList, fuelFeeList, kind, plate]);
  return { query, bills };
}
