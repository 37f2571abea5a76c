import { useMemo, useState } from 'react';
import { useOfficeSlots } from '../../hooks/useAppointments';
import { useNow } from '../../hooks/useNow';
import { DEADLINE_CHECK_INTERVAL_MS, hasStarted } from '../../utils/appointments';
import { groupSlotsByDay } from '../../utils/slots';

/** The chosen office, day and slot. A day or a slot that fills up or starts is no longer selected. */
export function useSlotSelection(type, defaultOfficeId) {
  const nowMs = useNow(DEADLINE_CHECK_INTERVAL_MS);
  const [{ officeId = defaultOfficeId, date, slotId }, setSelection] = useState({});
  const query = useOfficeSlots(type, officeId);
  const slots = query.data?.items;
  const startedCount = slots?.filter((slot) => hasStarted(slot, nowMs)).length;
  const days = useMemo(() => groupSlotsByDay(slots?.slice(startedCount) ?? []), [slots, startedCount]);

  const openDays = days.filter(({ seatsLeft }) => seatsLeft > 0);
  const day = openDays.find((openDay) => openDay.date === date) ?? openDays[0];
  return {
    query,
    officeId,
    days,
    day,
    slot: day?.slots.find(({ id, seatsLeft }) => id === slotId && seatsLeft > 0),
    /** @param {{ officeId?: string, date?: string, slotId?: string }} selection Keeps only the office by default. */
    setSelection: (selection) => setSelection({ officeId, ...selection }),
  };
}
