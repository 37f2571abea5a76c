import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { createBatchLoader, isInBatch } from '../db/batchLoader.js';
import { deleteRowsInJob } from '../db/database.js';
import { devices, people, sessions } from '../db/schema/index.js';
import { generateToken, hashToken } from '../utils/crypto.js';
import { MINUTE_MS } from '../utils/time.js';

/** @typedef {typeof sessions.$inferSelect} Session */

const IDLE_TIMEOUT_MINUTES = 30;
// Limits the writes to one a minute for each session.
const MIN_EXTENSION_MS = MINUTE_MS;

/** A change of any of these columns of `people` ends the person's sessions. */
export const CREDENTIAL_COLUMN_NAMES = ['nationalIdHash', 'birthDate', 'username', 'passwordHash'];

/**
 * Ends the sessions of several people when `transaction` commits, including those that they create until then. It locks
 * no session, so they can sign in and use the app meanwhile.
 *
 * @param {import('drizzle-orm').SQL} userRefQuery Selects the `user_ref` of each person.
 */
export async function revokeSessions(transaction, userRefQuery) {
  await transaction.execute(sql`
    update people set credential_version = credential_version + 1 where user_ref in (${userRefQuery})`);
}

function prepareSessionInsert(database) {
  const hasCredentialVersion = eq(people.credentialVersion, sql.placeholder('credentialVersion'));
  const newSession = database
    .select({
      tokenHash: sql`${sql.placeholder('tokenHash')}`,
      userRef: people.userRef,
      mode: sql`${sql.placeholder('mode')}`,
      isForeignOrEntity: people.isForeignOrEntity,
      expiresAt: sql`${sql.placeholder('expiresAt')}`,
      credentialVersion: people.credentialVersion,
      deviceId: sql`${sql.placeholder('deviceId')}`,
    })
    .from(people)
    .where(and(eq(people.userRef, sql.placeholder('userRef')), hasCredentialVersion));
  return database.insert(sessions).select(newSession).prepare('insert_session');
}

function createSessionLoader(database) {
  const selectSessions = database
    .select(getTableColumns(sessions))
    .from(sessions)
    .innerJoin(
      people,
      and(eq(people.userRef, sessions.userRef), eq(people.credentialVersion, sessions.credentialVersion)),
    )
    .where(isInBatch(sessions.tokenHash))
    .prepare('select_sessions');
  return createBatchLoader(selectSessions, 'tokenHash');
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
    async createSession({ userRef, isForeignOrEntity, credentialVersion }, mode, deviceId = null) {
      const token = generateToken();
      const tokenHash = hashToken(token);
      const session = { mode, userRef, isForeignOrEntity, expiresAt: addMinutes(clock.now(), IDLE_TIMEOUT_MINUTES) };
      const { rowCount } = await insertSession.execute({ ...session, credentialVersion, tokenHash, deviceId });
      return rowCount > 0 ? { ...session, token } : null;
    },

    /** @returns {Promise<Session | null>} null if `token` is unknown or expired. */
    async findSession(token, { shouldExtend = false } = {}) {
      const now = clock.now();
      const session = await sessionLoader.loadRow(hashToken(token));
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

    /** Also ends the session's device, whose deletion cascades to its sessions. */
    async deleteSession({ tokenHash, deviceId }) {
      if (deviceId) {
        await database.delete(devices).where(eq(devices.id, deviceId));
      } else {
        await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
      }
    },

    async deleteExpiredSessions() {
      await deleteRowsInJob(database, sessions, lte(sessions.expiresAt, clock.now()));
    },
  };
}
