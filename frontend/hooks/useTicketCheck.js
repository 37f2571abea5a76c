import { getTicket } from '../services/billService';
import { PERSONAL_SCOPE } from '../services/queryClient';
import { normalizeTicketNo } from '../utils/ticketNumbers';
import { useListedItemQuery } from './useListedItemQuery';

async function findTicket(ticketNo) {
  try {
    return await getTicket(ticketNo, { match: 'normalized' });
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

/** `data` is the person's ticket, paid or not, with one of `ticketNos`, or null if there is none on record. */
export function useTicketCheck(ticketNos) {
  return useListedItemQuery({
    queryKey: [PERSONAL_SCOPE, 'bills', 'check', ticketNos],
    queryFn: async () => (await Promise.all(ticketNos.map(findTicket))).find(Boolean) ?? null,
    listKey: [PERSONAL_SCOPE, 'bills', 'ticket'],
    isMatch: ({ ticketNo }) => ticketNos.includes(normalizeTicketNo(ticketNo)),
  });
}
