import { canFileRequest } from './ticketRequests';

it('allows an objection to a settled ticket that has no paidAt', () => {
  expect(canFileRequest({ status: 'paid', paidAt: null }, 'objection')).toBe(true);
});
