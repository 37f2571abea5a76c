import bcrypt from 'bcrypt';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

const BCRYPT_COST = 10;

/** @type {import('./index.js').Seed} */
export const personSeed = {
  recordType: 'people',
  isIncremental: true,
  async createItems() {
    const passwordHash = await bcrypt.hash(TEST_PASSWORD, BCRYPT_COST);
    return Object.entries(TEST_LOGINS).map(([userRef, { name, nationalId, birthDate, username }]) => ({
      userRef,
      name,
      nationalId,
      birthDate,
      username,
      passwordHash: username && passwordHash,
    }));
  },
};
