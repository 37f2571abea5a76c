import { randomUUID } from 'node:crypto';
import { insertTicket } from './bills.js';
import { createMemberClient } from './clients.js';
import { createImage } from './images.js';
import { storeRecord } from './records.js';

export const DRIVER = { name: '林志明', nationalId: 'F131104093' };

export async function setUpMemberTicket(overrides) {
  const client = await createMemberClient();
  return { client, ticket: await insertTicket({ ownerRef: client.userRef, ...overrides }) };
}

export function buildRequest({ ticketNo }, overrides) {
  return { id: randomUUID(), ticketNo, type: 'objection', statement: '標誌被路樹遮住。', ...overrides };
}

export const postRequest = (client, ticket, overrides) =>
  client.post('/ticket-requests').send(buildRequest(ticket, overrides));

export const fileRequest = async (client, ticket, overrides) =>
  (await postRequest(client, ticket, overrides).expect(201)).body;

export const getRequest = async (client, { id }) => (await client.get(`/ticket-requests/${id}`).expect(200)).body;

export const withdrawRequest = (client, { id }) => client.delete(`/ticket-requests/${id}`);

export const decideRequest = ({ id }, status, fields) =>
  storeRecord('request-decisions', { requestId: id, status, ...fields });

export const postAttachment = (client, content) => client.post('/attachments').attach('file', content, 'photo.jpg');

export async function uploadAttachment(client, content) {
  return (await postAttachment(client, content ?? (await createImage().jpeg().toBuffer())).expect(201)).body.id;
}
