import { inArray, ne, sum } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { tryAcquireTransactionLock } from '../../db/locks.js';
import { recordImports, reminderRuns } from '../../db/schema/index.js';
import { getTaipeiDate } from '../../utils/time.js';
import { insertMessages } from './insertMessages.js';
import { createReminderRules } from './reminderRules.js';

/** The result changes with the date, and with each import that changes people or one of `recordTypes`. */
async function getInputVersion(transaction, recordTypes, now) {
  const [{ changedRowCount }] = await transaction
    .select({ changedRowCount: sum(recordImports.changedRowCount) })
    .from(recordImports)
    .where(inArray(recordImports.recordType, ['people', ...recordTypes]));
  return `${getTaipeiDate(now)}:${changedRowCount ?? 0}`;
}

/** Stores the current version of the rule's input, and returns whether its previous run had another. */
async function advanceInputVersion(transaction, { type, recordTypes }, now) {
  const inputVersion = await getInputVersion(transaction, recordTypes, now);
  const { rowCount } = await transaction
    .insert(reminderRuns)
    .values({ type, inputVersion })
    .onConflictDoUpdate({
      target: reminderRuns.type,
      set: { inputVersion },
      setWhere: ne(reminderRuns.inputVersion, inputVersion),
    });
  return rowCount > 0;
}

async function runRule(transaction, rule, now) {
  // A process that finds another one running the rule leaves it to that one.
  if (!(await tryAcquireTransactionLock(transaction, `reminders:${rule.type}`))) {
    return;
  }
  if (!rule.recordTypes || (await advanceInputVersion(transaction, rule, now))) {
    await insertMessages(transaction, rule, now);
  }
}

export function createReminderService({ database, clock }) {
  return {
    /** Idempotent, because a message's ID is derived from its cause. */
    async createDueReminders() {
      const now = clock.now();
      for (const rule of createReminderRules(now)) {
        await runTransaction(database, (transaction) => runRule(transaction, rule, now), { workload: 'job' });
      }
    },
  };
}
