import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { tickets } from '../../src/db/schema/index.js';
import { createCsvSource } from '../../src/records/csvSource.js';
import { importRecords } from '../../src/records/importRecords.js';
import { ticketRecordType } from '../../src/records/types/tickets.js';
import { buildTicket } from '../support/bills.js';
import { signInAsGuest } from '../support/clients.js';
import { clock } from '../support/clock.js';
import { insertPerson } from '../support/people.js';
import { runScript, writeTemporaryFile } from '../support/processes.js';
import { config, database } from '../support/testApp.js';

const HEADER = 'ticketNo,ownerRef,issuedAt,amount,dueDate,place,offence';
const ROW = 'T1,owner,2026-07-02T14:30:00+08:00,1800,2026-08-01,Taipei,超速';
const CSV = `${HEADER}\n${ROW}\n`;
const BIG5_CSV = Buffer.concat([Buffer.from(CSV.replace('超速\n', '')), Buffer.from('b657b374', 'hex')]);
const EXPECTED_TICKET = {
  ticketNo: 'T1',
  issuedAt: new Date('2026-07-02T14:30:00+08:00'),
  amount: 1800,
  dueDate: '2026-08-01',
  place: 'Taipei',
  offence: '超速',
};

beforeEach(async () => {
  await insertPerson({ userRef: 'owner' });
});

describe('a CSV file', () => {
  function importCsv(content) {
    const source = createCsvSource(writeTemporaryFile('tickets.csv', content), 'utf-8');
    return importRecords({ database, clock, config, recordType: ticketRecordType, source });
  }

  it.each([
    ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['tabs and an empty cell', `note,${HEADER}\n,${ROW}`.replaceAll(',', '\t')],
    ['padding', CSV.replaceAll(',', ' , ')],
    ['padding around quotes', CSV.replace('Taipei', ' "Taipei" ')],
    ['headers in another case', CSV.replace('ticketNo,ownerRef', 'Ticket No,OWNER_REF')],
    ['an extra column', `note,${HEADER}\nchecked,${ROW}`],
    ['title and blank rows', `"July" tickets; amount in NT$\n\n${HEADER}\n,,,,,,\n${ROW}\n\n`],
    ['local formats', `${HEADER}\nＴ１,owner,115/7/2 14:30,"NT$1,800",1150801,Taipei,超速`],
  ])('is read with %s', async (_description, content) => {
    await importCsv(content);

    expect(await database.select().from(tickets)).toMatchObject([EXPECTED_TICKET]);
  });

  it.each([
    ['no content', '', 'The header lacks the required columns: ticketNo,'],
    ['a missing column', CSV.replace('dueDate', 'deadline'), 'The header lacks the required columns: dueDate'],
    ['a repeated column', `${HEADER},Amount\n${ROW},900`, 'The header has the column amount more than once'],
    ['an unquoted comma', CSV.replace('1800', '1,800'), 'line 2: the row has 8 cells; expected 7'],
    ['an unclosed quote', `${CSV}"T2,owner`, 'line 3: a quote is misplaced, or was never closed'],
    ['bytes of another encoding', BIG5_CSV, 'is not valid utf-8'],
  ])('is rejected with %s', async (_description, content, expectedMessage) => {
    await expect(importCsv(content)).rejects.toThrow(expectedMessage);

    expect(await database.$count(tickets)).toBe(0);
  });

  it('has its lines counted across title rows, blank rows and line breaks in cells', async () => {
    const lines = ['Title', HEADER, '', ROW.replace('Taipei', '"Taipei\r\nCity"'), ROW.replace('1800', 'free')];

    await expect(importCsv(lines.join('\r\n'))).rejects.toThrow('line 6, column amount');
  });

  it('is read only up to its 100th error', async () => {
    const content = `${HEADER}\n${`${ROW.replace('1800', 'free')}\n`.repeat(5000)}`;

    await expect(importCsv(content)).rejects.toThrow(/line 101, .*\nStopped after 100 errors\.$/);
  });
});

describe('the import command', () => {
  const environment = { DATABASE_URL: config.databaseUrl, NATIONAL_ID_HMAC_KEY: config.nationalIdHmacKey };

  function runImport(...args) {
    return runScript('src/commands/import.js', { args, environment });
  }

  it('imports a person who can then sign in', async () => {
    const filePath = writeTemporaryFile('people.csv', 'userRef,nationalId,name,birthDate\nmei,A223456781,李美,0780702');

    const result = await runImport('people', filePath);

    expect(result).toEqual({ exitCode: 0, output: 'Imported people: 1 read, 1 inserted, 0 updated.\n' });
    expect((await signInAsGuest({ nationalId: 'A223456781', birthDate: '1989-07-02' })).status).toBe(201);
  });

  it('reads Big5 with --encoding', async () => {
    await runImport('tickets', writeTemporaryFile('tickets.csv', BIG5_CSV), '--encoding', 'big5');

    expect(await database.select().from(tickets)).toMatchObject([EXPECTED_TICKET]);
  });

  it('names the usual encodings if --encoding is unknown', async () => {
    const { output } = await runImport('tickets', writeTemporaryFile('tickets.csv', BIG5_CSV), '--encoding', 'cp950');

    expect(output).toContain('--encoding is "cp950"; expected a name such as utf-8, big5');
  });

  it('resolves a relative path from the directory in which npm was called', async () => {
    const callerDirectory = path.dirname(writeTemporaryFile('tickets.csv', CSV));

    await runScript('src/commands/import.js', {
      args: ['tickets', 'tickets.csv'],
      environment: { ...environment, INIT_CWD: callerDirectory },
    });

    expect(await database.$count(tickets)).toBe(1);
  });

  it('reads a JSON array', async () => {
    const content = JSON.stringify([buildTicket({ ownerRef: 'owner' }), buildTicket({ ownerRef: 'owner' })]);

    await runImport('tickets', writeTemporaryFile('tickets.json', content));

    expect(await database.$count(tickets)).toBe(2);
  });

  it('rejects a truncated JSON file', async () => {
    const result = await runImport('tickets', writeTemporaryFile('tickets.json', '[{"ticketNo":'));

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('Cannot read the file as a JSON array') });
  });

  it('names the line, column and cause of a bad row, and imports nothing', async () => {
    const content = CSV + ROW.replace('T1,owner', 'T2,nobody');

    const result = await runImport('tickets', writeTemporaryFile('tickets.csv', content));

    expect(result).toEqual({
      exitCode: 1,
      output: 'line 3, column ownerRef: matches no record in people; received "nobody"\nNothing was imported.\n',
    });
    expect(await database.$count(tickets)).toBe(0);
  });

  it('names a file that does not exist', async () => {
    expect(await runImport('tickets', 'missing.csv')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('missing.csv'),
    });
  });
});
