import { addressExportType } from './addresses.js';
import { appointmentExportType } from './appointments.js';
import { eslipExportType } from './eslips.js';
import { paymentExportType } from './payments.js';
import { ticketRequestExportType } from './ticketRequests.js';

/**
 * An export finds the keys that have changed, a page at a time, and then reads the current rows of those keys.
 *
 * @typedef {object} ChangeSource
 * @property {import('drizzle-orm').SQLWrapper} from The FROM clause.
 * @property {import('drizzle-orm').SQLWrapper} key
 * @property {import('drizzle-orm').Column} [joinedKey] The other side of a join on `key`. PostgreSQL does not carry the
 *   page's lower bound across a join, and would scan that side from its start for every page.
 * @property {import('drizzle-orm').Column} updatedAt Every writer must set it with PostgreSQL's `now()`.
 * @property {import('drizzle-orm').SQL} [condition]
 *
 * @typedef {object} ExportType
 * @property {string} name As in the export command and the API's path.
 * @property {string[]} fieldNames The properties of a row, in the order of the CSV columns.
 * @property {ChangeSource[]} changeSources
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
