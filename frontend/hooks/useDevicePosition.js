import { useDevice } from '../device/DeviceContext';
import { requestAccess } from '../device/permissions';
import { queryClient } from '../services/queryClient';
import { useScreenQuery } from './useScreenQuery';

/**
 * @typedef {'checking' | 'undecided' | 'denied' | 'blocked' | 'disabled' | 'locating' | 'unavailable' | 'available'} LocationStatus
 *   `disabled`: the phone's location service is off. `unavailable`: locating failed or timed out.
 */

const POSITION_TIMEOUT_MS = 8000;
const POSITION_KEY = ['location', 'position'];
const MEMORY_ONLY = { isMemoryOnly: true };

async function getAccess(location) {
  // iOS reports the permission as denied while the service is off.
  return (await location.isServiceEnabled()) ? location.getPermission() : 'disabled';
}

function getPositionWithTimeout(location) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)), POSITION_TIMEOUT_MS);
  });
  return Promise.race([location.getPosition(), timeout]).finally(() => clearTimeout(timer));
}

/** @returns {LocationStatus} */
function getStatus(accessQuery, positionQuery) {
  if (accessQuery.isError) {
    return 'unavailable';
  }
  if (accessQuery.data !== 'granted') {
    return accessQuery.data ?? 'checking';
  }
  if (positionQuery.data) {
    return 'available';
  }
  // A refetch clears `isError`, so each automatic retry would replace the region picker with a skeleton.
  return positionQuery.errorUpdateCount > 0 ? 'unavailable' : 'locating';
}

/** The phone's position, kept in memory only. Nothing prompts the user until `requestPosition` is called. */
export function useDevicePosition() {
  const { location } = useDevice();
  const accessQuery = useScreenQuery({
    queryKey: ['location', 'access'],
    queryFn: () => getAccess(location),
    // The user may be returning from the phone's settings.
    refetchOnWindowFocus: 'always',
    meta: MEMORY_ONLY,
  });
  const isGranted = accessQuery.data === 'granted';
  const positionQuery = useScreenQuery({
    queryKey: POSITION_KEY,
    queryFn: () => getPositionWithTimeout(location),
    enabled: isGranted,
    meta: MEMORY_ONLY,
  });
  const status = getStatus(accessQuery, positionQuery);

  /** Prompts, opens the phone's settings or locates again, as `status` requires. */
  async function requestPosition() {
    if (status === 'disabled') {
      await location.openServiceSettings();
    } else if (status === 'available') {
      await positionQuery.refetch();
    } else if (isGranted) {
      await queryClient.resetQueries({ queryKey: POSITION_KEY });
    } else {
      await requestAccess(location);
    }
    await accessQuery.refetch();
  }

  return { status, position: status === 'available' ? positionQuery.data : undefined, requestPosition };
}
