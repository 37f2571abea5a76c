import { SCREEN_ICONS } from '../../navigation/screenIcons';

// By the screen that a message is about. The authority's own messages have none.
const CATEGORIES = {
  Tickets: { icon: SCREEN_ICONS.Tickets, tone: 'danger', actionKey: 'messages.actions.tickets' },
  FuelFees: { icon: SCREEN_ICONS.FuelFees, tone: 'warning', actionKey: 'messages.actions.fuelFees' },
  InspectionBooking: { icon: SCREEN_ICONS.InspectionBooking, tone: 'warning', actionKey: 'member.inspection.title' },
  Appointments: { icon: SCREEN_ICONS.Appointments, tone: 'info', actionKey: 'messages.actions.appointments' },
  Member: { icon: 'gift-outline', tone: 'accent' },
};
const DEFAULT_CATEGORY = { icon: 'megaphone-outline', tone: 'info' };

/**
 * `actionKey` labels the button that opens `message.screen`, if there is one.
 *
 * @param {import('../../services/messageService').Message} message
 * @param {import('../../locales/useLocale').Localizer} localizer
 */
export function describeMessage(message, { localizeField }) {
  return {
    ...(CATEGORIES[message.screen] ?? DEFAULT_CATEGORY),
    title: localizeField(message, 'title'),
    body: localizeField(message, 'body'),
  };
}
