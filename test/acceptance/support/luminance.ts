import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { getLuminance } from '../../support/color';
import { takeScreenshot } from './actions';

export async function measureMeanLuminance(page: Page) {
  const { data, width, height } = PNG.sync.read(await takeScreenshot(page));
  let sum = 0;
  for (let offset = 0; offset < data.length; offset += 4) sum += getLuminance(data, offset);
  return sum / (width * height);
}
