import { expect } from 'vitest';
import { api, config } from './testApp.js';

let keyCount = 0;

/** Returns a key that is unique within the test file, and sorts after the earlier ones. */
export function generateKey(prefix) {
  keyCount += 1;
  return prefix + String(keyCount).padStart(7, '0');
}

export function putRecords(recordType, items) {
  return api.put(`/authority/${recordType}`).auth(config.authorityApiKey, { type: 'bearer' }).send({ items });
}

/** Stores `items` through the authority's feed, and returns them. */
export async function storeRecords(recordType, items) {
  const response = await putRecords(recordType, items);
  expect(response.body).toMatchObject({ rowCount: items.length });
  return items;
}

export async function storeRecord(recordType, item) {
  await storeRecords(recordType, [item]);
  return item;
}
