import bcrypt from 'bcrypt';
import { describe, expect, it, vi } from 'vitest';
import { createMemberClient, signInAsGuest, signInAsMember } from '../support/clients.js';
import { clock } from '../support/clock.js';
import { startUncommittedImport } from '../support/imports.js';
import { hashPassword, insertPerson, updatePerson } from '../support/people.js';
import { api } from '../support/testApp.js';

const NEW_PASSWORD = { passwordHash: hashPassword('new-password') };

const extendSession = ({ token }) => api.post('/session/extend').auth(token, { type: 'bearer' });

describe('a sign-in', () => {
  it('is rejected if the password changes while it is being compared', async () => {
    const person = await insertPerson();
    vi.spyOn(bcrypt, 'compare').mockImplementationOnce(async (password, passwordHash) => {
      await updatePerson(person, NEW_PASSWORD);
      return bcrypt.compareSync(password, passwordHash);
    });

    expect((await signInAsMember(person)).status).toBe(401);
  });
});

describe.each([
  ['passwordHash', NEW_PASSWORD, signInAsMember],
  ['username', { username: 'renamed' }, signInAsMember],
  ['birthDate', { birthDate: '1990-01-01' }, signInAsGuest],
  ['nationalId', { nationalId: 'A123456789' }, signInAsGuest],
])('a sign-in during an import that changes %s', (_fieldName, changes, signIn) => {
  it('gives a session that works until the commit', async () => {
    const person = await insertPerson();
    await startUncommittedImport('people', [{ ...person, ...changes }]);

    const { body } = await signIn(person).expect(201);

    expect((await extendSession(body)).status).toBe(204);
  });

  it('loses its session at the commit', async () => {
    const person = await insertPerson();
    const { commitImport } = await startUncommittedImport('people', [{ ...person, ...changes }]);
    const { body } = await signIn(person).expect(201);

    await commitImport();

    expect((await extendSession(body)).status).toBe(401);
  });
});

describe('a session', () => {
  it('that starts during an import of a new name outlasts the commit', async () => {
    const person = await insertPerson();
    const { commitImport } = await startUncommittedImport('people', [{ ...person, name: '王大明' }]);
    const { body } = await signInAsMember(person).expect(201);

    await commitImport();

    expect((await extendSession(body)).status).toBe(204);
  });

  it('is extended during an import that changes the password', async () => {
    const client = await createMemberClient();
    await startUncommittedImport('people', [{ ...client.person, ...NEW_PASSWORD }]);
    clock.advanceTime({ minutes: 10 });

    expect((await extendSession(client)).headers['session-expires-in']).toBe('1800');
  });

  it('stays ended when the old password is imported again', async () => {
    const client = await createMemberClient();
    await updatePerson(client.person, NEW_PASSWORD);

    await updatePerson(client.person);

    expect((await extendSession(client)).status).toBe(401);
  });
});
