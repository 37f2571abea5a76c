import { invalidatePersonalQueries } from '../services/queryClient';
import { createEslip } from '../services/vehicleService';
import { useWriteMutation } from './useWriteMutation';

const STALE_LIST_CODES = ['nothing_due', 'not_found'];

/** A mail failure is not an error: it resolves with an e-slip whose status is `failed`. */
export function useCreateEslip() {
  return useWriteMutation({
    mutationFn: createEslip,
    onError: (error) => STALE_LIST_CODES.includes(error.code) && invalidatePersonalQueries('bills'),
  });
}
