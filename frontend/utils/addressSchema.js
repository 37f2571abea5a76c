import { lazy, mixed, object, string } from 'yup';
import { findRegion, findStreetError, isKnownPostcode } from './regions';

export const BLANK_ADDRESS = { postcode: '', city: '', district: '', street: '' };

const MAX_STREET_LENGTH = 100;
const MAX_POSTCODE_LENGTH = 6;

export const isBlankAddress = (address) => Object.values(address).every((text) => text.trim() === '');

/** "１０６-４０９" becomes "106409". */
export const maskPostcode = (text) => text.normalize('NFKC').replace(/\D/g, '').slice(0, MAX_POSTCODE_LENGTH);

/** False for a postcode that exists but is another district's, which is right for a few streets and often a typo. */
export const hasUsualPostcode = (address) => address.postcode.startsWith(findRegion(address).postcode);

/** Without a district only the district is reported, since choosing one fills in the postcode. */
function validatePostcode(postcode, { parent: address }) {
  return !findRegion(address) || isKnownPostcode(postcode);
}

function validateStreet(street, { parent: address, createError }) {
  const error = findStreetError({ ...address, street });
  return !error || createError({ message: `addresses.errors.${error}` });
}

// Each message is a translation key.
const addressSchema = object({
  city: string(),
  district: string().required('addresses.errors.districtRequired'),
  postcode: string().test('postcode', 'addresses.errors.postcodeUnknown', validatePostcode),
  street: string().trim().max(MAX_STREET_LENGTH, 'addresses.errors.streetTooLong').test('street', validateStreet),
});

export const addressFormSchema = object({
  residenceAddress: addressSchema,
  workAddress: lazy((address) => (!address || isBlankAddress(address) ? mixed().strip() : addressSchema)),
});
