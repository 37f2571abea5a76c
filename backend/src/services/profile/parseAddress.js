import { findRegion, isKnownPostcode, normalizeRegionName } from '../../../shared/regions.js';
import { applyLeadingRegion, findStreetError } from '../../../shared/streets.js';
import { createInvalidRequestError } from '../../utils/apiError.js';

const STREET_ERROR_REASONS = {
  otherRegion: 'names another city or district',
  houseNumberRequired: 'has no house number',
  streetRequired: 'names no road or village',
};

/** Returns the address in the post office's spelling, or throws a 400 that names the invalid field of `parameterName`. */
export function parseAddress(input, parameterName) {
  const [city, district] = [input.city, input.district].map((name) => normalizeRegionName(name.trim()));
  const address = { ...input, city, district };
  if (!findRegion(address)) {
    throw createInvalidRequestError(`${parameterName}.district "${district}" is not a district of city "${city}"`);
  }
  if (!isKnownPostcode(address.postcode)) {
    throw createInvalidRequestError(
      `${parameterName}.postcode is ${address.postcode}; no district has its first 3 digits`,
    );
  }
  const streetError = findStreetError(address);
  if (streetError) {
    throw createInvalidRequestError(`${parameterName}.street ${STREET_ERROR_REASONS[streetError]}`);
  }
  return { ...address, street: applyLeadingRegion(address).street };
}
