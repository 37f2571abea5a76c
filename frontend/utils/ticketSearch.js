import { normalizeSearchText } from './searchText';

/** @typedef {import('../services/api-types').components['schemas']['Ticket']} Ticket */

const SEARCH_FIELDS = ['ticketNo', 'plate', 'place', 'placeEn', 'offence', 'offenceEn'];

// Normalizing thousands of tickets is too slow to repeat for each typed character.
const searchTextsByTicket = new WeakMap();

function getSearchText(ticket) {
  if (!searchTextsByTicket.has(ticket)) {
    searchTextsByTicket.set(ticket, normalizeSearchText(SEARCH_FIELDS.map((field) => ticket[field]).join(' ')));
  }
  return searchTextsByTicket.get(ticket);
}

/**
 * Returns the tickets that contain every word of `searchText`, in either language.
 *
 * @param {Ticket[]} tickets
 */
export function searchTickets(tickets, searchText) {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return tickets.filter((ticket) => words.every((word) => getSearchText(ticket).includes(word)));
}
