import { getTaipeiDate } from '../utils/dates';
import { createPersistedStore } from './createPersistedStore';

const MAX_DELIVERED_REMINDER_COUNT = 20;

/** What the person has already been told, so that nothing notifies twice. */
export const useAlertStore = createPersistedStore({
  name: 'alerts',
  initialState: {
    /** The server's ISO timestamps, which compare as strings. */
    seenMarkers: { ticket: '', message: '' },
    /** @type {{ topic: string, triggerAtMs: number }[]} The latest delivered reminders, then the scheduled ones. */
    reminders: [],
    /** A guest's proof of identity is too weak to change the profile, so their switches stay on the phone. */
    guestPreferences: { pushOptIn: true, reminderOptIn: true },
  },
});

/** @param {'ticket' | 'message'} markerType */
export function isMarkerNew(markerType, marker) {
  return Boolean(marker) && marker > useAlertStore.getState().seenMarkers[markerType];
}

/** @param {'ticket' | 'message'} markerType */
export function recordSeenMarker(markerType, marker) {
  if (isMarkerNew(markerType, marker)) {
    useAlertStore.setState(({ seenMarkers }) => ({ seenMarkers: { ...seenMarkers, [markerType]: marker } }));
  }
}

export function recordScheduledReminders(scheduledReminders) {
  const deliveredReminders = useAlertStore.getState().reminders.filter(({ triggerAtMs }) => triggerAtMs <= Date.now());
  useAlertStore.setState({
    reminders: [
      ...deliveredReminders.slice(-MAX_DELIVERED_REMINDER_COUNT),
      ...scheduledReminders.map(({ topic, triggerAt }) => ({ topic, triggerAtMs: triggerAt.getTime() })),
    ],
  });
}

/** True if a reminder of `topic` was delivered, or will be, on `date` in Taipei. */
export function hasReminderOnDate(topic, date) {
  const { reminders } = useAlertStore.getState();
  return reminders.some((reminder) => reminder.topic === topic && getTaipeiDate(reminder.triggerAtMs) === date);
}

export function updateGuestPreferences(changes) {
  useAlertStore.setState(({ guestPreferences }) => ({ guestPreferences: { ...guestPreferences, ...changes } }));
}
