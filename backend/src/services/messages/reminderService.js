import { runTransaction } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { insertMessages } from './insertMessages.js';
import { createReminderRules } from './reminderRules.js';

export function createReminderService({ database, clock }) {
  return {
    /** Idempotent, because a message's ID is derived from its cause. */
    async createDueReminders() {
      const now = clock.now();
      for (const rule of createReminderRules(now)) {
        await runTransaction(database, async (transaction) => {
          // Two processes that inserted the same IDs in different orders would deadlock.
          await acquireTransactionLock(transaction, `reminders:${rule.type}`);
          await insertMessages(transaction, rule, now);
        });
      }
    },
  };
}
