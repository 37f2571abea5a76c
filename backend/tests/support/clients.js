import supertest from 'supertest';
import { insertPerson, PASSWORD } from './people.js';
import { api, config } from './testApp.js';

export function signInAsGuest({ nationalId, birthDate }, client = api) {
  return client.post('/session').send({ mode: 'id_birthday', nationalId, birthDate });
}

export function signInAsMember({ username, password = PASSWORD }, client = api) {
  return client.post('/session').send({ mode: 'member', username, password });
}

async function createClient(signIn, personOverrides) {
  const person = await insertPerson(personOverrides);
  const { token, userRef } = (await signIn(person).expect(201)).body;
  const agent = supertest.agent(config.publicUrl).auth(token, { type: 'bearer' });
  return Object.assign(agent, { person, userRef, token });
}

/** Inserts a person and returns a supertest agent that has their session, `person`, `userRef` and `token`. */
export const createGuestClient = (personOverrides) => createClient(signInAsGuest, personOverrides);

export const createMemberClient = (personOverrides) => createClient(signInAsMember, personOverrides);
