import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, lte, sql } from 'drizzle-orm';
import { people, sessions } from '../db/schema/index.js';
import { MINUTE_MS } from '../utils/time.js';

/** @typedef {typeof sessions.$inferSelect} Session */

const IDLE_TIMEOUT_MINUTES = 30;
// Limits the writes to one a minute for each session.
const MIN_EXTENSION_MS = MINUTE_MS;
const TOKEN_BYTE_COUNT = 32;

const hashToken = (token) => hash('sha256', token);

/** A change of any of these columns of `people` ends the person's sessions. */
export const CREDENTIAL_COLUMN_NAMES = ['nationalIdHash', 'birthDate', 'username', 'passwordHash'];

/**
 * Deletes the sessions of several people, and blocks their sign-ins until `transaction` ends.
 *
 * @param {import('drizzle-orm').SQL} userRefQuery Selects the `user_ref` of each person.
 */
export async function revokeSessions(transaction, userRefQuery) {
  // A statement of its own, so that the deletion sees the sessions of the sign-ins that it waited for.
  await transaction.execute(sql`
    select count(*) from (select from people where user_ref in (${userRefQuery}) for no key update) locked`);
  await transaction.execute(sql`delete from sessions where user_ref in (${userRefQuery})`);
}

/**
 * The row lock makes an import of the person wait, and then see the session. If the import came first, the insert fails
 * at once: sign-ins that waited for a long import would use up the pool.
 */
function prepareSessionInsert(database) {
  const conditions = CREDENTIAL_COLUMN_NAMES.map(
    (name) => sql`${people[name]} is not distinct from ${sql.placeholder(name)}`,
  );
  const newSession = database
    .select({
      tokenHash: sql`${sql.placeholder('tokenHash')}`,
      userRef: people.userRef,
      mode: sql`${sql.placeholder('mode')}`,
      isForeignOrEntity: people.isForeignOrEntity,
      expiresAt: sql`${sql.placeholder('expiresAt')}`,
    })
    .from(people)
    .where(and(eq(people.userRef, sql.placeholder('userRef')), ...conditions))
    .for('share', { noWait: true });
  return database.insert(sessions).select(newSession).prepare('insert_session');
}

/** The requests of one event loop iteration share one query. Nothing is cached: each lookup reads the table. */
function createSessionLoader(database) {
  const selectSessions = database
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('select_sessions');

  async function loadSessions(tokenHashes) {
    const rows = await selectSessions.execute({ tokenHashes });
    const sessionsByHash = new Map(rows.map((session) => [session.tokenHash, session]));
    return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
  }

  return new DataLoader(loadSessions, { cache: false, batchScheduleFn: setImmediate });
}

export function createSessionService({ database, clock }) {
  const insertSession = prepareSessionInsert(database);
  const hasTokenHash = eq(sessions.tokenHash, sql.placeholder('tokenHash'));
  const sessionLoader = createSessionLoader(database);
  const updateExpiry = database
    .update(sessions)
    .set({ expiresAt: sql.placeholder('expiresAt') })
    .where(hasTokenHash)
    .prepare('update_session_expiry');

  return {
    /** Returns null if the stored credentials are no longer those of `person`, a row of `people`. */
    async createSession(person, mode) {
      const { userRef, isForeignOrEntity } = person;
      const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
      const session = { mode, userRef, isForeignOrEntity, expiresAt: addMinutes(clock.now(), IDLE_TIMEOUT_MINUTES) };
      const { rowCount } = await insertSession.execute({ ...person, ...session, tokenHash: hashToken(token) });
      return rowCount > 0 ? { ...session, token } : null;
    },

    /** @returns {Promise<Session | null>} null if `token` is unknown or expired. */
    async findSession(token, { shouldExtend = false } = {}) {
      const now = clock.now();
      const session = await sessionLoader.load(hashToken(token));
      if (!session || session.expiresAt <= now) {
        return null;
      }

      const expiresAt = addMinutes(now, IDLE_TIMEOUT_MINUTES);
      if (!shouldExtend || expiresAt - session.expiresAt <= MIN_EXTENSION_MS) {
        return session;
      }
      await updateExpiry.execute({ tokenHash: session.tokenHash, expiresAt });
      return { ...session, expiresAt };
    },

    async deleteSession({ tokenHash }) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },

    async deleteExpiredSessions() {
      await database.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
    },
  };
}
