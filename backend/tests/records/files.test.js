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
const CHINESE_CSV = `罰單號碼,身份證字號,違規時間,違規日期,金額（元）,應到案日,違規地點,違規事實
T1,A123456789,143000,20260702,1800,1150801,Taipei,超速`;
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
  await insertPerson({ userRef: 'owner', nationalId: 'A123456789' });
});

describe('a CSV file', () => {
  async function importCsv(content, columnOverrides) {
    const source = createCsvSource(writeTemporaryFile('tickets.csv', content), 'utf-8', columnOverrides);
    const warnings = [];
    const onWarning = (message) => warnings.push(message);
    await importRecords({ database, clock, config, recordType: ticketRecordType, source, onWarning });
    return warnings;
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
    ['Chinese headers, an ID number and a time column', CHINESE_CSV],
    ['an English time column', `${HEADER},time\nT1,owner,2026/7/2 00:00,1800,2026-08-01,Taipei,超速,1430`],
    ['a repeated header', CSV + CSV],
    ['local formats', `${HEADER}\nＴ１,owner,115/7/2 14:30,"NT$1,800",1150801,Taipei,超速`],
  ])('is read with %s', async (_description, content) => {
    await importCsv(content);

    expect(await database.select().from(tickets)).toMatchObject([EXPECTED_TICKET]);
  });

  it.each([
    ['no content', '', 'lacks the required columns ticketNo (單號),'],
    ['a missing column', CSV.replace('dueDate', 'deadline'), 'dueDate (應到案日期); its unknown columns are deadline'],
    ['a repeated column', `${HEADER},Amount\n${ROW},900`, 'amount is given more than once, as "amount" and "Amount"'],
    ['an unquoted comma', CSV.replace('1800', '1,800'), 'line 2: the row has 8 cells; expected 7'],
    ['an unclosed quote', [HEADER, ROW, ROW, `"${ROW}`, ROW, ''].join('\r\n'), /^line 4: a quote in this row/],
    [
      'two stray quotes',
      [HEADER, ROW.replace('Taipei', '"Taipei'), ROW, ROW.replace('Taipei', 'Taipei"')].join('\n'),
      /^line 2: a quote in this row/,
    ],
    ['a last record that was cut off', `${CSV}T2`, 'line 3: the row has 1 cells'],
    ['a record that has only its key', `${CSV}T2,,,,,,`, 'line 3, column issuedAt: a value is required'],
    ["a spreadsheet's error value", CSV.replace('Taipei', '#REF!'), "column place: is a spreadsheet's error value"],
    ['a bad value under a Chinese header', CHINESE_CSV.replace('1150801', '202/08/01'), 'column dueDate (應到案日)'],
    ['bytes of another encoding', BIG5_CSV, 'is not valid utf-8'],
  ])('is rejected with %s', async (_description, content, expectedMessage) => {
    await expect(importCsv(content)).rejects.toThrow(expectedMessage);

    expect(await database.$count(tickets)).toBe(0);
  });

  it.each([
    ['paidDate', 'paidAt'],
    ['繳費日', 'paidAt'],
    ['撤銷日期', 'voidedAt'],
  ])('has its column %s read as %s', async (name, fieldName) => {
    await importCsv(`${HEADER},${name}\n${ROW},115/07/10`);

    expect(await database.select().from(tickets)).toMatchObject([{ [fieldName]: new Date('2026-07-10T00:00+08:00') }]);
  });

  it.each([
    ['isPaid', 'paidAt'],
    ['繳費狀態', 'paidAt'],
    ['是否撤銷', 'voidedAt'],
    ['recieptNo', 'receiptNo'],
    ['Licence plate', 'plate'],
  ])('is rejected with the column %s, which resembles %s', async (name, fieldName) => {
    await expect(importCsv(`${HEADER},${name}\n${ROW},1`)).rejects.toThrow(
      `"${name}" is not a field, but resembles ${fieldName}`,
    );
  });

  it("has a police export's other columns ignored", async () => {
    const names = ['應到案處所', '車主姓名', '舉發日期', '舉發類別', '違規地點代碼', '車身號碼', 'officer'];

    const warnings = await importCsv(`${HEADER},${names}\n${ROW},${names}`);

    expect(warnings).toEqual(names.map((name) => `Ignored the column "${name}"`));
  });

  it.each([
    ['自用小貨車', 'car'],
    ['營業大客車', 'car'],
    ['曳引車', 'car'],
    ['普重機', 'motorcycle'],
    ['微型電動二輪車', null],
    ['行人', null],
  ])('has its 車種 %s read as %s', async (text, kind) => {
    await importCsv(`${HEADER},車種\n${ROW},${text}`);

    expect(await database.select().from(tickets)).toMatchObject([{ kind }]);
  });

  it('keeps quotes, backslashes and line breaks in a cell', async () => {
    await importCsv(CSV.replace('Taipei', '"a ""b"",\n\\.\nc"'));

    expect(await database.select().from(tickets)).toMatchObject([{ place: 'a "b",\n\\.\nc' }]);
  });

  it('may have a column that resembles a field which it also has', async () => {
    expect(await importCsv(`${HEADER},voidedAt,voidedBy\n${ROW},,`)).toEqual(['Ignored the column "voidedBy"']);
  });

  it.each(['合計,,,1800,,,', '資料提供日期：115年7月14日', '共 1 筆', 'Total,,,1800'])(
    'has its closing row %s skipped, with a warning',
    async (row) => {
      expect(await importCsv(CSV + row)).toEqual([`Skipped line 3, a total or a note: "${row.split(',')[0]}"`]);
    },
  );

  it('has a total skipped whose label follows the sum', async () => {
    await importCsv(`${CSV},,,1800,,,合計`);

    expect(await database.$count(tickets)).toBe(1);
  });

  it.each(['="000123"', "'000123", '"=""000123"""'])('has its key %s read without the text marker', async (key) => {
    await importCsv(CSV.replace('T1', key));

    expect(await database.select().from(tickets)).toMatchObject([{ ticketNo: '000123' }]);
  });

  it('has NULL read as an empty cell', async () => {
    await importCsv(`${HEADER},plate,paidAt\n${ROW},NULL,NULL`);

    expect(await database.select().from(tickets)).toMatchObject([{ plate: null, paidAt: null }]);
  });

  it('is rejected if a column override names none of its columns', async () => {
    await expect(importCsv(CSV, [['結案日', 'paidAt']])).rejects.toThrow('"結案日", which the header does not have');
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

  it('maps and ignores columns with --column', async () => {
    const filePath = writeTemporaryFile('tickets.csv', `${HEADER.replace('dueDate', '期限')},繳費方式\n${ROW},超商`);

    await runImport('tickets', filePath, '--column', '期限=dueDate', '--column', '繳費方式=');

    expect(await database.select().from(tickets)).toMatchObject([EXPECTED_TICKET]);
  });

  it('lists the fields if --column names an unknown one', async () => {
    const { output } = await runImport('tickets', 'tickets.csv', '--column', '期限=deadline');

    expect(output).toContain('--column is "期限=deadline"; expected HEADER=field with one of ticketNo,');
  });

  it('lists the changes of a --dry-run and writes nothing', async () => {
    await runImport('tickets', writeTemporaryFile('tickets.csv', CSV));
    const content = CSV.replace('1800', '900') + ROW.replace('T1', 'T2');

    const { output } = await runImport('tickets', writeTemporaryFile('tickets.csv', content), '--dry-run');

    expect(output.trimEnd().split('\n')).toEqual([
      'line 3: would insert "T2"',
      'line 2: would update amount of "T1"',
      'Dry run of tickets: 2 read, 1 to insert, 1 to update. Nothing was written.',
    ]);
    expect(await database.select().from(tickets)).toMatchObject([EXPECTED_TICKET]);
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
