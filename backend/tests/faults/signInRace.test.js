import bcrypt from 'bcrypt';
import { describe, expect, it, vi } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { people, sessions } from '../../src/db/schema/index.js';
import { createSessionService } from '../../src/services/sessionService.js';
import { signInAsGuest, signInAsMember } from '../support/clients.js';
import { clock } from '../support/clock.js';
import { waitForBlockedQuery } from '../support/connections.js';
import { startUncommittedImport } from '../support/imports.js';
import { hashPassword, insertPerson, updatePerson } from '../support/people.js';
import { database } from '../support/testApp.js';

const NEW_PASSWORD = { passwordHash: hashPassword('new-password') };

describe('a sign-in', () => {
  it('is rejected if the password changes while it is being compared', async () => {
    const person = await insertPerson();
    vi.spyOn(bcrypt, 'compare').mockImplementationOnce(async (password, passwordHash) => {
      await updatePerson(person, NEW_PASSWORD);
      return bcrypt.compareSync(password, passwordHash);
    });

    expect((await signInAsMember(person)).status).toBe(401);
  });

  it.each([
    ['passwordHash', NEW_PASSWORD, signInAsMember],
    ['birthDate', { birthDate: '1990-01-01' }, signInAsGuest],
  ])('is unavailable during an import that changes %s', async (_fieldName, changes, signIn) => {
    const person = await insertPerson();
    await startUncommittedImport('people', [{ ...person, ...changes }]);

    expect((await signIn(person)).status).toBe(503);
  });

  it('succeeds during an import that leaves the person unchanged', async () => {
    const person = await insertPerson();
    await startUncommittedImport('people', [person]);

    expect((await signInAsMember(person)).status).toBe(201);
  });

  it('loses a session that commits after the start of an import that changes the password', async () => {
    const person = await insertPerson();
    const [storedPerson] = await database.select().from(people);
    let importCompletion;

    await runTransaction(database, async (transaction) => {
      await createSessionService({ database: transaction, clock }).createSession(storedPerson, 'member');
      importCompletion = updatePerson(person, NEW_PASSWORD);
      await waitForBlockedQuery();
    });
    await importCompletion;

    expect(await database.$count(sessions)).toBe(0);
  });
});
