import { sql } from 'drizzle-orm';
import { isBan } from 'taiwan-id-validator';
import { people } from '../../db/schema/index.js';
import { CREDENTIAL_COLUMN_NAMES, revokeSessions } from '../../services/sessionService.js';
import { computeHmac } from '../../utils/crypto.js';
import { maskIdNumber, normalizeUsername } from '../../utils/identity.js';
import { areColumnsDistinct } from '../columnSql.js';
import { parseBirthDate } from '../dateFields.js';
import { FieldError } from '../errors.js';
import { createTextParser, defineOptional, defineRequired, parseKey, parseNationalId } from '../fields.js';
import { NATIONAL_ID_ALIASES, PERSON_REF_ALIASES } from './sharedFields.js';

const BCRYPT_HASH_PATTERN = /^\$2[aby]\$(0[4-9]|1[0-6])\$[./A-Za-z\d]{53}$/;
const NATIONAL_PREFIX_PATTERN = /^[A-Z][12]/;

const parseName = createTextParser(100);

function parseUsername(text) {
  return parseName(normalizeUsername(text));
}

function parsePasswordHash(text) {
  if (!BCRYPT_HASH_PATTERN.test(text)) {
    throw new FieldError('expected a bcrypt hash with a cost from 4 to 16');
  }
  // PHP writes the prefix $2y$ for the algorithm that the bcrypt package reads as $2b$.
  return text.replace(/^\$2y/, () => '$2b');
}

function convertToRow({ nationalId, ...person }, { config }) {
  const isCompany = isBan(nationalId);
  if (!isCompany && !person.birthDate) {
    throw new FieldError('a value is required, except for a company', 'birthDate');
  }
  return {
    ...person,
    // Without a birth date, a company can sign in only as a member.
    birthDate: isCompany ? null : person.birthDate,
    nationalIdHash: computeHmac(config.nationalIdHmacKey, nationalId),
    maskedNationalId: maskIdNumber(nationalId),
    isForeignOrEntity: !NATIONAL_PREFIX_PATTERN.test(nationalId),
  };
}

async function revokeSessionsOfChangedCredentials(transaction) {
  const userRefQuery = sql`
    select user_ref from people stored join incoming using (user_ref)
    where ${areColumnsDistinct(CREDENTIAL_COLUMN_NAMES, 'stored', 'incoming')}`;
  await revokeSessions(transaction, userRefQuery);
}

/** @type {import('./index.js').RecordType} */
export const personRecordType = {
  name: 'people',
  table: people,
  key: ['userRef'],
  fields: {
    userRef: defineRequired(parseKey, PERSON_REF_ALIASES),
    nationalId: defineRequired(parseNationalId, NATIONAL_ID_ALIASES, { isSensitive: true }),
    name: defineRequired(parseName, ['姓名', '名稱', '車主姓名'], { isSensitive: true }),
    birthDate: defineOptional(parseBirthDate, ['出生日期', '生日', 'birthday', 'dateOfBirth'], { isSensitive: true }),
    username: defineOptional(parseUsername, ['帳號', '會員帳號'], { isSensitive: true }),
    passwordHash: defineOptional(parsePasswordHash, ['密碼雜湊'], { isSensitive: true }),
  },
  transform: convertToRow,
  derivedColumns: { nationalIdHash: 'nationalId', maskedNationalId: 'nationalId', isForeignOrEntity: 'nationalId' },
  beforeWrite: revokeSessionsOfChangedCredentials,
};
