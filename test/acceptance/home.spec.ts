import { expect } from '@playwright/test';

import { EVENT_KIND_LABELS } from '../../src/domain/events/eventKinds';
import { getButton, getVisibleText } from './support/actions';
import { createFamily, getTestTime } from './support/family';
import { test } from './support/fixtures';

/** The status bar and home indicator of a 390 x 844 phone. */
const SAFE_AREA_HEIGHT = 47 + 34;

test('all 15 buttons are visible without scrolling', async ({ openDevice }) => {
  const time = getTestTime('08:00');
  const family = await createFamily();
  await family.addDemoDays(5, time);
  const page = await openDevice({
    login: family.owner,
    time,
    viewport: { width: 390, height: 844 - SAFE_AREA_HEIGHT },
  });

  await expect(page.getByTestId('next-feed')).toContainText('about every');
  for (const label of Object.values(EVENT_KIND_LABELS)) {
    await expect(getButton(page, label)).toBeInViewport({ ratio: 0.99 });
  }
});

test('the age and the times since roll over at midnight', async ({ openDevice }) => {
  const family = await createFamily();
  await family.addEvents([
    { type: 'diaper', diaperKind: 'wet', startAt: getTestTime('23:30', -1) },
  ]);
  const page = await openDevice({ login: family.owner, time: getTestTime('23:50', -1) });
  await expect(getVisibleText(page, /^72 days · 10 weeks/)).toBeVisible();
  await expect(page.getByTestId('last-diaper')).toContainText('20 min');

  await page.clock.fastForward('15:00');

  await expect(getVisibleText(page, /^73 days · 10 weeks/)).toBeVisible();
  await expect(page.getByTestId('last-diaper')).toContainText('35 min');
});

test('a future appointment shows as upcoming', async ({ openDevice }) => {
  const family = await createFamily();
  await family.addEvents([{ type: 'doctor', startAt: getTestTime('10:30', 1) }]);
  const page = await openDevice({ login: family.owner, time: getTestTime('12:00') });

  await expect(getButton(page, /^Upcoming doctor’s visit/)).toContainText('Tomorrow, 10:30');
});

test('the dev panel opens the demo family', async ({ openDevice }) => {
  const page = await openDevice();
  await getButton(page, 'Dev panel').click();
  await getButton(page, 'Demo family: sign in as Dad').click();

  await expect(page.getByTestId('next-feed')).toContainText('about every', { timeout: 60_000 });
});

test('a second tab takes over, so two tabs cannot overwrite each other’s records', async ({
  openDevice,
}) => {
  const firstTab = await openDevice({ login: (await createFamily()).owner });
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(getVisibleText(firstTab, 'Hushwren is open in another tab')).toBeVisible();

  await getButton(secondTab, 'Diaper').click();
  await getButton(secondTab, 'Save').click();
  await getButton(firstTab, 'Use it here').click();

  await expect(firstTab.getByTestId('last-diaper')).toContainText('Just now');
});
