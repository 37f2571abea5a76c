import supertest from 'supertest';
import { api, config } from './testApp.js';

/** Returns `{ id, signInToken, pollToken }`. */
export async function createDevice(client, fields) {
  const response = await client
    .post('/devices')
    .send({ name: 'Pixel 9', ...fields })
    .expect(201);
  return response.body;
}

export const signInWithDevice = ({ signInToken }) => api.post('/session').send({ mode: 'device', signInToken });

export const pollUpdates = ({ pollToken }) => api.get('/device-updates').auth(pollToken, { type: 'bearer' });

/** Returns a supertest agent that has the session of `signInRequest`. */
export async function createSessionClient(signInRequest) {
  const { token } = (await signInRequest.expect(201)).body;
  return supertest.agent(config.publicUrl).auth(token, { type: 'bearer' });
}
