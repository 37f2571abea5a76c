import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { getAppointmentLink } from '../appointments/describeAppointment';

// By the screen that a message is about. The authority's own messages have none.
const CATEGORIES = {
  Tickets: { icon: SCREEN_ICONS.Tickets, tone: 'danger', textKey: 'messages.categories.tickets' },
  TicketRequest: { icon: SCREEN_ICONS.TicketRequests, tone: 'info', textKey: 'messages.categories.requests' },
  FuelFees: { icon: SCREEN_ICONS.FuelFees, tone: 'warning', textKey: 'messages.categories.fuelFees' },
  InspectionBooking: {
    icon: SCREEN_ICONS.InspectionBooking,
    tone: 'warning',
    textKey: 'messages.categories.inspection',
  },
  Appointments: { icon: SCREEN_ICONS.Appointments, tone: 'info', textKey: 'messages.categories.appointments' },
  Member: { icon: 'gift-outline', tone: 'accent' },
};
const DEFAULT_CATEGORY = { icon: 'megaphone-outline', tone: 'info' };

/**
 * A message about a record also has `actionLabel`, for the button that opens `message.screen`, and `eventName`, which
 * says what happens at `message.event`.
 *
 * @param {import('../../services/messageService').Message} message
 * @param {import('../../locales/useLocale').Localizer} localizer
 */
export function describeMessage(message, { t, localizeField }) {
  const { icon, tone, textKey } = CATEGORIES[message.screen] ?? DEFAULT_CATEGORY;
  return {
    icon,
    tone,
    title: localizeField(message, 'title'),
    body: localizeField(message, 'body'),
    actionLabel: textKey && t(`${textKey}.action`),
    eventName: textKey && t(`${textKey}.event`),
  };
}

/**
 * An appointment's reminder shares the appointment's calendar event.
 *
 * @returns {import('../../device/linkedEvents').CalendarEvent | null}
 */
export function buildMessageEvent(message, localizer) {
  // A message that the first release cached has no `event`.
  const { id, appointmentId, eventStart, event = eventStart && { startAt: eventStart } } = message;
  if (!event) {
    return null;
  }
  const { key, startAt, isAllDay } = event;
  const { title, body, eventName } = describeMessage(message, localizer);
  const identity = appointmentId
    ? { link: getAppointmentLink(appointmentId) }
    : { link: `luban://messages/${encodeURIComponent(id)}`, key };
  return { ...identity, startAt, isAllDay, title: eventName ?? title, notes: body };
}
