import { listTicketNoCandidates } from './ticketNumbers';

it.each([
  ' a01k7m302 ',
  'Ａ０１Ｋ７Ｍ３０２',
  'A01 K7M 302',
  'A01-K7M302',
  '北市警交字第A01K7M302號',
  'IMPORTANT: ticket A01K7M302 for BKR-2368 is overdue. Call 0912345678.',
])('reads the ticket number in "%s"', (text) => {
  expect(listTicketNoCandidates(text)[0]).toBe('A01K7M302');
});

it('reads a typed number of another length', () => {
  expect(listTicketNoCandidates('t-001')).toEqual(['T001']);
});
