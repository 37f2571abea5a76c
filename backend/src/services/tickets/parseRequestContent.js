import { isIdCardNumber } from 'taiwan-id-validator';
import { createInvalidRequestError } from '../../utils/apiError.js';
import { computeHmac } from '../../utils/crypto.js';
import { maskIdNumber, normalizeNationalId } from '../../utils/identity.js';

const TYPES_BY_FIELD = { driver: 'driver_transfer', instalmentCount: 'instalments' };

function assertFieldsMatchType(body) {
  for (const [field, type] of Object.entries(TYPES_BY_FIELD)) {
    if (body.type === type && body[field] === undefined) {
      throw createInvalidRequestError(`${field} is required with type "${type}"`);
    }
    if (body.type !== type && body[field] !== undefined) {
      throw createInvalidRequestError(`${field} is not allowed with type "${body.type}"`);
    }
  }
}

function parseDriver(driver, nationalIdHmacKey) {
  const nationalId = normalizeNationalId(driver.nationalId);
  if (!isIdCardNumber(nationalId)) {
    throw createInvalidRequestError('driver.nationalId is not a valid national ID or resident certificate number');
  }
  return {
    driverName: parseText(driver.name),
    driverNationalIdHash: computeHmac(nationalIdHmacKey, nationalId),
    driverMaskedNationalId: maskIdNumber(nationalId),
  };
}

// PostgreSQL would store another character for a lone surrogate, and a retry would then differ from its original.
const parseText = (text) => text.trim().toWellFormed();

/** Returns the columns of `ticket_requests` that hold what the member sent. */
export function parseRequestContent(body, nationalIdHmacKey) {
  assertFieldsMatchType(body);
  const { ticketNo, type, statement, reason = null, instalmentCount = null, driver } = body;
  return {
    ticketNo,
    type,
    reason,
    instalmentCount,
    statement: parseText(statement),
    ...(driver && parseDriver(driver, nationalIdHmacKey)),
  };
}
