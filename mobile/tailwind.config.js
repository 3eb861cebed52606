const { COLORS, FONTS, WIDE_SCREEN } = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  theme: {
    screens: { tiny: { max: '359px' }, wide: `${WIDE_SCREEN}px` },
    // Tailwind's reset takes the placeholders' colour from gray-400.
    colors: { transparent: 'transparent', gray: { 400: COLORS.quiet }, ...COLORS },
    // Crimson Text and Mate SC have small letters, so the scale starts at 16.
    fontSize: {
      sm: ['16px', '21px'],
      base: ['18px', '24px'],
      lg: ['20px', '26px'],
      xl: ['24px', '30px'],
      '2xl': ['30px', '36px'],
    },
    extend: {
      fontFamily: Object.fromEntries(Object.entries(FONTS).map(([role, name]) => [role, [name]])),
      maxWidth: { form: '800px' },
    },
  },
};
