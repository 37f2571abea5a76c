import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { buildCoach, reportCoach } from './support/coaches.js';
import { runScript, writeTemporaryFile } from './support/processes.js';
import { startTestSocketServer } from './support/sockets.js';
import { config, database } from './support/testApp.js';

const POLL_OPTIONS = { timeout: 15_000 };

const waitForSpeed = (payloads, speedKmh) => expect.poll(() => payloads.at(-1)?.speedKmh, POLL_OPTIONS).toBe(speedKmh);

/** Stores a parked coach, connects to its room and returns the reports that arrive. */
async function followCoach(plate) {
  await reportCoach({ plate, speedKmh: 0 });
  const server = await startTestSocketServer();
  const { payloads } = server.connectSocket('/coaches', { plate });
  await waitForSpeed(payloads, 0);
  return payloads;
}

it('sends the stored report on connection', async () => {
  const payloads = await followCoach('KAA-6001');

  expect(payloads[0]).toEqual(buildCoach({ plate: 'KAA-6001', speedKmh: 0 }));
});

it('sends a report from the feed to the sockets of every server', async () => {
  const firstPayloads = await followCoach('KAA-6001');
  const secondPayloads = await followCoach('KAA-6001');

  await reportCoach({ plate: 'KAA-6001', speedKmh: 88 });

  await waitForSpeed(firstPayloads, 88);
  await waitForSpeed(secondPayloads, 88);
});

it('sends no report of another coach', async () => {
  const payloads = await followCoach('KAA-6001');

  await reportCoach({ plate: '568-TT' });
  await reportCoach({ plate: 'KAA-6001', speedKmh: 88 });

  await waitForSpeed(payloads, 88);
  expect(payloads.map((coach) => coach.plate)).not.toContain('568-TT');
});

it('sends a report that the import command stored', async () => {
  const payloads = await followCoach('KAA-6001');
  const filePath = writeTemporaryFile(
    'coaches.json',
    JSON.stringify([buildCoach({ plate: 'KAA-6001', speedKmh: 88 })]),
  );

  await runScript('src/commands/import.js', {
    args: ['coaches', filePath],
    environment: { DATABASE_URL: config.databaseUrl, NATIONAL_ID_HMAC_KEY: config.nationalIdHmacKey },
  });

  await waitForSpeed(payloads, 88);
});

it('sends a report that was stored while PostgreSQL had dropped the listener', async () => {
  const payloads = await followCoach('KAA-6001');
  const terminateListener = () =>
    database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
  await expect.poll(terminateListener, POLL_OPTIONS).toMatchObject({ rowCount: 1 });

  await reportCoach({ plate: 'KAA-6001', speedKmh: 88 });

  await waitForSpeed(payloads, 88);
});

it.each([['ZZZ-9999'], [undefined], [6001], [{ length: 1 }], ['KAA\0']])('refuses the plate %j', async (plate) => {
  const server = await startTestSocketServer();

  const { errors } = server.connectSocket('/coaches', { plate });

  await expect.poll(() => errors, POLL_OPTIONS).toEqual(['auth matches no room of /coaches']);
});
