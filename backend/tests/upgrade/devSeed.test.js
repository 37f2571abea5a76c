import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { appliedSeeds } from '../../dev/devDatabase.js';
import { seedDatabase } from '../../dev/seed/index.js';
import { payments } from '../../src/db/schema/index.js';
import { config, database } from '../support/testApp.js';

it('seeds a newer login in a development database whose offices, people and tickets were seeded earlier', async () => {
  await database.insert(appliedSeeds).values(['offices', 'people', 'tickets'].map((name) => ({ name })));

  await seedDatabase(config.databaseUrl);

  expect(await database.$count(payments, eq(payments.payerRef, 'payer'))).toBeGreaterThan(0);
});
