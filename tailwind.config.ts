import nativewindPreset from 'nativewind/preset';
import type {Config} from 'tailwindcss';

import {
  FONT_FAMILIES,
  FONT_SIZES,
  RADII,
  THEME_COLORS,
} from './src/theme/tokens';

// ThemeProvider sets each variable to the active theme's RGB channels.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map(token => [
    token,
    `rgb(var(--color-${token}) / <alpha-value>)`,
  ]),
);

const borderRadius = Object.fromEntries(
  Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
);

export default {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: {transparent: 'transparent', ...colors},
    fontSize: FONT_SIZES,
    extend: {borderRadius, fontFamily: FONT_FAMILIES},
  },
} satisfies Config;
