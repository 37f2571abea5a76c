/** @typedef {{ lat: number, lng: number }} Position */
/** @typedef {Position & { latSpan: number, lngSpan: number }} Viewport A map's centre, and its size in degrees. */

const EARTH_RADIUS_KM = 6371;
const VIEWPORT_MARGIN_FACTOR = 1.4;
const MIN_VIEWPORT_DEGREES = 0.07;

const convertToRadians = (degrees) => (degrees * Math.PI) / 180;
const computeHaversine = (degrees) => Math.sin(convertToRadians(degrees) / 2) ** 2;

/** The great-circle distance between two positions. */
export function computeDistanceKm(from, to) {
  const latitudeScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = computeHaversine(to.lat - from.lat) + latitudeScale * computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/** Adds `distanceKm` to each item and sorts the nearest first. Without a `position` it returns `items` unchanged. */
export function sortByDistance(items, position) {
  if (!position) {
    return items;
  }
  return items
    .map((item) => ({ ...item, distanceKm: computeDistanceKm(position, item) }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

/** Rounds to 0.01 degrees, about 1 km. */
export function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** "1.2 km" or "35 km"; undefined without a distance. */
export function formatDistance(distanceKm, t) {
  if (distanceKm === undefined) {
    return undefined;
  }
  return t('location.distance', { distance: distanceKm.toFixed(distanceKm < 9.95 ? 1 : 0) });
}

/** @returns {Viewport} The map area that shows all of `positions`, with a margin. */
export function fitViewport(positions) {
  function fitAxis(axis) {
    const values = positions.map((position) => position[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return [(min + max) / 2, Math.max((max - min) * VIEWPORT_MARGIN_FACTOR, MIN_VIEWPORT_DEGREES)];
  }

  const [lat, latSpan] = fitAxis('lat');
  const [lng, lngSpan] = fitAxis('lng');
  return { lat, lng, latSpan, lngSpan };
}
