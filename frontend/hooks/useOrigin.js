import { useRegionStore } from '../stores/regionStore';
import { findRegion } from '../utils/regions';
import { useDevicePosition } from './useDevicePosition';

/** @typedef {ReturnType<typeof useOrigin>} Origin */

/**
 * The point that distances are measured from. It never prompts by itself.
 * `position` is the phone's position, the remembered region's centre or undefined. `region` is set in the second case.
 */
export function useOrigin() {
  const { status, position: devicePosition, requestPosition } = useDevicePosition();
  const { regionNames, isRegionPreferred } = useRegionStore();
  const isPositionExpected = ['checking', 'locating', 'available'].includes(status);
  const region = isRegionPreferred || !isPositionExpected ? findRegion(regionNames) : undefined;

  function selectRegion({ city, district }) {
    useRegionStore.setState({ regionNames: { city, district }, isRegionPreferred: true });
  }

  function selectDevicePosition() {
    useRegionStore.setState({ isRegionPreferred: false });
    return requestPosition();
  }

  return { position: region ?? devicePosition, region, locationStatus: status, selectRegion, selectDevicePosition };
}
