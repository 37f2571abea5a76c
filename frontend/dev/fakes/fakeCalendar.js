const PERMISSION_KEY = 'fakeCalendar';
const EVENTS_KEY = 'fakeCalendarEvents';

const getPermission = async () => localStorage.getItem(PERMISSION_KEY) ?? 'granted';
const readEvents = () => JSON.parse(localStorage.getItem(EVENTS_KEY) ?? '[]');
const writeEvents = (events) => localStorage.setItem(EVENTS_KEY, JSON.stringify(events));

/** Set `localStorage.fakeCalendar` to denied or blocked to preview that state. */
export const fakeCalendar = {
  getPermission,
  requestPermission: getPermission,
  listEvents: async (startDate, endDate) =>
    readEvents().filter((event) => new Date(event.startDate) >= startDate && new Date(event.endDate) <= endDate),
  createEvent: async (details) => writeEvents([...readEvents(), { ...details, id: String(Math.random()) }]),
  updateEvent: async (eventId, details) =>
    writeEvents(readEvents().map((event) => (event.id === eventId ? { ...details, id: eventId } : event))),
  deleteEvent: async (eventId) => writeEvents(readEvents().filter(({ id }) => id !== eventId)),
  openAppSettings: async () => localStorage.removeItem(PERMISSION_KEY),
};
