import { describe, expect, it } from 'vitest';
import { addresses } from '../../src/db/schema/index.js';
import { INVALID_ADDRESS_CASES, VALID_ADDRESS_CASES } from '../support/addressCases.js';
import { createMemberClient } from '../support/clients.js';
import { putAddresses, RESIDENCE_ADDRESS, WORK_ADDRESS } from '../support/members.js';
import { database } from '../support/testApp.js';

const BOTH_ADDRESSES = { residenceAddress: RESIDENCE_ADDRESS, workAddress: WORK_ADDRESS };

describe('GET /profile', () => {
  it('returns the defaults for a new member', async () => {
    const client = await createMemberClient({ name: '陳怡君', birthDate: '1989-07-02' });

    const { body } = await client.get('/profile');

    expect(body).toEqual({
      name: '陳怡君',
      birthDate: '1989-07-02',
      locale: 'zh',
      pushOptIn: true,
      reminderOptIn: true,
    });
  });

  it('returns the saved addresses', async () => {
    const client = await createMemberClient();
    await putAddresses(client, BOTH_ADDRESSES);

    expect((await client.get('/profile')).body).toMatchObject(BOTH_ADDRESSES);
  });
});

describe('PUT /profile/addresses', () => {
  it('removes the workplace when workAddress is absent', async () => {
    const client = await createMemberClient();
    await putAddresses(client, BOTH_ADDRESSES).expect(200);

    const { body } = await putAddresses(client, { residenceAddress: RESIDENCE_ADDRESS }).expect(200);

    expect(body).not.toHaveProperty('workAddress');
  });

  it.each([
    ['台 for 臺', { city: '台北市' }],
    ['extra spaces', { district: ' 大安區 ', street: ' 復興南路一段\u3000 1 號\n' }],
  ])('normalizes %s', async (_description, fields) => {
    const client = await createMemberClient();

    const { body } = await putAddresses(client, { residenceAddress: { ...RESIDENCE_ADDRESS, ...fields } });

    expect(body.residenceAddress).toEqual(RESIDENCE_ADDRESS);
  });

  it.for(VALID_ADDRESS_CASES)('stores %j', async ([fields, expectedStreet = fields.street]) => {
    const residenceAddress = { ...RESIDENCE_ADDRESS, ...fields };

    const { body } = await putAddresses(await createMemberClient(), { residenceAddress });

    expect(body.residenceAddress).toEqual({ ...residenceAddress, street: expectedStreet });
  });

  it.each([...INVALID_ADDRESS_CASES, [{ district: '板橋區' }, 'district']])(
    'rejects %j for its %s',
    async (fields, fieldName) => {
      const residenceAddress = { ...RESIDENCE_ADDRESS, ...fields };

      const { body } = await putAddresses(await createMemberClient(), { residenceAddress });

      expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(fieldName) });
    },
  );

  it('keeps updatedAt when nothing changed', async () => {
    const client = await createMemberClient();
    await putAddresses(client, BOTH_ADDRESSES).expect(200);
    const expectedRows = await database.select().from(addresses);

    await putAddresses(client, BOTH_ADDRESSES).expect(200);

    expect(await database.select().from(addresses)).toEqual(expectedRows);
  });
});

describe('PATCH /profile/addresses', () => {
  const NEW_ADDRESS = { ...RESIDENCE_ADDRESS, street: '和平東路 2 號' };

  it.each([
    [{ residenceAddress: NEW_ADDRESS }, [NEW_ADDRESS, WORK_ADDRESS]],
    [{ workAddress: NEW_ADDRESS }, [RESIDENCE_ADDRESS, NEW_ADDRESS]],
    [{ workAddress: null }, [RESIDENCE_ADDRESS, undefined]],
  ])('changes only %j', async (changes, expectedAddresses) => {
    const client = await createMemberClient();
    await putAddresses(client, BOTH_ADDRESSES).expect(200);

    const { body } = await client.patch('/profile/addresses').send(changes).expect(200);

    expect([body.residenceAddress, body.workAddress]).toEqual(expectedAddresses);
  });

  it('rejects a workplace while no residence is stored', async () => {
    const client = await createMemberClient();

    const { body } = await client.patch('/profile/addresses').send({ workAddress: WORK_ADDRESS }).expect(400);

    expect(body.message).toContain('residenceAddress is required');
  });
});

describe('PATCH /profile/preferences', () => {
  it('keeps the preferences that the request leaves out', async () => {
    const client = await createMemberClient();
    await client.patch('/profile/preferences').send({ locale: 'en' });

    const { body } = await client.patch('/profile/preferences').send({ pushOptIn: false });

    expect(body).toMatchObject({ locale: 'en', pushOptIn: false, reminderOptIn: true });
  });
});
