import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { LAYOUT } from '../../src/constants/tokens';
import { createAccount } from './support/family';
import { test } from './support/fixtures';
import { measureMeanLuminance } from './support/luminance';
import { getMicrophoneLaunchOptions } from './support/monitor';
import { tourScreens } from './support/screenTour';

const MAX_LUMINANCE = 0.055;
const CONTROL_SELECTOR =
  ':is(input, textarea, [role="button"], [role="radio"], [role="switch"], [role="tab"], [role="slider"]):not([data-testid="dev-handle"])';

test.use({ launchOptions: getMicrophoneLaunchOptions() });

async function listSeriousViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          // A virtualised list can unmount a control between its selection and its measurement.
          .filter(({ isConnected }) => isConnected)
          .filter(
            ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize,
          )
          .map((control) => control.ariaLabel ?? control.textContent),
      LAYOUT.touchTarget,
    );
}

function listOverflowingElements(page: Page) {
  return page
    .locator(`${CONTROL_SELECTOR}, [dir="auto"]`)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > window.innerWidth;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    );
}

test('every screen is dim, labelled and has 48 px targets', async ({ openDevice }) => {
  test.slow();
  await tourScreens(openDevice, {
    owner: await createAccount(),
    babyName: 'Mina',
    async inspectScreen(page, screenName) {
      expect.soft(await measureMeanLuminance(page), screenName).toBeLessThanOrEqual(MAX_LUMINANCE);
      expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
      expect.soft(await listSmallControls(page), screenName).toEqual([]);
    },
  });
});

test('on a small phone with long names, every screen is dim and fits the width', async ({
  openDevice,
}) => {
  test.slow();
  await tourScreens(openDevice, {
    viewport: { width: 320, height: 568 },
    owner: await createAccount('Great-grandmother Wilhelmina X'),
    babyName: 'Maximiliana-Josephine Annabell',
    async inspectScreen(page, screenName) {
      expect.soft(await measureMeanLuminance(page), screenName).toBeLessThanOrEqual(MAX_LUMINANCE);
      expect.soft(await listOverflowingElements(page), screenName).toEqual([]);
    },
  });
});
