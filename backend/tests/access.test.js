import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createAccessMiddleware } from '../src/middleware/access.js';
import { createErrorHandler } from '../src/middleware/errorHandler.js';
import { createRouter } from '../src/routes/index.js';
import { createGuestClient, createMemberClient } from './support/clients.js';
import { clock } from './support/clock.js';
import { OPERATIONS } from './support/operations.js';
import { RESIDENT_ID } from './support/people.js';
import { config, logger, services } from './support/testApp.js';

const CALLERS = {
  'no token': () => ({ token: '' }),
  'an unknown token': () => ({ token: 'unknown' }),
  'a guest': () => createGuestClient(),
  'a member': () => createMemberClient(),
  'a resident guest': () => createGuestClient({ nationalId: RESIDENT_ID }),
  'a resident member': () => createMemberClient({ nationalId: RESIDENT_ID }),
};

const SIGNED_OUT_CODES = { 'no token': 'unauthorized', 'an unknown token': 'unauthorized' };
const RESIDENT_CODES = { 'a resident guest': 'restricted', 'a resident member': 'restricted' };
const REJECTION_CODES_BY_ACCESS = {
  public: {},
  session: SIGNED_OUT_CODES,
  national: { ...SIGNED_OUT_CODES, ...RESIDENT_CODES },
  member: { ...SIGNED_OUT_CODES, 'a guest': 'member_required' },
  national_member: { ...SIGNED_OUT_CODES, ...RESIDENT_CODES, 'a guest': 'member_required' },
  device: { ...SIGNED_OUT_CODES, 'a member': 'unauthorized' },
  authority: { ...SIGNED_OUT_CODES, 'a member': 'unauthorized' },
  gateway: { ...SIGNED_OUT_CODES, 'a member': 'unauthorized' },
};

const access = createAccessMiddleware({ services, config, clock });

/** Serves `handlers` without request validation, so that a test needs no valid parameters to reach the guard. */
function createGuardClient({ token }, ...handlers) {
  return supertest.agent(express().use(...handlers, createErrorHandler(logger))).auth(token, { type: 'bearer' });
}

function sendUserRef(request, response) {
  response.json({ userRef: request.session?.userRef ?? null });
}

const operations = OPERATIONS.map(({ method, path, accessLevel }) => [method, path, accessLevel]);

describe.each(operations.filter(([, , level]) => level !== 'public'))('%s %s (x-access: %s)', (method, path, level) => {
  it.each(Object.entries(REJECTION_CODES_BY_ACCESS[level]))('rejects %s with %s', async (callerName, expectedCode) => {
    const client = createGuardClient(await CALLERS[callerName](), createRouter({ services, access, clock, logger }));

    const response = await client[method](path.replaceAll(/{\w+}/g, 'value'));

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('the member guards', () => {
  it.each([
    ['requireMember', 'a guest', 403, 'member_required'],
    ['requireMember', 'a resident member', 200, undefined],
    ['requireNationalMember', 'a guest', 403, 'member_required'],
    ['requireNationalMember', 'a resident guest', 403, 'restricted'],
    ['requireNationalMember', 'a member', 200, undefined],
  ])('%s responds to %s with %i', async (guardName, callerName, expectedStatus, expectedCode) => {
    const response = await createGuardClient(await CALLERS[callerName](), access[guardName], sendUserRef).get('/');

    expect([response.status, response.body.code]).toEqual([expectedStatus, expectedCode]);
  });
});

describe('loadOptionalSession', () => {
  it.each(['no token', 'an unknown token'])('treats %s as signed out', async (callerName) => {
    const response = await createGuardClient(CALLERS[callerName](), access.loadOptionalSession, sendUserRef).get('/');

    expect(response.body).toEqual({ userRef: null });
  });

  it('loads a session without extending it', async () => {
    const guest = await createGuestClient();
    clock.advanceTime({ minutes: 20 });
    await createGuardClient(guest, access.loadOptionalSession, sendUserRef).get('/').expect({ userRef: guest.userRef });
    clock.advanceTime({ minutes: 10 });

    expect((await guest.get('/tickets')).status).toBe(401);
  });
});
