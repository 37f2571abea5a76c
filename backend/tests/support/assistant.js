import { api } from './testApp.js';

export async function askAssistant(text, { client = api, locale = 'en' } = {}) {
  return (await client.post('/assistant').send({ text, locale }).expect(200)).body;
}
