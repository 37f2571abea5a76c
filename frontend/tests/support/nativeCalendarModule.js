import { Platform } from 'react-native';

export const WRITABLE_CALENDAR = { id: 'default', allowsModifications: true, isVisible: true };

// CalendarModule.swift resets these fields when an update omits them; EventRepository.kt resets only the alarms.
const RESET_FIELDS = Platform.select({
  ios: { title: '', location: '', notes: '', allDay: false, alarms: [] },
  android: { alarms: [] },
});

/** iOS returns the events that overlap the range, and Android those within it. Dates are ISO timestamps in UTC. */
function isInRange(event, startDate, endDate) {
  return Platform.OS === 'ios'
    ? event.startDate < endDate && event.endDate >= startDate
    : event.startDate >= startDate && event.endDate <= endDate;
}

/** Replaces the native module `ExpoCalendar`. `events` holds what it was told to save, by ID. */
export function createNativeCalendarModule({ calendars = [WRITABLE_CALENDAR], ...members } = {}) {
  const events = new Map();
  let lastEventId = 0;
  return {
    events,
    getCalendarsAsync: async () => calendars,
    getDefaultCalendarAsync: Platform.select({ ios: async () => WRITABLE_CALENDAR }),
    saveCalendarAsync: async () => 'local',
    getEventsAsync: async (startDate, endDate, calendarIds) =>
      [...events.values()].filter(
        (event) => calendarIds.includes(event.calendarId) && isInRange(event, startDate, endDate),
      ),
    async saveEventAsync(details) {
      lastEventId += 1;
      const id = details.id ?? String(lastEventId);
      events.set(id, { ...events.get(id), ...RESET_FIELDS, ...details, id });
      return id;
    },
    deleteEventAsync: async ({ id }) => events.delete(id),
    ...members,
  };
}
