import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { people } from '../db/schema/index.js';
import { computeHmac } from '../utils/crypto.js';
import { maskName, normalizeNationalId, normalizeUsername } from '../utils/identity.js';
import { comparePassword } from '../utils/passwords.js';
import { createMismatchError, createSignInLimits } from './signInLimits.js';

export function createSignInService({ database, clock, config, rateLimitService, sessionService }) {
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

  function verifyCredentials(credentials, clientAddress) {
    const authenticate = credentials.mode === 'member' ? authenticateMember : authenticateGuest;
    return limits.limitAddressFailures(clientAddress, () => authenticate(credentials));
  }

  return {
    async signIn(credentials, clientAddress) {
      const person = await verifyCredentials(credentials, clientAddress);
      const session = await sessionService.createSession(person, credentials.mode);
      if (!session) {
        throw createMismatchError();
      }
      const name = session.mode === 'member' ? person.name : maskName(person.name);
      return { ...session, name, maskedNationalId: person.maskedNationalId };
    },
  };
}
