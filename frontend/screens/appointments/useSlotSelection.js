import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useOfficeSlots } from '../../hooks/useAppointments';
import { useNow } from '../../hooks/useNow';
import { DEADLINE_CHECK_INTERVAL_MS, hasStarted } from '../../utils/appointments';
import { getTaipeiDate } from '../../utils/dates';
import { groupSlotsByDay } from '../../utils/slots';

/**
 * The chosen office, day and slot. A day or a slot that fills up or starts is no longer selected.
 * They are route parameters, because an expired session unmounts the form and keeps its route.
 */
export function useSlotSelection(type, defaultOfficeId) {
  const nowMs = useNow(DEADLINE_CHECK_INTERVAL_MS);
  const navigation = useNavigation();
  const { officeId: chosenOfficeId, date, slotId } = useRoute().params ?? {};
  const officeId = chosenOfficeId ?? defaultOfficeId;
  const query = useOfficeSlots(type, officeId);
  const slots = query.data?.items;
  const startedCount = slots?.filter((slot) => hasStarted(slot, nowMs)).length;
  const days = useMemo(() => groupSlotsByDay(slots?.slice(startedCount) ?? []), [slots, startedCount]);

  // The default changes when its office fills up, so the first one is kept.
  useEffect(() => {
    if (!chosenOfficeId && defaultOfficeId) {
      navigation.setParams({ officeId: defaultOfficeId });
    }
  }, [chosenOfficeId, defaultOfficeId, navigation]);

  const openDays = days.filter(({ seatsLeft }) => seatsLeft > 0);
  const day = openDays.find((openDay) => openDay.date === date) ?? openDays[0];
  return {
    query,
    officeId,
    days,
    day,
    /** The shown day's date, or today's. */
    date: day?.date ?? getTaipeiDate(nowMs),
    slot: day?.slots.find(({ id, seatsLeft }) => id === slotId && seatsLeft > 0),
    /** @param {{ officeId?: string, date?: string, slotId?: string }} selection Keeps only the office by default. */
    setSelection: (selection) => navigation.setParams({ officeId, date: undefined, slotId: undefined, ...selection }),
  };
}
