import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { hasCalendarAccess, hasEvent, saveEvent, updateLinkedEvents } from '../device/linkedEvents';
import { invalidatePersonalQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { useScreenQuery } from './useScreenQuery';

// Mutations of one scope run in series, so a second tap finds the event of the first.
const CALENDAR_SCOPE = { id: 'calendar' };

const getStatusKey = ({ link, key }) => [PERSONAL_SCOPE, 'calendar', key ?? link];

/**
 * It never prompts: without permission `isAdded` is false.
 *
 * @param {import('../device/linkedEvents').CalendarEvent} event
 * @returns {{ isGranted: boolean, isAdded: boolean }}
 */
export function useCalendarStatus(event) {
  const { calendar } = useDevice();
  const query = useScreenQuery({
    queryKey: getStatusKey(event),
    queryFn: async () => {
      const isGranted = await hasCalendarAccess(calendar);
      return { isGranted, isAdded: isGranted && (await hasEvent(calendar, event)) };
    },
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });
  return query.data ?? { isGranted: false, isAdded: false };
}

/** Takes a CalendarEvent and resolves to the PermissionState. If that is `granted`, the event exists exactly once. */
export function useAddToCalendar({ onAdded }) {
  const { calendar } = useDevice();
  return useMutation({
    scope: CALENDAR_SCOPE,
    mutationFn: async (event) => {
      const permission = await calendar.requestPermission();
      const isGranted = permission === 'granted';
      if (isGranted) {
        await saveEvent(calendar, event);
        onAdded();
      }
      // Closing the system's prompt starts a refetch, which may have read the calendar before the write.
      await queryClient.cancelQueries({ queryKey: getStatusKey(event) });
      queryClient.setQueryData(getStatusKey(event), { isGranted, isAdded: isGranted });
      return permission;
    },
  });
}

/** Takes the `eventsByLink` of `updateLinkedEvents`. */
export function useUpdateCalendar() {
  const { calendar } = useDevice();
  return useMutation({
    scope: CALENDAR_SCOPE,
    mutationFn: (eventsByLink) => updateLinkedEvents(calendar, eventsByLink),
    onSettled: () => {
      invalidatePersonalQueries('calendar');
    },
  });
}
