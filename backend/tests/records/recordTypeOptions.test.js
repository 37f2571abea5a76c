import { sql } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { beforeAll, describe, expect, it } from 'vitest';
import { createIntegerParser, defineRequired, parseKey } from '../../src/records/fields.js';
import { importRecords } from '../../src/records/importRecords.js';
import { createItemSource } from '../../src/records/sources.js';
import { clock } from '../support/clock.js';
import { database } from '../support/testApp.js';

const samples = pgTable('samples', { groupId: text(), name: text(), version: integer() });

const SAMPLE_RECORD_TYPE = {
  name: 'samples',
  table: samples,
  key: ['groupId', 'name'],
  fields: {
    groupId: defineRequired(parseKey),
    name: defineRequired(parseKey),
    version: defineRequired(createIntegerParser(0, 9)),
  },
};

const buildSample = (name, version) => ({ groupId: 'group', name, version });
const listSamples = () => database.select().from(samples).orderBy(samples.name);

function importSamples(items, recordTypeOptions) {
  const recordType = { ...SAMPLE_RECORD_TYPE, ...recordTypeOptions };
  return importRecords({ database, clock, recordType, source: createItemSource(items) });
}

beforeAll(async () => {
  await database.execute(sql`create table samples (group_id text, name text, version integer)`);
});

describe('a record type', () => {
  it('matches stored rows by all the columns of its key', async () => {
    await importSamples([buildSample('a', 1), buildSample('b', 1)]);

    const counts = await importSamples([buildSample('a', 1), buildSample('b', 2), buildSample('c', 1)]);

    expect(counts).toEqual({ rowCount: 3, insertedCount: 1, updatedCount: 1 });
  });

  it('updates only the rows that meet its updateCondition', async () => {
    await importSamples([buildSample('a', 2), buildSample('b', 2)]);

    await importSamples([buildSample('a', 1), buildSample('b', 3)], {
      updateCondition: sql`incoming.version > stored.version`,
    });

    expect(await listSamples()).toEqual([buildSample('a', 2), buildSample('b', 3)]);
  });

  it('rejects an unknown key if it isUpdateOnly', async () => {
    await expect(importSamples([buildSample('a', 1)], { isUpdateOnly: true })).rejects.toThrow(
      'index 0, field groupId + name: matches no record in samples',
    );
  });

  it('reports the rows that its own checks select', async () => {
    const query = sql`select source_position from incoming where version = 0`;
    const checks = [{ columnNames: ['version'], query, describe: () => 'is reserved' }];

    await expect(importSamples([buildSample('a', 0)], { checks })).rejects.toThrow(
      'index 0, field version: is reserved',
    );
  });

  it('sees the inserted rows in afterWrite', async () => {
    await importSamples([buildSample('a', 1)]);
    let newRows;
    async function afterWrite(transaction) {
      newRows = (await transaction.execute(sql`select name from incoming where is_new`)).rows;
    }

    await importSamples([buildSample('a', 2), buildSample('b', 1)], { afterWrite });

    expect(newRows).toEqual([{ name: 'b' }]);
  });

  it('writes nothing if a hook fails', async () => {
    const afterWrite = () => Promise.reject(new Error('hook failed'));

    await expect(importSamples([buildSample('a', 1)], { afterWrite })).rejects.toThrow('hook failed');

    expect(await listSamples()).toEqual([]);
  });
});
