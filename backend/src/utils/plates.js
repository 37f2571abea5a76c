const SEPARATOR_PATTERN = /[\s\p{Dash}_.·‧・•。]+/u;

/** Returns the form in which plates are stored: `abc 1234` and `ＡＢＣ．１２３４` become `ABC-1234`. */
export function normalizePlate(plate) {
  return plate.normalize('NFKC').toUpperCase().split(SEPARATOR_PATTERN).filter(Boolean).join('-');
}

/** Returns the normalized `plate` without its hyphen. */
export function getPlateSearchKey(plate) {
  return normalizePlate(plate).replaceAll('-', '');
}

/**
 * Returns the `records` whose stored plate a typed `plate` can mean. The hyphen matters only where it tells two of
 * them apart, as with FA-2233 and FA2-233.
 */
export function filterByPlate(records, plate) {
  const normalizedPlate = normalizePlate(plate);
  const searchKey = getPlateSearchKey(plate);
  const exactMatches = records.filter((record) => record.plate === normalizedPlate);
  return exactMatches.length > 0
    ? exactMatches
    : records.filter((record) => getPlateSearchKey(record.plate) === searchKey);
}
