import { inArray, sql } from 'drizzle-orm';
import { addresses } from '../../db/schema/index.js';

const { userRef, residenceAddress, workAddress, updatedAt } = addresses;
const COLUMNS = {
  userRef,
  residencePostcode: sql`${residenceAddress} ->> 'postcode'`,
  residenceCity: sql`${residenceAddress} ->> 'city'`,
  residenceDistrict: sql`${residenceAddress} ->> 'district'`,
  residenceStreet: sql`${residenceAddress} ->> 'street'`,
  workPostcode: sql`${workAddress} ->> 'postcode'`,
  workCity: sql`${workAddress} ->> 'city'`,
  workDistrict: sql`${workAddress} ->> 'district'`,
  workStreet: sql`${workAddress} ->> 'street'`,
  updatedAt,
};

/** @type {import('./index.js').ExportType} */
export const addressExportType = {
  name: 'addresses',
  fieldNames: Object.keys(COLUMNS),
  changeSource: { table: addresses, key: userRef, updatedAt },
  selectRows: (database, keys) => database.select(COLUMNS).from(addresses).where(inArray(userRef, keys)),
};
