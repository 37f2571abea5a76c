import { lazy, mixed, object, string } from 'yup';
import { findRegion } from './regions';

export const BLANK_ADDRESS = { postcode: '', city: '', district: '', street: '' };

const MAX_STREET_LENGTH = 100;
const MAX_POSTCODE_LENGTH = 6;
const HOUSE_NUMBER_PATTERN = /[0-9０-９號]/;

export const isBlankAddress = (address) => Object.values(address).every((text) => text.trim() === '');

/** "１０６-４０９" becomes "106409". */
export const maskPostcode = (text) => text.normalize('NFKC').replace(/\D/g, '').slice(0, MAX_POSTCODE_LENGTH);

/** Without a district only the district is reported, since choosing one fills in the postcode. */
function matchesDistrict(postcode, { parent: address }) {
  const region = findRegion(address);
  return !region || postcode.startsWith(region.postcode);
}

// Each message is a translation key.
const addressSchema = object({
  city: string(),
  district: string().required('addresses.errors.districtRequired'),
  postcode: string().test('matchesDistrict', 'addresses.errors.postcodeMismatch', matchesDistrict),
  street: string()
    .trim()
    .required('addresses.errors.streetRequired')
    .max(MAX_STREET_LENGTH, 'addresses.errors.streetTooLong')
    .matches(HOUSE_NUMBER_PATTERN, { message: 'addresses.errors.houseNumberRequired', excludeEmptyString: true }),
});

export const addressFormSchema = object({
  residenceAddress: addressSchema,
  workAddress: lazy((address) => (!address || isBlankAddress(address) ? mixed().strip() : addressSchema)),
});
