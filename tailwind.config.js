const { FONT_FAMILIES } = require('./lib/theme/fontFamilies');
const { PALETTES } = require('./lib/theme/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,features,services,dev}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings select a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONT_FAMILIES,
    colors: {
      transparent: 'transparent',
      // ThemeScope sets these variables from the palette in use.
      ...Object.fromEntries(Object.keys(PALETTES.light).map(role => [role, `var(--${role})`])),
    },
  },
};
