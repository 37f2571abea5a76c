import { getProfile, updateAddresses, updatePreferences } from '../services/profileService';
import { invalidatePersonalQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { useScreenQuery } from './useScreenQuery';
import { SUMMARY_QUERY } from './useSummary';
import { useWriteMutation } from './useWriteMutation';

const PROFILE_KEY = [PERSONAL_SCOPE, 'profile'];
// Mutations of one scope run in series, so the last change is the one that the server keeps.
const PREFERENCE_SCOPE = { id: 'preferences' };

export function useProfile() {
  return useScreenQuery({ queryKey: PROFILE_KEY, queryFn: getProfile });
}

export function useSaveAddresses() {
  return useWriteMutation({
    mutationFn: updateAddresses,
    findResult: updateAddresses,
    onMutate: () => queryClient.cancelQueries({ queryKey: PROFILE_KEY }),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}

/** The app reads the preferences from the summary, so that is the cache to update. */
export function useUpdatePreferences() {
  return useWriteMutation({
    scope: PREFERENCE_SCOPE,
    mutationFn: updatePreferences,
    findResult: updatePreferences,
    onSuccess: (profile, changes) => {
      queryClient.setQueryData(
        SUMMARY_QUERY.queryKey,
        (summary) => summary && { ...summary, preferences: { ...summary.preferences, ...changes } },
      );
      invalidatePersonalQueries('summary');
    },
  });
}
