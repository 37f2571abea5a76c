import { CITIES, findCity, findRegion, normalizeRegionName, REGIONS } from './regions.js';

/** @typedef {{ postcode: string, city: string, district: string, street: string }} Address */

// The counties that became cities in 2010 and 2014 are still on older documents.
const CITY_ALIASES = [
  ...CITIES.map(({ city }) => [city, city]),
  ['北市', '臺北市'],
  ['臺北縣', '新北市'],
  ['桃園縣', '桃園市'],
  ['臺中縣', '臺中市'],
  ['臺南縣', '臺南市'],
  ['高雄縣', '高雄市'],
];

// What can stand before a city or a district: a postcode, the country and punctuation.
const PREFIX_PATTERN =
  /^(?:臺灣省?|中華民國|[\s,，、()（）])*([\d０-９]{3}(?:[-－ ]?[\d０-９]{2,3})?)?(?:臺灣省?|[\s,，、)）])*/;

// These are matched against half-width text.
const HOUSE_NUMBER_PATTERNS = [
  // 12號, 十二之一號
  /[\d一二三四五六七八九十百千〇○零] ?[號号]/,
  // 忠孝東路四段12, 中山路12-1 5樓
  /[路街道段巷弄] ?\d+([-之]\d+)?($|[ ,]+\d)/,
  // No. 12, #12, 12 Zhongshan Rd.
  /\bno\.? ?\d|# ?\d|(^|, ?)\d+(-\d+)?,? [a-z]{2}/i,
];
const NUMBER_WORD_PATTERN = /\bno\b|[一二三四五六七八九十百]*[號号樓之室]/gi;
const NAME_PATTERN = /[a-z]{2}|[\u3400-\u9fff]{2}/i;
const ENGLISH_REGION_PATTERN = /(new )?[a-z]+ (city|county|dist|township)/g;

const normalizeEnglishName = (name) => name.toLowerCase().replace(/['’.]/g, '');

// 新竹市場 is a market, not an address in 新竹市.
const startsWithName = (text, name) => text.startsWith(name) && text[name.length] !== '場';

/** A district keeps its stem when its rank changes, as 板橋市 did on becoming 板橋區. */
function listDistrictAliases(cityName) {
  const formerNames = (findCity(cityName)?.regions ?? [])
    .filter(({ district }) => district.length > 2)
    .flatMap(({ district }) => [...'鄉鎮市區'].map((rank) => [district.slice(0, -1) + rank, district]));
  return [...formerNames, ...REGIONS.map(({ district }) => [district, district])];
}

/** If `text` starts with one of `aliases`, returns the name that it stands for, any postcode before it, and the rest. */
function splitLeadingName(text, aliases) {
  const normalizedText = normalizeRegionName(text);
  const [prefix, postcode] = PREFIX_PATTERN.exec(normalizedText);
  const [alias, name] =
    aliases.find(([candidate]) => startsWithName(normalizedText.slice(prefix.length), candidate)) ?? [];
  return name ? { name, postcode, rest: text.slice(prefix.length + alias.length) } : { rest: text };
}

/** Splits off the postcode, city and district with which a pasted `street` starts. Each can be undefined. */
function splitStreet(street) {
  const city = splitLeadingName(street.replace(/\s+/g, ' '), CITY_ALIASES);
  const district = splitLeadingName(city.rest, listDistrictAliases(city.name));
  return {
    postcode: (city.postcode ?? district.postcode)?.normalize('NFKC').replace(/\D/g, ''),
    city: city.name,
    district: district.name,
    street: district.rest.replace(/^[ ,，、]+/, '').trim(),
  };
}

/** Returns the one region that the `leading` names can mean, completed from `address`. */
function resolveRegion(leading, address) {
  if (leading.city) {
    const chosenDistrict = leading.city === address.city ? address.district : undefined;
    return findRegion({ city: leading.city, district: leading.district ?? chosenDistrict });
  }
  const namesakes = REGIONS.filter(({ district }) => district === (leading.district ?? address.district));
  return namesakes.length === 1 ? namesakes[0] : namesakes.find(({ city }) => city === address.city);
}

/**
 * Moves the postcode, city and district with which `address.street` starts into their own fields. Returns `address`
 * itself if they do not identify one district.
 *
 * @param {Address} address
 * @returns {Address}
 */
export function applyLeadingRegion(address) {
  const leading = splitStreet(address.street);
  const region = resolveRegion(leading, address);
  if (!region) {
    return address;
  }
  const postcode = leading.postcode ?? (region === findRegion(address) ? address.postcode : region.postcode);
  return { postcode, city: region.city, district: region.district, street: leading.street };
}

/** Later in a street, only a city with its district counts: a city alone can be part of a building's name. */
function mentionsOtherRegion(street, ownRegion) {
  // 高雄市苓雅區 is also written 高雄苓雅區.
  const listChineseNames = ({ city, district }) => [city + district, city.slice(0, -1) + district];
  const listEnglishNames = ({ cityEn, districtEn }) => [cityEn, districtEn].map(normalizeEnglishName);
  const chineseText = normalizeRegionName(street).replaceAll(' ', '');
  const otherEnglishNames = (normalizeEnglishName(street).match(ENGLISH_REGION_PATTERN) ?? []).filter(
    (name) => !listEnglishNames(ownRegion).includes(name),
  );
  return REGIONS.some(
    (region) =>
      (region !== ownRegion && listChineseNames(region).some((name) => chineseText.includes(name))) ||
      otherEnglishNames.some((name) => listEnglishNames(region).includes(name)),
  );
}

/**
 * @param {Address} address
 * @returns {'otherRegion' | 'houseNumberRequired' | 'streetRequired' | undefined}
 */
export function findStreetError(address) {
  const { city = address.city, district = address.district, street } = splitStreet(address.street);
  const text = street.normalize('NFKC');
  const region = findRegion(address);
  if (region && (findRegion({ city, district }) !== region || mentionsOtherRegion(text, region))) {
    return 'otherRegion';
  }
  if (text !== '' && !HOUSE_NUMBER_PATTERNS.some((pattern) => pattern.test(text))) {
    return 'houseNumberRequired';
  }
  return NAME_PATTERN.test(text.replace(NUMBER_WORD_PATTERN, '')) ? undefined : 'streetRequired';
}
