// CommonJS, because tailwind.config.js and app.config.js load this file in Node.

const fixedColors = {
  accent: '#FFC933',
  onAccent: '#111111',
  onInverse: '#FFFFFF',
  onInverseMuted: '#B8B8BF',
  road: '#FFFFFF14',
  signal: '#D92D20',
  onSignal: '#FFFFFF',
  plate: '#FFFFFF',
  onPlate: '#111111',
  imageBackground: '#FFFFFF',
  scrim: '#00000080',
};

const light = {
  ...fixedColors,
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceSubtle: '#F3F4F6',
  field: '#F9FAFB',
  surfaceInverse: '#111111',
  border: '#E5E7EB',
  primary: '#111111',
  onPrimary: '#FFFFFF',
  muted: '#626977',
  link: '#2563EB',
  danger: '#B42318',
  dangerTint: '#FEE9E7',
  warning: '#8A4B08',
  warningTint: '#FEF3C7',
  caution: '#D97706',
  success: '#065F46',
  successTint: '#D9F7E7',
  info: '#1D4ED8',
  infoTint: '#E3EDFF',
};

const dark = {
  ...fixedColors,
  background: '#0B0B0C',
  surface: '#18181B',
  surfaceSubtle: '#27272A',
  field: '#1F1F23',
  surfaceInverse: '#232327',
  border: '#2E2E33',
  primary: '#FAFAFA',
  onPrimary: '#111111',
  muted: '#A1A1AA',
  link: '#8AB4FF',
  danger: '#FDA29B',
  dangerTint: '#3B1715',
  warning: '#FCD34D',
  warningTint: '#382B0A',
  caution: '#FFC933',
  success: '#6EE7B7',
  successTint: '#0C2E22',
  info: '#9DC0FF',
  infoTint: '#14264A',
};

exports.palettes = { light, dark };
