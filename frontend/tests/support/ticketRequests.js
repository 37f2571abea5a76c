import { randomUUID } from 'node:crypto';
import { requestAsMember } from './members';

export const listRequests = async () => (await requestAsMember('/ticket-requests')).items;

export function fileObjection({ ticketNo }, fields) {
  const data = {
    id: randomUUID(),
    ticketNo,
    type: 'objection',
    reason: 'other',
    statement: 'A tree hid the sign.',
    ...fields,
  };
  return requestAsMember('/ticket-requests', { method: 'post', data });
}
