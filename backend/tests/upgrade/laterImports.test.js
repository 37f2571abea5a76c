import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { dropDatabase, generateTestDatabaseUrl } from '../../dev/devDatabase.js';
import { reminderJob } from '../../src/jobs/reminderJob.js';
import { createUpgradedDatabase, startUpgradedServer } from './upgradedServer.js';

const PERSON = { userRef: 'P001', nationalId: 'A123456789', name: '陳怡君', birthDate: '1992-03-08' };

const templateUrl = generateTestDatabaseUrl();
let server;

beforeAll(() => createUpgradedDatabase(templateUrl));
afterAll(() => dropDatabase(templateUrl));

beforeEach(async () => {
  server = await startUpgradedServer(templateUrl);
});

const storeRecord = (recordType, item) =>
  server.authority
    .put(`/authority/${recordType}`)
    .send({ items: [item] })
    .expect(200);

it.each([
  [{ name: '陳怡婷' }, 200],
  [{ username: 'renamed' }, 401],
])('after an import of %j, a session from the first release gets %i', async (changes, expectedStatus) => {
  await storeRecord('people', { ...PERSON, ...changes });

  expect((await server.member.get('/profile')).status).toBe(expectedStatus);
});

it('sends no grouped reminder for a date of which the first release reminded', async () => {
  await storeRecord('tickets', {
    ticketNo: 'T-SAME-DATE',
    ownerRef: 'P001',
    issuedAt: '2026-06-20',
    dueDate: '2026-07-20',
    amount: 900,
    place: '臺北市',
    offence: '違規停車',
  });

  await reminderJob.run(server.services);

  const { items } = (await server.member.get('/messages')).body;
  const reminders = items.filter(({ id, bodyEn }) => id.startsWith('ticket_due') && bodyEn.includes('20 July 2026'));
  expect(reminders).toMatchObject([{ titleEn: 'A ticket is due soon' }]);
});
