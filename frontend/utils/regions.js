// The server's own table and rules, so that the app accepts exactly the addresses that the server does.
export { CITIES, findCity, findRegion, isKnownPostcode, normalizeRegionName } from '../../backend/shared/regions';
export { applyLeadingRegion, findStreetError } from '../../backend/shared/streets';

/** @typedef {import('../../backend/shared/regions').Region} Region */
