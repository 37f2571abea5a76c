// The app imports this directory too, so it imports no package and uses nothing that Hermes lacks.
import { CITY_ROWS } from './districts.js';

/**
 * @typedef {object} Region A district and its centre.
 * @property {string} postcode Three digits.
 * @property {string} city
 * @property {string} cityEn
 * @property {string} district
 * @property {string} districtEn
 * @property {number} lat
 * @property {number} lng
 */

/** @type {{ city: string, cityEn: string, regions: Region[] }[]} */
export const CITIES = CITY_ROWS.map(({ city, cityEn, districts }) => ({
  city,
  cityEn,
  regions: districts.map(([postcode, district, districtEn, lat, lng]) => ({
    postcode,
    city,
    cityEn,
    district,
    districtEn,
    lat,
    lng,
  })),
}));

export const REGIONS = CITIES.flatMap(({ regions }) => regions);

export const findCity = (cityName) => CITIES.find(({ city }) => city === cityName);

/**
 * @param {{ city: string, district: string } | null} [names] In Chinese, as in an address.
 * @returns {Region | undefined}
 */
export function findRegion(names) {
  return findCity(names?.city)?.regions.find(({ district }) => district === names.district);
}

/** A street near a boundary can have the postcode of another district, so any district's is valid. */
export const isKnownPostcode = (postcode) => REGIONS.some((region) => postcode.startsWith(region.postcode));

/** The post office writes 臺, where most people type 台. */
export const normalizeRegionName = (name) => name.replaceAll('台', '臺');
