import { generateKey, storeRecord } from './records.js';

export const RESIDENCE_ADDRESS = { postcode: '106', city: '臺北市', district: '大安區', street: '復興南路一段 1 號' };
export const WORK_ADDRESS = { postcode: '220', city: '新北市', district: '板橋區', street: '縣民大道二段 7 號' };

export const putAddresses = (client, addresses) => client.put('/profile/addresses').send(addresses);

export const buildMessage = (overrides) => ({ id: generateKey('M'), title: '通知', body: '內容', ...overrides });

export const insertMessage = (overrides) => storeRecord('messages', buildMessage(overrides));

export async function listMessages(client) {
  return (await client.get('/messages').expect(200)).body.items;
}
