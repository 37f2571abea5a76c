import { hash, randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { eq, lte, sql } from 'drizzle-orm';
import { sessions } from '../db/schema/index.js';
import { MINUTE_MS } from '../utils/time.js';

/** @typedef {typeof sessions.$inferSelect} Session */

const IDLE_TIMEOUT_MINUTES = 30;
// Limits the writes to one a minute for each session.
const MIN_EXTENSION_MS = MINUTE_MS;
const TOKEN_BYTE_COUNT = 32;

const hashToken = (token) => hash('sha256', token);

export function createSessionService({ database, clock }) {
  const hasTokenHash = eq(sessions.tokenHash, sql.placeholder('tokenHash'));
  const selectSession = database.select().from(sessions).where(hasTokenHash).prepare('select_session');
  const updateExpiry = database
    .update(sessions)
    .set({ expiresAt: sql.placeholder('expiresAt') })
    .where(hasTokenHash)
    .prepare('update_session_expiry');

  return {
    async createSession({ userRef, isForeignOrEntity }, mode) {
      const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
      const session = { mode, userRef, isForeignOrEntity, expiresAt: addMinutes(clock.now(), IDLE_TIMEOUT_MINUTES) };
      await database.insert(sessions).values({ ...session, tokenHash: hashToken(token) });
      return { ...session, token };
    },

    /** @returns {Promise<Session | null>} null if `token` is unknown or expired. */
    async findSession(token, { shouldExtend = false } = {}) {
      const now = clock.now();
      const [session] = await selectSession.execute({ tokenHash: hashToken(token) });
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
