import { randomInt, randomUUID } from 'node:crypto';
import { create as createAxios } from 'axios';
import { isIdCardNumber } from 'taiwan-id-validator';
import { getTaipeiDate } from '../../utils/dates';

const DAY_MS = 24 * 60 * 60 * 1000;
const PASSWORD = 'test-password';
const PASSWORD_HASH = '$2b$04$L1R5erv8ihBFO3.7zUamYOJ0VKAN4Ma9R2m79Fqi6dJmkBJTUzwM6';

/** Calls the test server directly, as the authority. */
export const authorityClient = createAxios({
  baseURL: process.env.TEST_API_URL,
  headers: { Authorization: `Bearer ${process.env.TEST_AUTHORITY_API_KEY}` },
});

export async function putRecords(recordType, items) {
  const response = await authorityClient.put(`/authority/${recordType}`, { items }, { validateStatus: null });
  if (response.status !== 200) {
    throw new Error(`PUT /authority/${recordType} returned ${response.status}: ${response.data.message}`);
  }
}

/** The date in Taipei `dayOffset` days from today. */
export const getRelativeDate = (dayOffset) => getTaipeiDate(Date.now() + dayOffset * DAY_MS);

/** Test files share one database, so every record needs a key of its own. The leading digit is for plates. */
export const generateKey = () => randomInt(1, 10) + randomUUID().slice(0, 8).toUpperCase();

function generateIdNumber(prefix) {
  const stem = `${prefix}${randomInt(1_000_000, 10_000_000)}`;
  return [...'0123456789'].map((checkDigit) => stem + checkDigit).find((candidate) => isIdCardNumber(candidate));
}

/**
 * Inserts a national who can sign in both as a guest and as a member. The birthday is half a year away, so that no
 * greeting interrupts a test, and the birth year is a leap year, so that every day exists in it.
 */
export async function insertPerson(fields = {}) {
  const userRef = generateKey();
  const person = {
    userRef,
    nationalId: generateIdNumber('B2'),
    name: '陳怡君',
    birthDate: `1992-${getRelativeDate(180).slice(5)}`,
    username: userRef,
    ...fields,
  };
  await putRecords('people', [{ ...person, passwordHash: PASSWORD_HASH }]);
  return { ...person, password: PASSWORD };
}

export function insertForeignResident() {
  return insertPerson({ nationalId: generateIdNumber('B8'), name: 'Daniel Miller' });
}

function buildTicket(owner, fields) {
  const issueDate = fields.dueDate < getRelativeDate(-10) ? fields.dueDate : getRelativeDate(-10);
  return {
    ticketNo: generateKey(),
    ownerRef: owner.userRef,
    plate: 'BKR-2368',
    issuedAt: `${issueDate}T09:30:00+08:00`,
    place: '臺北市大安區復興南路一段',
    placeEn: 'Section 1, Fuxing South Road, Taipei',
    offence: '違規停車',
    offenceEn: 'Illegal parking',
    amount: 900,
    dueDate: getRelativeDate(20),
    ...fields,
  };
}

export async function insertTickets(owner, fieldSets) {
  const tickets = fieldSets.map((fields) => buildTicket(owner, fields));
  await putRecords('tickets', tickets);
  return tickets;
}

/** Pass a stored ticket in `fields` to update it. */
export async function insertTicket(owner, fields = {}) {
  const [ticket] = await insertTickets(owner, [fields]);
  return ticket;
}

export async function insertFuelFee(owner, fields = {}) {
  const fuelFee = {
    id: generateKey(),
    ownerRef: owner.userRef,
    kind: 'car',
    plate: 'BKR-2368',
    year: 2026,
    amount: 6180,
    dueDate: getRelativeDate(20),
    ...fields,
  };
  await putRecords('fuel-fees', [fuelFee]);
  return fuelFee;
}
