import { announcementRecordType } from './announcements.js';
import { attendanceRecordType } from './attendance.js';
import { coachRecordType } from './coaches.js';
import { counterRecordType } from './counters.js';
import { fuelFeeRecordType } from './fuelFees.js';
import { learnerPermitRecordType, licenceRecordType, pointEntryRecordType } from './licences.js';
import { messageRecordType } from './messages.js';
import { officeRecordType } from './offices.js';
import { personRecordType } from './people.js';
import { refundRecordType } from './refunds.js';
import { requestDecisionRecordType } from './requestDecisions.js';
import { slotRecordType } from './slots.js';
import { ticketRecordType } from './tickets.js';
import { mileageReadingRecordType, vehicleRecordType } from './vehicles.js';

/**
 * In SQL, `incoming` is the staging table (see staging.js) and `stored` is the row of `table` with the same key.
 * `context` is `{ clock, config, options }`. The table's foreign keys and unique constraints are checked automatically.
 *
 * @typedef {object} RecordType
 * @property {string} name As in the import command and the feed's path.
 * @property {import('drizzle-orm/pg-core').PgTable} table
 * @property {string[]} key The columns that identify a row.
 * @property {Record<string, import('../fields.js').Field>} fields Each is written to the column of its name, if any.
 * @property {[string, string]} [dateOrder] Two date fields, of which the second must not be the earlier.
 * @property {(record: object, context: object) => object} [transform] Validates across fields and derives columns.
 * @property {Record<string, string>} [derivedColumns] Maps each column that `transform` adds to its source field.
 * @property {object[]} [checks] Further checks in SQL; see stagingChecks.js.
 * @property {import('drizzle-orm').SQL} [updateCondition] A stored row is updated only if this holds.
 * @property {boolean} [isUpdateOnly] An unknown key is an error.
 * @property {boolean} [shouldLockChangedRows] Locks them before the checks, whose result a request could otherwise change.
 * @property {(transaction: object, context: object) => Promise<void>} [beforeWrite] `table` still has the old values.
 * @property {(transaction: object, context: object) => Promise<void>} [afterWrite] `incoming.is_new` marks the inserted
 *   rows. A `pg_notify` in either hook is delivered at commit.
 */

/** @type {RecordType[]} */
const DEFINITIONS = [
  // In import order: a type follows the types that it refers to.
  officeRecordType,
  counterRecordType,
  announcementRecordType,
  coachRecordType,
  personRecordType,
  ticketRecordType,
  fuelFeeRecordType,
  refundRecordType,
  vehicleRecordType,
  mileageReadingRecordType,
  licenceRecordType,
  pointEntryRecordType,
  learnerPermitRecordType,
  slotRecordType,
  attendanceRecordType,
  requestDecisionRecordType,
  messageRecordType,
];

export const RECORD_TYPES = new Map(DEFINITIONS.map((recordType) => [recordType.name, recordType]));
