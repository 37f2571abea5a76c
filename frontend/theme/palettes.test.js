import { hex as getContrastRatio } from 'wcag-contrast';
import { palettes } from './palettes';

const MIN_AA_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;
const SURFACES = ['background', 'surface', 'surfaceSubtle', 'field'];
const STATUS_COLORS = ['danger', 'warning', 'success', 'info'];

const TEXT_PAIRS = [
  ...['primary', 'muted', 'link', ...STATUS_COLORS].flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ...STATUS_COLORS.map((color) => [color, `${color}Tint`]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onInverse', 'surfaceInverse'],
  ['onInverseMuted', 'surfaceInverse'],
  ['onSignal', 'signal'],
  ['onPlate', 'plate'],
];

it.each(['light', 'dark'])('gives all text AA contrast in the %s palette', (theme) => {
  const palette = palettes[theme];

  const failingPairs = TEXT_PAIRS.filter(
    ([text, surface]) => getContrastRatio(palette[text], palette[surface]) < MIN_AA_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

it.each(['light', 'dark'])('gives a caution bar AA contrast on a card in the %s palette', (theme) => {
  const { caution, surface } = palettes[theme];

  expect(getContrastRatio(caution, surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
});
