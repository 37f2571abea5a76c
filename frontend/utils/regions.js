// The table's source is credited in docs/offices-and-coaches.md.
import cityRows from './regions.json';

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
export const CITIES = cityRows.map(({ city, cityEn, districts }) => ({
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

export const findCity = (cityName) => CITIES.find(({ city }) => city === cityName);

/**
 * @param {{ city: string, district: string } | null} [names] In Chinese, as in an address.
 * @returns {Region | undefined}
 */
export function findRegion(names) {
  return findCity(names?.city)?.regions.find(({ district }) => district === names.district);
}
