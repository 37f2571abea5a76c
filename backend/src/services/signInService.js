import bcrypt from 'bcrypt';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { people } from '../db/schema/index.js';
import { createApiError } from '../utils/apiError.js';
import { computeHmac } from '../utils/crypto.js';
import { maskName, normalizeNationalId, normalizeUsername } from '../utils/identity.js';
import { getSecondsUntil, MINUTE_MS } from '../utils/time.js';

const MAX_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

const createMismatchError = () => createApiError(401, 'credentials_mismatch', 'The credentials do not match a person');

export function createSignInService({ database, clock, config, rateLimitService, sessionService }) {
  const selectPeople = (condition) => database.select().from(people).where(condition);
  const isMember = and(isNotNull(people.username), isNotNull(people.passwordHash));
  const hasNationalIdHash = eq(people.nationalIdHash, sql.placeholder('nationalIdHash'));
  const hasUsername = eq(people.username, sql.placeholder('username'));

  const selectGuest = selectPeople(hasNationalIdHash).prepare('select_guest');
  const selectMember = selectPeople(and(isMember, hasUsername)).prepare('select_member');
  const selectAnyMember = selectPeople(isMember).orderBy(people.username).limit(1).prepare('select_any_member');

  async function authenticateGuest(nationalId, birthDate) {
    const [person] = await selectGuest.execute({ nationalIdHash: computeHmac(config.nationalIdHmacKey, nationalId) });
    return person?.birthDate === birthDate ? person : null;
  }

  async function authenticateMember(username, password) {
    const [member] = await selectMember.execute({ username });
    if (member) {
      return (await bcrypt.compare(password, member.passwordHash)) ? member : null;
    }

    // An unknown username must take as long as a wrong password. The authority chooses the bcrypt cost, so the
    // comparison runs on a stored hash and its result is discarded.
    const [otherMember] = await selectAnyMember.execute();
    await bcrypt.compare(password, otherMember?.passwordHash ?? '');
    return null;
  }

  function createLockedError(resetAt) {
    return createApiError(423, 'locked', `Sign-in is locked after ${MAX_ATTEMPT_COUNT} failed attempts`, {
      retryAfterSeconds: getSecondsUntil(resetAt, clock.now()),
    });
  }

  /** Counts the attempt before it calls `authenticate`, so that concurrent attempts cannot exceed the limit. */
  async function authenticateWithLock(lockKey, authenticate) {
    const { hitCount, resetAt } = await rateLimitService.incrementCounter(lockKey, LOCK_DURATION_MS);
    if (hitCount > MAX_ATTEMPT_COUNT) {
      throw createLockedError(resetAt);
    }

    const person = await authenticate();
    if (person) {
      await rateLimitService.deleteCounter(lockKey);
      return person;
    }
    if (hitCount === MAX_ATTEMPT_COUNT) {
      throw createLockedError(await rateLimitService.restartWindow(lockKey, LOCK_DURATION_MS));
    }
    throw createMismatchError();
  }

  function verifyCredentials(credentials) {
    if (credentials.mode === 'member') {
      const username = normalizeUsername(credentials.username);
      return authenticateWithLock(`member:${username}`, () => authenticateMember(username, credentials.password));
    }
    const nationalId = normalizeNationalId(credentials.nationalId);
    return authenticateWithLock(`guest:${nationalId}`, () => authenticateGuest(nationalId, credentials.birthDate));
  }

  return {
    async signIn(credentials) {
      const person = await verifyCredentials(credentials);
      const session = await sessionService.createSession(person, credentials.mode);
      if (!session) {
        throw createMismatchError();
      }
      const name = session.mode === 'member' ? person.name : maskName(person.name);
      return { ...session, name, maskedNationalId: person.maskedNationalId };
    },
  };
}
