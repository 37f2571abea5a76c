import { openScreen } from '../../navigation/navigationRef';

export const openTicket = (ticket) => openScreen('TicketDetail', { ticketNo: ticket.ticketNo });
