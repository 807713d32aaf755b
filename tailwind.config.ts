import type { Config } from 'tailwindcss';

import { CARD_PADDING, MAX_COLUMN_WIDTH, RADII, TOUCH_TARGET } from './constants/metrics';
import { getClassColors, PALETTES } from './constants/palette';

// ThemeScope sets each variable from the current palette.
const colors = Object.fromEntries(
  Object.keys(getClassColors(PALETTES.light)).map((name) => [name, `var(--${name})`]),
);

const config: Config = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      borderRadius: { note: `${RADII.note}px`, card: `${RADII.card}px`, sheet: `${RADII.sheet}px` },
      spacing: { card: `${CARD_PADDING}px`, touch: `${TOUCH_TARGET}px` },
      maxWidth: { column: `${MAX_COLUMN_WIDTH}px` },
    },
  },
};

export default config;
