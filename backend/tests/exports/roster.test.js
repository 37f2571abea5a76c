import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseCsv } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { setUpBooking } from '../support/appointments.js';
import { createTemporaryDirectory, runScript } from '../support/processes.js';
import { config } from '../support/testApp.js';

async function runRosterExport(...args) {
  const filePath = path.join(createTemporaryDirectory(), 'roster.csv');
  const result = await runScript('src/commands/export.js', {
    args: ['roster', ...args, '--output', filePath],
    environment: { DATABASE_URL: config.databaseUrl },
  });
  return { ...result, readRows: () => parseCsv(readFileSync(filePath), { bom: true, columns: true }) };
}

describe('the roster export', () => {
  it("lists a booking with its reference and the person's name", async () => {
    const { client, appointment } = await setUpBooking({ slotStart: '2026-07-20 09:30' });

    const { readRows } = await runRosterExport('--office', appointment.officeId, '--date', '115/07/20');

    expect(readRows()).toMatchObject([
      { slotStart: '2026-07-20 09:30:00', referenceNo: appointment.referenceNo, name: client.person.name },
    ]);
  });

  it("lists only that office's bookings of that day in Taipei, by time, without cancelled ones", async () => {
    const { officeId } = (await setUpBooking({ slotStart: '2026-07-20 14:00' })).slot;
    await setUpBooking({ officeId, slotStart: '2026-07-20 07:30' });
    await setUpBooking({ officeId, slotStart: '2026-07-21 07:30' });
    await setUpBooking({ slotStart: '2026-07-20 10:00' });
    const { client, appointment } = await setUpBooking({ officeId, slotStart: '2026-07-20 11:00' });
    await client.delete(`/appointments/${appointment.id}`).expect(200);

    const { readRows } = await runRosterExport('--office', officeId, '--date', '2026-07-20');

    expect(readRows().map(({ slotStart }) => slotStart)).toEqual(['2026-07-20 07:30:00', '2026-07-20 14:00:00']);
  });

  it.each([
    [['--office', 'nowhere', '--date', '2026-07-20'], 'office nowhere was not found'],
    [['--office', '21', '--date', 'Monday'], 'received "Monday"'],
    [['--office', '21'], 'Usage:'],
  ])('rejects %j', async (args, expectedOutput) => {
    expect(await runRosterExport(...args)).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining(expectedOutput),
    });
  });
});
