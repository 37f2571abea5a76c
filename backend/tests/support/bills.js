import { generateKey, storeRecord } from './records.js';

const ISSUED_AT = '2026-07-01T06:30:00.000Z';

export function buildTicket(overrides) {
  return {
    ticketNo: generateKey('AB'),
    plate: 'ABC-1234',
    issuedAt: overrides?.dueDate < ISSUED_AT ? overrides.dueDate : ISSUED_AT,
    place: '臺北市大安區',
    offence: '違規停車',
    amount: 900,
    dueDate: '2026-08-31',
    ...overrides,
  };
}

export const insertTicket = (overrides) => storeRecord('tickets', buildTicket(overrides));

export const updateTicket = (ticket, changes) => storeRecord('tickets', { ...ticket, ...changes });

export function insertFuelFee(overrides) {
  return storeRecord('fuel-fees', {
    id: generateKey('FF'),
    kind: 'car',
    plate: 'ABC-1234',
    year: 2026,
    amount: 6180,
    dueDate: '2026-08-31',
    ...overrides,
  });
}

export async function getTicket(client, { ticketNo }) {
  return (await client.get(`/tickets/${ticketNo}`).expect(200)).body;
}

export async function listTickets(client, status) {
  return (await client.get('/tickets').query({ status }).expect(200)).body.items;
}
