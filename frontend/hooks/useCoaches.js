import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import { getCoach, searchCoaches, subscribeToCoach } from '../services/coachService';
import { queryClient } from '../services/queryClient';
import { useIsOnline } from '../stores/connectivity';
import { narrowCoachList, selectLatestReport } from '../utils/coaches';
import { useIsForeground } from './useIsForeground';
import { useScreenQuery } from './useScreenQuery';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 20;

const getCoachKey = (plate) => ['coaches', 'detail', plate];

export function useCoachSearch(searchText) {
  const plate = searchText.trim().slice(0, MAX_SEARCH_LENGTH);
  const [debouncedPlate] = useDebounce(plate, SEARCH_DEBOUNCE_MS);
  return useScreenQuery({
    queryKey: ['coaches', 'search', plate],
    queryFn: () => searchCoaches(plate),
    enabled: plate !== '' && plate === debouncedPlate,
    placeholderData: (previousList) => narrowCoachList(previousList, plate),
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

/** Makes a report available to `useCoach`, unless it already has a newer one. */
export function cacheCoachReport(plate, coach) {
  queryClient.setQueryData(getCoachKey(plate), (cachedCoach) => selectLatestReport(cachedCoach, coach));
}

/** A coach, kept live by a socket while its screen is visible. */
export function useCoach(plate) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldSubscribe = isFocused && isForeground && isOnline;

  useEffect(
    () => (shouldSubscribe ? subscribeToCoach(plate, (coach) => cacheCoachReport(plate, coach)) : undefined),
    [plate, shouldSubscribe],
  );

  return useScreenQuery({
    queryKey: getCoachKey(plate),
    queryFn: () => getCoach(plate),
    // A response can arrive after a newer report from the socket.
    structuralSharing: selectLatestReport,
  });
}
