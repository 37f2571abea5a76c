import { inArray } from 'drizzle-orm';
import { eslips } from '../../db/schema/index.js';

const { id, ownerRef, kind, plate, email, status, requestedAt, updatedAt } = eslips;
const COLUMNS = { id, ownerRef, kind, plate, email, status, requestedAt, updatedAt };

/** @type {import('./index.js').ExportType} */
export const eslipExportType = {
  name: 'eslips',
  fieldNames: Object.keys(COLUMNS),
  changeSource: { table: eslips, key: id, updatedAt },
  selectRows: (database, keys) => database.select(COLUMNS).from(eslips).where(inArray(id, keys)),
};
