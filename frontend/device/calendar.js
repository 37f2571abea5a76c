import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import { palettes } from '../theme/palettes';
import { getPermissionState } from './permissionState';

const LOCAL_CALENDAR_NAME = 'Luban';
const ALARM_OFFSET_MINUTES = -120;

// Without the entity type, iOS also requires the Reminders permission.
const listCalendars = () => Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);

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
  const candidates = (await listCalendars()).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  const target = candidates.find(({ isPrimary }) => isPrimary) ?? candidates[0];
  return target ? target.id : createLocalCalendar();
}

export const calendar = {
  getPermission: async () => getPermissionState(await Calendar.getCalendarPermissionsAsync()),

  requestPermission: async () => getPermissionState(await Calendar.requestCalendarPermissionsAsync()),

  /** @returns {Promise<{ id: string, notes?: string }[]>} */
  async listEvents(startDate, endDate) {
    const calendarIds = (await listCalendars()).map(({ id }) => id);
    return calendarIds.length > 0 ? Calendar.getEventsAsync(calendarIds, startDate, endDate) : [];
  },

  /** @param {{ title: string, startDate: Date, endDate: Date, location?: string, notes: string }} details */
  async createEvent(details) {
    await Calendar.createEventAsync(await getTargetCalendarId(), {
      ...details,
      timeZone: 'Asia/Taipei',
      alarms: [{ relativeOffset: ALARM_OFFSET_MINUTES, method: Calendar.AlarmMethod.ALERT }],
    });
  },

  deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),

  openAppSettings: () => Linking.openSettings(),
};
