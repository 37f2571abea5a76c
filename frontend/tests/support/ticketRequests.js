import { randomUUID } from 'node:crypto';
import { requestAsMember } from './members';

export const listRequests = async () => (await requestAsMember('/ticket-requests')).items;

export function fileObjection({ ticketNo }) {
  const data = { id: randomUUID(), ticketNo, type: 'objection', reason: 'other', statement: 'A tree hid the sign.' };
  return requestAsMember('/ticket-requests', { method: 'post', data });
}
