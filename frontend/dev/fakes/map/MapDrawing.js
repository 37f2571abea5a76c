import freeways from '../../../../backend/dev/simulator/freeways.json';
import { useLocale } from '../../../locales/useLocale';
import { palettes } from '../../../theme/palettes';
import { useColors } from '../../../theme/useColors';
import { CITIES } from '../../../utils/regions';
import terrain from './terrain.json';

const COLORS = {
  light: { water: '#C5DFF2', land: '#F1EFE8', forest: '#D9E9D0', road: '#FFFFFF', freeway: '#F7D27C', text: '#626977' },
  dark: { water: '#101F30', land: '#23252B', forest: '#1E2D26', road: '#363941', freeway: '#6E5C2C', text: '#A1A1AA' },
};
const MIN_DISTRICT_SCALE = 900;
const NEIGHBOUR_COUNT = 4;
const MAX_ROAD_DEGREES = 0.16;
const LABEL_SPACING = { x: 84, y: 26 };

const REGIONS = CITIES.flatMap((city) => city.regions);
const CITY_CENTRES = CITIES.map((city) => city.regions[0]);

// Decorative: each district centre is joined to its nearest neighbours.
const ROADS = REGIONS.flatMap((region) => {
  const measureDistance = (other) => Math.hypot(other.lat - region.lat, other.lng - region.lng);
  return REGIONS.toSorted((left, right) => measureDistance(left) - measureDistance(right))
    .slice(1, NEIGHBOUR_COUNT + 1)
    .filter((neighbour) => measureDistance(neighbour) < MAX_ROAD_DEGREES)
    .map((neighbour) => [region, neighbour].map(({ lat, lng }) => [lat, lng]));
});

function removeOverlappingLabels(labels) {
  const keptLabels = [];
  for (const label of labels) {
    const overlapsLabel = ({ x, y }) =>
      Math.abs(x - label.x) < LABEL_SPACING.x && Math.abs(y - label.y) < LABEL_SPACING.y;
    if (!keptLabels.some(overlapsLabel)) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}

/** A sketch of Taiwan. `scale` is in pixels per degree, and `projectPosition` returns a position's `{ x, y }`. */
export function MapDrawing({ scale, projectPosition }) {
  const { localizeField } = useLocale();
  const colors = useColors() === palettes.dark ? COLORS.dark : COLORS.light;
  const hasDistricts = scale >= MIN_DISTRICT_SCALE;

  const formatPoint = ([lat, lng]) => Object.values(projectPosition({ lat, lng })).join(' ');
  const buildPath = (lines) => lines.map((points) => `M${points.map(formatPoint).join('L')}`).join('');
  const labels = (hasDistricts ? REGIONS : CITY_CENTRES).map((region) => ({
    key: region.city + region.district,
    text: localizeField(region, hasDistricts ? 'district' : 'city').replace(/ (Dist\.|Township|City|County)$/, ''),
    ...projectPosition(region),
  }));

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      fill="none"
      strokeLinejoin="round"
      strokeLinecap="round"
      style={{ position: 'absolute', background: colors.water, userSelect: 'none' }}
    >
      <path d={buildPath(terrain.islands)} fill={colors.land} stroke={colors.land} strokeWidth={4} />
      <path d={buildPath(terrain.mountains)} fill={colors.forest} stroke={colors.forest} strokeWidth={scale / 40} />
      <path d={buildPath(terrain.rivers)} stroke={colors.water} strokeWidth={Math.max(scale / 250, 1)} />
      {hasDistricts && <path d={buildPath(ROADS)} stroke={colors.road} strokeWidth={3} />}
      <path d={buildPath(Object.values(freeways))} stroke={colors.freeway} strokeWidth={hasDistricts ? 6 : 1.5} />
      <g
        fill={colors.text}
        stroke={colors.land}
        strokeWidth={3}
        paintOrder="stroke"
        textAnchor="middle"
        fontSize={12}
        fontFamily="system-ui"
      >
        {removeOverlappingLabels(labels).map(({ key, text, x, y }) => (
          <text key={key} x={x} y={y}>
            {text}
          </text>
        ))}
      </g>
    </svg>
  );
}
