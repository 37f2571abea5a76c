import { eq, sql } from 'drizzle-orm';
import { createBatchLoader } from '../../db/batchLoader.js';
import { devices, messages, preferences, ticketMarkers } from '../../db/schema/index.js';
import { getNextBirthday } from '../../utils/birthday.js';
import { hashToken } from '../../utils/crypto.js';
import { DAY_MS, getTaipeiDate } from '../../utils/time.js';
import { mergeUpcomingDates } from '../summary/upcomingDates.js';
import { prepareDeviceUpdateQuery } from './deviceUpdateQuery.js';
import { getIdleCutoff } from './deviceValidity.js';
import { selectLatestTicket, selectUnreadMessages } from './markers.js';

// A poll counts as a use, but is recorded only this often, so that most polls write nothing.
const MIN_USE_INTERVAL_MS = 7 * DAY_MS;

// The topics that the phone also has reminders for. Any other type stays private.
const TOPICS_BY_MESSAGE_TYPE = {
  ticket_due: 'payment',
  fuel_fee_due: 'payment',
  inspection_due: 'inspection',
  appointment_upcoming: 'appointment',
  birthday: 'birthday',
};

function listUpcomingDates({ mode, birthDate, datesByType }, today) {
  const birthday = mode === 'member' && birthDate ? [getNextBirthday(birthDate, today)] : [];
  const upcomingDates = Object.entries({ ...datesByType, birthday }).flatMap(([type, dates]) =>
    dates.map((date) => ({ type, date })),
  );
  return mergeUpcomingDates([{ upcomingDates }], today);
}

function listMessageMarkers({ receivedAtByType }) {
  return Object.entries(receivedAtByType ?? {}).map(([type, receivedAt]) => ({
    topic: TOPICS_BY_MESSAGE_TYPE[type] ?? 'other',
    marker: new Date(receivedAt),
  }));
}

function getPreferences({ pushOptIn, reminderOptIn }) {
  return {
    pushOptIn: pushOptIn ?? preferences.pushOptIn.default,
    reminderOptIn: reminderOptIn ?? preferences.reminderOptIn.default,
  };
}

export function createDeviceUpdateService({ database, clock }) {
  const userRefPlaceholder = sql.placeholder('userRef');
  const selectDevices = prepareDeviceUpdateQuery(database);
  const selectTicketMarker = database
    .select({ ticketNo: sql`ticket_no`, marker: sql`imported_at`.mapWith(ticketMarkers.importedAt) })
    .from(selectLatestTicket(userRefPlaceholder))
    .prepare('select_ticket_marker');
  const selectMessageMarker = database
    .select({ id: sql`id`, marker: sql`received_at`.mapWith(messages.receivedAt) })
    .from(selectUnreadMessages(userRefPlaceholder))
    .orderBy(sql`received_at desc, id desc`)
    .limit(1)
    .prepare('select_message_marker');

  const deviceLoader = createBatchLoader(selectDevices, 'pollTokenHash', () => {
    const now = clock.now();
    return { now, today: getTaipeiDate(now), idleCutoff: getIdleCutoff(now) };
  });

  return {
    /** Returns null if no valid device has `pollToken`. */
    async findUpdates(pollToken) {
      const device = await deviceLoader.loadRow(hashToken(pollToken));
      if (!device) {
        return null;
      }

      const now = clock.now();
      if (now - device.lastUsedAt >= MIN_USE_INTERVAL_MS) {
        await database.update(devices).set({ lastUsedAt: now }).where(eq(devices.id, device.id));
      }
      return {
        ticketMarker: device.ticketMarker,
        messageMarkers: listMessageMarkers(device),
        upcomingDates: listUpcomingDates(device, getTaipeiDate(now)),
        preferences: device.mode === 'member' ? getPreferences(device) : undefined,
      };
    },

    async findLatestTicket(userRef) {
      const [latestTicket] = await selectTicketMarker.execute({ userRef });
      return latestTicket;
    },

    async findLatestMessage(userRef) {
      const [latestMessage] = await selectMessageMarker.execute({ userRef });
      return latestMessage;
    },
  };
}
