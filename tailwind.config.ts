import { join } from 'node:path';

// @ts-expect-error The preset ships with an empty type declaration.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { COLORS, FONT_FAMILIES, LAYOUT, TEXT_SIZES } from './src/constants/tokens';

const config: Config = {
  // Absolute, because the dev project uses this file from another directory.
  content: [join(__dirname, 'src/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    colors: { transparent: 'transparent', ...COLORS },
    fontFamily: {
      regular: FONT_FAMILIES.regular,
      semibold: FONT_FAMILIES.semibold,
      bold: FONT_FAMILIES.bold,
    },
    // Each weight is a font family of its own, so `font-bold` must not also set a weight.
    fontWeight: {},
    fontSize: Object.fromEntries(
      Object.entries(TEXT_SIZES).map(([name, [size, lineHeight]]) => [
        name,
        [`${size}px`, `${lineHeight}px`],
      ]),
    ),
    extend: {
      borderRadius: { card: `${LAYOUT.radius}px` },
      maxWidth: { column: `${LAYOUT.columnWidth + 2 * LAYOUT.gutter}px` },
      spacing: { touch: `${LAYOUT.touchTarget}px` },
    },
  },
};

export default config;
