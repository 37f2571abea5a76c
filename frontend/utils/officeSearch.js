import { computeDistanceKm, sortByDistance } from './geography';
import { CITIES, normalizeRegionName } from './regions';
import { normalizeSearchText } from './searchText';

const SEARCH_FIELDS = ['name', 'nameEn', 'address', 'addressEn', 'city', 'cityEn'];
const NEAREST_OFFICE_COUNT = 5;

const OFFICE_KIND_PATTERN = /監理(所站|所|站|分站)?|附近的?|\b(motor|vehicles?|offices?|(sub)?stations?|dmv|near)\b/g;
const ENGLISH_RANK_PATTERN = /\b(city|county|dist(rict)?|township)\b/g;

const getSearchWords = (text) => normalizeSearchText(text).replace(OFFICE_KIND_PATTERN, ' ').split(/\s+/);
const getAreaKey = (text) => getSearchWords(text).join(' ').replace(ENGLISH_RANK_PATTERN, '').replaceAll(' ', '');

/** 內湖區 is also written as 內湖 and as Neihu. */
const listAreaKeys = (name, englishName) => [name, name.length > 2 ? name.slice(0, -1) : name, getAreaKey(englishName)];

/**
 * Returns the districts that `searchText` names, with or without their city, nearest to `position` first.
 * A name that is also a city's, such as 桃園, means the city.
 */
export function findAreas(searchText, position) {
  const searchKey = getAreaKey(searchText);
  const keyedCities = CITIES.map(({ city, cityEn, regions }) => ({ cityKeys: listAreaKeys(city, cityEn), regions }));
  if (searchKey === '' || keyedCities.some(({ cityKeys }) => cityKeys.includes(searchKey))) {
    return [];
  }

  const areas = keyedCities.flatMap(({ cityKeys, regions }) => {
    const districtKeys = [searchKey, ...cityKeys.map((cityKey) => searchKey.replace(cityKey, ''))];
    return regions.filter(({ district, districtEn }) =>
      listAreaKeys(district, districtEn).some((key) => districtKeys.includes(key)),
    );
  });
  const getDistanceKm = (area) => (position ? computeDistanceKm(position, area) : 0);
  return areas.sort((left, right) => getDistanceKm(left) - getDistanceKm(right));
}

/** Returns the offices that contain every word of `searchText`, in either language, whatever kind of office it names. */
function filterOffices(offices, searchText) {
  const words = getSearchWords(searchText);
  return offices.filter((office) => {
    const officeText = normalizeSearchText(SEARCH_FIELDS.map((field) => office[field]).join(' '));
    return words.every((word) => officeText.includes(word));
  });
}

/**
 * With an `area` from `findAreas`, returns the offices nearest to it, after one that is named for it: 板橋監理站 is
 * not in 板橋區. Otherwise returns the offices that match `searchText`, nearest to `position` first.
 */
export function searchOffices(offices, searchText, { area, position } = {}) {
  if (!area) {
    return sortByDistance(filterOffices(offices, searchText), position);
  }
  const sortedOffices = sortByDistance(offices, area);
  const namedOffices = sortedOffices.filter(
    ({ name, city }) => normalizeRegionName(city) === area.city && getAreaKey(name) === area.district.slice(0, -1),
  );
  return [...new Set([...namedOffices, ...sortedOffices.slice(0, NEAREST_OFFICE_COUNT)])];
}

/** Orders `offices` as the district table orders their cities. An office in an unknown city is last. */
export function sortByRegion(offices) {
  const cityIndexes = new Map(CITIES.map(({ city }, index) => [city, index]));
  const getCityIndex = ({ city }) => cityIndexes.get(normalizeRegionName(city)) ?? CITIES.length;
  return [...offices].sort((left, right) => getCityIndex(left) - getCityIndex(right));
}
