import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { useScreenQuery } from './useScreenQuery';

/**
 * @typedef {object} CalendarEvent
 * @property {string} link The record's deep link. It is written into the event's notes and identifies the event, so
 *   the calendar itself says what was added, also after a restart, a sign-out or a reinstall.
 * @property {string} title
 * @property {string} startAt An ISO timestamp.
 * @property {string} [location]
 * @property {string} [notes]
 */

const EVENT_DURATION_MS = 60 * 60 * 1000;
const SEARCH_MARGIN_MS = 24 * 60 * 60 * 1000;
// Mutations of one scope run in series, so a second tap finds the event of the first.
const CALENDAR_SCOPE = { id: 'calendar' };

const getEventKey = ({ link }) => [PERSONAL_SCOPE, 'calendar', link];

const hasPermission = async (calendar) => (await calendar.getPermission()) === 'granted';

async function findEvent(calendar, { link, startAt }) {
  const startMs = Date.parse(startAt);
  const events = await calendar.listEvents(new Date(startMs - SEARCH_MARGIN_MS), new Date(startMs + SEARCH_MARGIN_MS));
  return events.find(({ notes }) => notes?.split(/\s/).includes(link));
}

async function addEventOnce(calendar, event) {
  if (await findEvent(calendar, event)) {
    return;
  }
  const { link, title, startAt, location, notes } = event;
  await calendar.createEvent({
    title,
    location,
    startDate: new Date(startAt),
    endDate: new Date(Date.parse(startAt) + EVENT_DURATION_MS),
    notes: notes ? `${notes}\n\n${link}` : link,
  });
}

/**
 * It never prompts: without permission `isAdded` is false.
 *
 * @param {CalendarEvent} event
 * @returns {{ isGranted: boolean, isAdded: boolean }}
 */
export function useCalendarStatus(event) {
  const { calendar } = useDevice();
  const query = useScreenQuery({
    queryKey: getEventKey(event),
    queryFn: async () => {
      const isGranted = await hasPermission(calendar);
      return { isGranted, isAdded: isGranted && Boolean(await findEvent(calendar, event)) };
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
        await addEventOnce(calendar, event);
        onAdded();
      }
      // Closing the system's prompt starts a refetch, which may have read the calendar before the write.
      await queryClient.cancelQueries({ queryKey: getEventKey(event) });
      queryClient.setQueryData(getEventKey(event), { isGranted, isAdded: isGranted });
      return permission;
    },
  });
}

/** Takes `{ link, startAt }` and deletes that event, if it exists. It never prompts. */
export function useRemoveFromCalendar() {
  const { calendar } = useDevice();
  return useMutation({
    scope: CALENDAR_SCOPE,
    mutationFn: async (event) => {
      const storedEvent = (await hasPermission(calendar)) && (await findEvent(calendar, event));
      if (storedEvent) {
        await calendar.deleteEvent(storedEvent.id);
      }
    },
  });
}
