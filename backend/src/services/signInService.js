import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isConstraintViolation } from '../db/errors.js';
import { people } from '../db/schema/index.js';
import { createApiError } from '../utils/apiError.js';
import { computeHmac } from '../utils/crypto.js';
import { maskName, normalizeNationalId, normalizeUsername } from '../utils/identity.js';
import { comparePassword } from '../utils/passwords.js';
import { createMismatchError, createSignInLimits } from './signInLimits.js';

const createRevokedError = () => createApiError(401, 'device_revoked', 'signInToken is unknown, revoked or expired');

export function createSignInService({ database, clock, config, rateLimitService, sessionService, deviceService }) {
  const limits = createSignInLimits({ clock, rateLimitService });
  const selectPeople = (condition) => database.select().from(people).where(condition);
  const isMember = and(isNotNull(people.username), isNotNull(people.passwordHash));
  const hasNationalIdHash = eq(people.nationalIdHash, sql.placeholder('nationalIdHash'));
  const hasUsername = eq(people.username, sql.placeholder('username'));

  const selectGuest = selectPeople(hasNationalIdHash).prepare('select_guest');
  const selectMember = selectPeople(and(isMember, hasUsername)).prepare('select_member');
  const selectAnyMember = selectPeople(isMember).orderBy(people.username).limit(1).prepare('select_any_member');

  async function authenticateGuest({ nationalId: typedNationalId, birthDate }) {
    const nationalId = normalizeNationalId(typedNationalId);
    const [person] = await selectGuest.execute({ nationalIdHash: computeHmac(config.nationalIdHmacKey, nationalId) });
    await limits.verifyAccountSecret(`guest:${nationalId}`, person, () => person?.birthDate === birthDate);
    return person;
  }

  async function isPasswordCorrect(member, password) {
    if (member) {
      return comparePassword(password, member.passwordHash);
    }

    // An unknown username must take as long as a wrong password. The authority chooses the bcrypt cost, so the
    // comparison runs on a stored hash and its result is discarded.
    const [otherMember] = await selectAnyMember.execute();
    await comparePassword(password, otherMember?.passwordHash ?? '');
    return false;
  }

  async function authenticateMember({ username: typedUsername, password }) {
    const username = normalizeUsername(typedUsername);
    const [member] = await selectMember.execute({ username });
    await limits.verifyAccountSecret(`member:${username}`, member, () => isPasswordCorrect(member, password));
    return member;
  }

  /** Returns null if an import has changed the person's credentials since they were read. */
  async function createSession(person, mode, deviceId) {
    const session = await sessionService.createSession(person, mode, deviceId);
    const name = mode === 'member' ? person.name : maskName(person.name);
    return session && { ...session, name, maskedNationalId: person.maskedNationalId };
  }

  async function signInWithCredentials(credentials, clientAddress) {
    const authenticate = credentials.mode === 'member' ? authenticateMember : authenticateGuest;
    const person = await limits.limitAddressFailures(clientAddress, () => authenticate(credentials));
    const session = await createSession(person, credentials.mode);
    if (!session) {
      throw createMismatchError();
    }
    return session;
  }

  /** A token cannot be guessed, so no limit applies, and other people's failed attempts lock nobody out. */
  async function signInWithDevice({ signInToken }) {
    try {
      const device = await deviceService.authenticateDevice(signInToken);
      const session = device && (await createSession(device.person, device.mode, device.deviceId));
      if (session) {
        return session;
      }
    } catch (error) {
      // The device was deleted between the two statements.
      if (!isConstraintViolation(error, 'sessions_device_id_devices_id_fk')) {
        throw error;
      }
    }
    throw createRevokedError();
  }

  return {
    signIn(credentials, clientAddress) {
      return credentials.mode === 'device'
        ? signInWithDevice(credentials)
        : signInWithCredentials(credentials, clientAddress);
    },
  };
}
