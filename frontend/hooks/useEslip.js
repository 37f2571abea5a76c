import { useMutation } from '@tanstack/react-query';
import { invalidatePersonalQueries } from '../services/queryClient';
import { createEslip } from '../services/vehicleService';

/** A mail failure is not an error: it resolves with an e-slip whose status is `failed`. */
export function useCreateEslip() {
  return useMutation({
    mutationFn: createEslip,
    onError: (error) => error.code === 'nothing_due' && invalidatePersonalQueries('bills'),
  });
}
