import { useMutation } from '@tanstack/react-query';
import { PERSONAL_SCOPE } from '../services/queryClient';
import { getMileage, listVehicles, lookUpMileage } from '../services/vehicleService';
import { useScreenQuery } from './useScreenQuery';

export function useVehicles() {
  return useScreenQuery({ queryKey: [PERSONAL_SCOPE, 'vehicles'], queryFn: listVehicles });
}

export function useMileage({ kind, plate }) {
  return useScreenQuery({
    queryKey: [PERSONAL_SCOPE, 'mileage', kind, plate],
    queryFn: () => getMileage({ kind, plate }),
  });
}

/** Not a query, because each refetch would count against the daily limit. */
export function useMileageLookup() {
  return useMutation({ mutationFn: lookUpMileage });
}
