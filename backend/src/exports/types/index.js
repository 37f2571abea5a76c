import { addressExportType } from './addresses.js';
import { appointmentExportType } from './appointments.js';
import { eslipExportType } from './eslips.js';
import { paymentExportType } from './payments.js';
import { ticketRequestExportType } from './ticketRequests.js';

/**
 * An export finds the keys that have changed, a page at a time, and then reads the current rows of those keys.
 *
 * @typedef {object} ChangeSource One table, because a join would be computed again for every page.
 * @property {import('drizzle-orm/pg-core').PgTable} table
 * @property {import('drizzle-orm').Column} key
 * @property {import('drizzle-orm').Column} updatedAt Every writer must set it with PostgreSQL's `now()`.
 *
 * @typedef {object} ExportType
 * @property {string} name As in the export command and the API's path.
 * @property {string[]} fieldNames The properties of a row, in the order of the CSV columns.
 * @property {ChangeSource} changeSource
 * @property {(database: object, keys: string[]) => Promise<object[]>} selectRows
 */

/** @type {ExportType[]} */
const DEFINITIONS = [
  paymentExportType,
  appointmentExportType,
  addressExportType,
  eslipExportType,
  ticketRequestExportType,
];

export const EXPORT_TYPES = new Map(DEFINITIONS.map((exportType) => [exportType.name, exportType]));
