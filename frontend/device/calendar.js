import { parseISO } from 'date-fns/parseISO';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { palettes } from '../theme/palettes';
import { addCalendarDays, getTaipeiDate } from '../utils/dates';
import { createPermissionMethods } from './permissions';

/**
 * @typedef {object} EventDetails
 * @property {string} title
 * @property {Date} startDate
 * @property {Date} endDate
 * @property {boolean} isAllDay The event covers the day in Taipei of `startDate`, in whatever time zone the phone is.
 * @property {string} location
 * @property {string} notes
 */

const LOCAL_CALENDAR_NAME = 'Luban';
const TIME_ZONE = 'Asia/Taipei';
const ALARM_OFFSET_MINUTES = -120;
// 09:00 on the day before. Android has no alarm after an event's start.
const ALL_DAY_ALARM_OFFSET_MINUTES = -15 * 60;

async function listWritableCalendars() {
  // Without the entity type, iOS also requires the Reminders permission.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars.filter(({ allowsModifications }) => allowsModifications);
}

function createLocalCalendar() {
  return Calendar.createCalendarAsync({
    title: LOCAL_CALENDAR_NAME,
    name: LOCAL_CALENDAR_NAME,
    color: palettes.light.accent,
    source: { isLocalAccount: true, name: LOCAL_CALENDAR_NAME },
    ownerAccount: LOCAL_CALENDAR_NAME,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });
}

/** Android has no default calendar, and none at all on a phone without an account. */
async function getTargetCalendarId() {
  if (Platform.OS === 'ios') {
    return (await Calendar.getDefaultCalendarAsync()).id;
  }
  const candidates = (await listWritableCalendars()).filter(({ isVisible }) => isVisible);
  const target = candidates.find(({ isPrimary }) => isPrimary) ?? candidates[0];
  return target ? target.id : createLocalCalendar();
}

/** Android requires an all-day event to run between two midnights in UTC. iOS takes the day in the phone's time zone. */
function getAllDayRange(startDate) {
  const date = getTaipeiDate(startDate);
  return Platform.OS === 'android'
    ? { startDate: new Date(date), endDate: new Date(addCalendarDays(date, 1)), timeZone: 'UTC', endTimeZone: 'UTC' }
    : { startDate: parseISO(date), endDate: parseISO(date) };
}

/**
 * An update needs every field too: it clears the alarms that it omits, and on iOS the texts.
 *
 * @param {EventDetails} details
 */
function toNativeEvent({ startDate, endDate, isAllDay, ...texts }) {
  const relativeOffset = isAllDay ? ALL_DAY_ALARM_OFFSET_MINUTES : ALARM_OFFSET_MINUTES;
  return {
    ...texts,
    ...(isAllDay ? getAllDayRange(startDate) : { startDate, endDate, timeZone: TIME_ZONE, endTimeZone: TIME_ZONE }),
    allDay: isAllDay,
    alarms: [{ relativeOffset, method: Calendar.AlarmMethod.ALERT }],
  };
}

export const calendar = {
  ...createPermissionMethods(Calendar.getCalendarPermissionsAsync, Calendar.requestCalendarPermissionsAsync),

  /** @returns {Promise<{ id: string, notes?: string, location?: string }[]>} */
  async listEvents(startDate, endDate) {
    const calendarIds = (await listWritableCalendars()).map(({ id }) => id);
    return calendarIds.length > 0 ? Calendar.getEventsAsync(calendarIds, startDate, endDate) : [];
  },

  createEvent: async (details) => Calendar.createEventAsync(await getTargetCalendarId(), toNativeEvent(details)),

  updateEvent: (eventId, details) => Calendar.updateEventAsync(eventId, toNativeEvent(details)),

  deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
};
