import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseCsv } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { addressExportType } from '../../src/exports/types/addresses.js';
import { writeExportFile } from '../../src/exports/writeExportFile.js';
import { createMemberClient } from '../support/clients.js';
import { completeExport } from '../support/exports.js';
import { putAddresses, RESIDENCE_ADDRESS } from '../support/members.js';
import { sendCallback, setUpOpenPayment } from '../support/payments.js';
import { createTemporaryDirectory, runScript } from '../support/processes.js';
import { config, database } from '../support/testApp.js';

const PAYMENTS_HEADER = '\uFEFFid,paymentId,payerRef,type,key,amount,refundDue,receiptNo,paidAt,refundedAmount\r\n';

const readRows = (filePath) => parseCsv(readFileSync(filePath), { bom: true, columns: true });

describe('the export command', () => {
  async function runExport(...args) {
    const directory = createTemporaryDirectory();
    const environment = { DATABASE_URL: config.databaseUrl, INIT_CWD: directory };
    const result = await runScript('src/commands/export.js', { args, environment });
    return { ...result, filePaths: readdirSync(directory).map((fileName) => path.join(directory, fileName)) };
  }

  async function setUpSucceededPayment() {
    const { payment } = await setUpOpenPayment();
    await sendCallback(payment, { status: 'succeeded', receiptNo: 'R001' });
  }

  it("writes a file with Taipei times in the caller's directory", async () => {
    await setUpSucceededPayment();

    const { output, filePaths } = await runExport('payments');

    expect(output).toContain(`Exported payments: 1 written to ${filePaths[0]}\nnextSince: `);
    expect(readRows(filePaths[0])).toMatchObject([{ receiptNo: 'R001', amount: '900', paidAt: '2026-07-15 10:00:00' }]);
  });

  it('writes only a byte order mark and the header if nothing has changed', async () => {
    await setUpSucceededPayment();

    const { filePaths } = await runExport('payments', '--since', await completeExport('payments'));

    expect(readFileSync(filePaths[0], 'utf8')).toBe(PAYMENTS_HEADER);
  });

  it('rejects an ambiguous --since', async () => {
    expect(await runExport('payments', '--since', '07/02/2026')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('since: ambiguous date'),
      filePaths: [],
    });
  });
});

describe('an export file', () => {
  const exportAddresses = (filePath, overrides) =>
    writeExportFile({ database, exportType: { ...addressExportType, ...overrides }, since: new Date(0), filePath });

  it.each([
    ['=1+1 中山路1號', "'=1+1 中山路1號"],
    ['+1 中山路1號', "'+1 中山路1號"],
    ['-1 中山路1號', "'-1 中山路1號"],
    ['@SUM(1) 中山路1號', "'@SUM(1) 中山路1號"],
    ['＝1+1 中山路1號', "'＝1+1 中山路1號"],
    ['中山路 1 號, "B" 棟', '中山路 1 號, "B" 棟'],
  ])('keeps the street %s as text', async (street, expectedCell) => {
    await putAddresses(await createMemberClient(), { residenceAddress: { ...RESIDENCE_ADDRESS, street } });
    const filePath = path.join(createTemporaryDirectory(), 'addresses.csv');

    await exportAddresses(filePath);

    expect(readRows(filePath)).toMatchObject([{ residenceStreet: expectedCell }]);
  });

  // No process has this ID: it is above Linux's and macOS's maximum.
  const DEAD_PID = 9_999_999;

  it.each([
    ['removes', 'a killed export with another name', `payments-0701.csv.luban.${DEAD_PID}.tmp`, false],
    ['removes', 'a killed export with the same name', `addresses.csv.${DEAD_PID}.tmp`, false],
    ['keeps', 'a running export', `payments.csv.luban.${process.ppid}.tmp`, true],
    ['keeps', 'another program', `report.csv.${DEAD_PID}.tmp`, true],
  ])('%s the temporary file of %s', async (_action, _description, fileName, isKept) => {
    const directory = createTemporaryDirectory();
    writeFileSync(path.join(directory, fileName), 'rows');

    await exportAddresses(path.join(directory, 'addresses.csv'));

    expect(readdirSync(directory).includes(fileName)).toBe(isKept);
  });

  it('does not exist after a failed export', async () => {
    const directory = createTemporaryDirectory();
    const selectRows = () => Promise.reject(new Error('Connection terminated'));

    await expect(exportAddresses(path.join(directory, 'addresses.csv'), { selectRows })).rejects.toThrow('terminated');

    expect(readdirSync(directory)).toEqual([]);
  });
});
