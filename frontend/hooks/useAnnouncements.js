import { useEffect, useRef } from 'react';
import { listAnnouncements } from '../services/officeService';
import { queryClient } from '../services/queryClient';
import { roundPosition } from '../utils/geography';
import { useScreenQuery } from './useScreenQuery';

// Query keys are saved on the phone, so this one leaves the position out.
const DEVICE_POSITION_KEY = ['announcements', 'devicePosition'];

function useInvalidationOnMove(devicePosition) {
  const gridCell = devicePosition && JSON.stringify(roundPosition(devicePosition));
  const previousGridCell = useRef(gridCell);

  useEffect(() => {
    if (gridCell && previousGridCell.current && gridCell !== previousGridCell.current) {
      queryClient.invalidateQueries({ queryKey: DEVICE_POSITION_KEY });
    }
    previousGridCell.current = gridCell;
  }, [gridCell]);
}

/** @param {import('./useOrigin').Origin} origin */
export function useAnnouncements({ position, region }) {
  const query = useScreenQuery({
    queryKey: region ? ['announcements', region.city, region.district] : DEVICE_POSITION_KEY,
    queryFn: () => listAnnouncements(position),
    enabled: Boolean(position),
  });
  useInvalidationOnMove(region ? undefined : position);
  return query;
}
