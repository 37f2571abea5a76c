import bcrypt from 'bcrypt';
import { isIdCardNumber } from 'taiwan-id-validator';
import { generateKey, storeRecord } from './records.js';

export const PASSWORD = 'correct-password';
export const RESIDENT_ID = 'A800000014';
export const COMPANY_ID = '12345675';

const MIN_BCRYPT_COST = 4;

export const hashPassword = (password) => bcrypt.hashSync(password, MIN_BCRYPT_COST);

function generateNationalId() {
  const prefix = generateKey('B1');
  return Array.from({ length: 10 }, (_, checkDigit) => prefix + checkDigit).find((id) => isIdCardNumber(id));
}

/** Returns a person who can sign in both as a guest and as a member. */
export function buildPerson(overrides) {
  return {
    userRef: generateKey('person'),
    nationalId: generateNationalId(),
    name: '王小明',
    birthDate: '1989-07-02',
    username: generateKey('user'),
    passwordHash: hashPassword(PASSWORD),
    ...overrides,
  };
}

export const insertPerson = (overrides) => storeRecord('people', buildPerson(overrides));

export const updatePerson = (person, changes) => storeRecord('people', { ...person, ...changes });
