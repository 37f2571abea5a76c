const path = require('node:path');
const { palettes } = require('./theme/palettes');

const createVariables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]));

module.exports = {
  content: [
    path.join(__dirname, 'App.js'),
    path.join(__dirname, '{components,device,navigation,screens,theme}/**/*.js'),
  ],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`])),
    },
    fontSize: {
      display: ['36px', '44px'],
      headline: ['28px', '36px'],
      title: ['22px', '30px'],
      heading: ['17px', '24px'],
      body: ['16px', '23px'],
      small: ['14px', '20px'],
      caption: ['12px', '16px'],
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(palettes.dark) },
      }),
  ],
};
