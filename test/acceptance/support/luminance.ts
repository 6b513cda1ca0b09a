import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { takeScreenshot } from './actions';

const LINEAR_LEVELS = Array.from({ length: 256 }, (_, byte) => {
  const level = byte / 255;
  return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
});

/** Returns the mean WCAG relative luminance of the screen, from 0 (black) to 1 (white). */
export async function measureMeanLuminance(page: Page) {
  const { data, width, height } = PNG.sync.read(await takeScreenshot(page));
  let sum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    sum +=
      0.2126 * LINEAR_LEVELS[data[offset]] +
      0.7152 * LINEAR_LEVELS[data[offset + 1]] +
      0.0722 * LINEAR_LEVELS[data[offset + 2]];
  }
  return sum / (width * height);
}
