import bcrypt from 'bcrypt';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { signInAsGuest, signInAsMember } from './support/clients.js';
import { clock } from './support/clock.js';
import { buildPerson, COMPANY_ID, insertPerson, RESIDENT_ID } from './support/people.js';
import { config, createTestApp } from './support/testApp.js';

function failSignIns(person, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => signInAsGuest({ ...person, birthDate: '1950-01-01' })));
}

describe('POST /session', () => {
  it('gives a guest a session with a masked name and ID number', async () => {
    const person = await insertPerson({ nationalId: 'A123456789', name: '陳怡君' });

    const response = await signInAsGuest(person);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      mode: 'id_birthday',
      userRef: person.userRef,
      isForeignOrEntity: false,
      token: expect.any(String),
      expiresAt: '2026-07-15T02:30:00.000Z',
      name: '陳○君',
      maskedNationalId: 'A12****789',
    });
  });

  it('gives a member a session with the full name', async () => {
    const response = await signInAsMember(await insertPerson({ name: '陳怡君' }));

    expect(response.body).toMatchObject({ mode: 'member', name: '陳怡君' });
  });

  it.each([
    ['林明', '林○'],
    ['林\u3000明', '林○'],
    ['歐陽怡君', '歐○○君'],
    ['Ann Li', 'A○n L○'],
  ])('masks the name %s as %s', async (name, expectedName) => {
    const response = await signInAsGuest(await insertPerson({ name }));

    expect(response.body.name).toBe(expectedName);
  });

  it.each([' a123456789 ', 'Ａ１２３４５６７８９', 'A12 345 6789'])(
    'accepts the ID number typed as "%s"',
    async (nationalId) => {
      const person = await insertPerson({ nationalId: 'A123456789' });

      const response = await signInAsGuest({ ...person, nationalId });

      expect(response.status).toBe(201);
    },
  );

  it('ignores the case, width and padding of a username', async () => {
    await insertPerson({ username: 'YiJun' });

    const response = await signInAsMember({ username: ' ｙＩjUN ' });

    expect(response.status).toBe(201);
  });

  it.each([RESIDENT_ID, 'AA00000009', COMPANY_ID])('restricts the session of %s', async (nationalId) => {
    const response = await signInAsMember(await insertPerson({ nationalId }));

    expect(response.body.isForeignOrEntity).toBe(true);
  });

  it('rejects a company as a guest', async () => {
    const response = await signInAsGuest(await insertPerson({ nationalId: COMPANY_ID, birthDate: '2001-01-01' }));

    expect(response.status).toBe(401);
  });

  it('responds identically to an unknown person and to a wrong secret', async () => {
    const person = await insertPerson();

    const responses = await Promise.all([
      signInAsGuest({ ...person, birthDate: '1950-01-01' }),
      signInAsGuest(buildPerson()),
      signInAsMember({ ...person, password: 'wrong' }),
      signInAsMember({ username: 'unknown' }),
    ]);

    for (const response of responses) {
      expect(response).toMatchObject({ status: 401, body: { ...responses[0].body, code: 'credentials_mismatch' } });
    }
  });

  it('runs bcrypt at the stored cost for an unknown username', async () => {
    const { passwordHash } = await insertPerson();
    const compareSpy = vi.spyOn(bcrypt, 'compare');

    await signInAsMember({ username: 'unknown', password: 'secret' });

    expect(compareSpy).toHaveBeenCalledExactlyOnceWith('secret', passwordHash);
  });
});

describe('the sign-in lock', () => {
  it('starts at the fifth failure and lasts 15 minutes from it', async () => {
    const person = await insertPerson();
    const firstResponses = await failSignIns(person, 4);
    clock.advanceTime({ minutes: 10 });

    const [response] = await failSignIns(person, 1);

    expect(firstResponses.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
    expect(response).toMatchObject({ status: 423, body: { code: 'locked' }, headers: { 'retry-after': '900' } });
  });

  it('rejects the correct secret, with the remaining time', async () => {
    const person = await insertPerson();
    await failSignIns(person, 5);
    clock.advanceTime({ minutes: 14 });

    const response = await signInAsGuest(person);

    expect(response).toMatchObject({ status: 423, headers: { 'retry-after': '60' } });
  });

  it('ends after 15 minutes', async () => {
    const person = await insertPerson();
    await failSignIns(person, 5);
    clock.advanceTime({ minutes: 15 });

    expect((await signInAsGuest(person)).status).toBe(201);
  });

  it('resets its count after a successful sign-in', async () => {
    const person = await insertPerson();
    await failSignIns(person, 4);
    await signInAsGuest(person).expect(201);

    const [response] = await failSignIns(person, 1);

    expect(response.status).toBe(401);
  });

  it('also applies to an unknown ID number', async () => {
    const unknownPerson = buildPerson();
    await failSignIns(unknownPerson, 5);

    expect((await signInAsGuest(unknownPerson)).status).toBe(423);
  });

  it('does not affect another person', async () => {
    await failSignIns(await insertPerson(), 5);

    expect((await signInAsGuest(await insertPerson())).status).toBe(201);
  });

  it('is shared by all server processes', async () => {
    const person = await insertPerson();
    await failSignIns(person, 5);

    expect((await signInAsGuest(person, supertest(createTestApp()))).status).toBe(423);
  });

  it('checks only five passwords out of concurrent attempts', async () => {
    const { username } = await insertPerson();
    const compareSpy = vi.spyOn(bcrypt, 'compare');

    const responses = await Promise.all(
      Array.from({ length: 30 }, () => signInAsMember({ username, password: 'wrong' })),
    );

    expect(compareSpy).toHaveBeenCalledTimes(5);
    expect(responses.filter(({ status }) => status === 423)).toHaveLength(26);
  });
});

describe('the limit per IP address', () => {
  async function failWithDistinctUsernames(attemptCount, client) {
    for (let index = 0; index < attemptCount; index += 1) {
      await signInAsMember({ username: `unknown${index}` }, client)
        .set('X-Forwarded-For', '192.0.2.1')
        .expect(401);
    }
  }

  it('rejects attempts after 100 failures, whatever X-Forwarded-For says, if no proxy is trusted', async () => {
    const directClient = supertest(createTestApp({ config: { ...config, trustedProxyCount: 0 } }));
    await failWithDistinctUsernames(100, directClient);

    const response = await signInAsGuest(await insertPerson(), directClient).set('X-Forwarded-For', '192.0.2.2');

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' }, headers: { 'retry-after': '900' } });
  });

  it('counts each client of a loopback proxy separately by default', async () => {
    await failWithDistinctUsernames(100);

    const response = await signInAsGuest(await insertPerson()).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(201);
  });

  it('does not count successful sign-ins', async () => {
    const person = await insertPerson();
    for (let index = 0; index < 100; index += 1) {
      await signInAsGuest(person);
    }

    expect((await signInAsGuest(person)).status).toBe(201);
  });
});
