import { listLearnerPermits, listLicences, listPoints } from '../services/licenceService';
import { PERSONAL_SCOPE } from '../services/queryClient';
import { useScreenQuery } from './useScreenQuery';

export function useLicences() {
  return useScreenQuery({ queryKey: [PERSONAL_SCOPE, 'licences'], queryFn: listLicences });
}

export function usePoints() {
  return useScreenQuery({ queryKey: [PERSONAL_SCOPE, 'points'], queryFn: listPoints });
}

export function useLearnerPermits() {
  return useScreenQuery({ queryKey: [PERSONAL_SCOPE, 'learnerPermits'], queryFn: listLearnerPermits });
}
