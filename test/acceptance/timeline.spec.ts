import { expect, type Page } from '@playwright/test';

import { shiftDay } from '../../src/domain/time/calendarDay';
import { createDateFormatter } from '../../src/domain/time/dateFormatter';
import { MINUTE_MS } from '../../src/domain/time/units';
import { getButton, getField, getVisibleText, openTab } from './support/actions';
import { createBaby, createFamily, getTestTime, TEST_DAY } from './support/family';
import { test } from './support/fixtures';

const { formatDay } = createDateFormatter({
  languageTag: 'en-US',
  uses24HourClock: false,
  firstWeekday: 0,
});

const getRows = (page: Page) => page.getByTestId('timeline-row');
const getChoice = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

test('lists, filters and edits a day’s records', async ({ openDevice }) => {
  const { owner, member, addEvents } = await createFamily();
  await addEvents([
    { type: 'sleep', startAt: getTestTime('22:00', -1), endAt: getTestTime('06:00') },
    { type: 'formula', startAt: getTestTime('08:00'), amountMl: 120 },
    { type: 'medication', startAt: getTestTime('09:00'), medicineName: 'Vitamin D' },
    { type: 'bath', startAt: getTestTime('10:00') },
    { type: 'sleep', startAt: getTestTime('13:00'), endAt: getTestTime('14:00') },
    {
      type: 'sleep',
      startAt: getTestTime('13:30'),
      endAt: getTestTime('14:30'),
      createdBy: member.userId,
    },
  ]);
  const page = await openDevice({ login: owner, time: getTestTime('15:00') });
  await openTab(page, 'Timeline');

  await test.step('newest first, with overlap counted once', async () => {
    await expect(getRows(page)).toHaveText([
      /13:30.*by Dad.*Overlaps/,
      /13:00.*by you.*Overlaps/,
      /Bath/,
      /Vitamin D/,
      /120 ml/,
      /6 h of it on this day/,
    ]);
    await expect(page.getByTestId('day-totals')).toContainText('7 h 30 min sleep');
  });

  await test.step('filter by group, then by type', async () => {
    await getChoice(page, 'More').click();
    await expect(getRows(page)).toHaveText([/Bath/, /Vitamin D/]);
    await getChoice(page, 'Medication').click();
    await expect(getRows(page)).toHaveText([/Vitamin D/]);
    await getChoice(page, 'Diapers').click();
    await expect(getVisibleText(page, 'No records of this type for this day')).toBeVisible();
    await getChoice(page, 'Feeds').click();
    await expect(getRows(page)).toHaveText([/Formula/]);
  });

  await test.step('tap to edit', async () => {
    await getRows(page).click();
    await getField(page, 'Amount in ml').fill('90');
    await getButton(page, 'Save').click();
    await expect(getRows(page)).toHaveText([/90 ml/]);
  });
});

test('a record added to an empty yesterday appears live for another member', async ({
  openDevice,
}) => {
  const { owner, member } = await createFamily();
  const [ownerPage, memberPage] = await Promise.all(
    [owner, member].map((login) => openDevice({ login, time: getTestTime('15:00') })),
  );
  for (const page of [ownerPage, memberPage]) {
    await openTab(page, 'Timeline');
    await getButton(page, 'Previous day').click();
    await expect(getVisibleText(page, 'No records for this day')).toBeVisible();
  }

  await getButton(memberPage, 'Add a record').click();
  await getButton(memberPage.getByRole('dialog'), 'Diaper').click();
  await getButton(memberPage, 'Save').click();

  await expect(getRows(ownerPage)).toHaveText([/Diaper.*by Dad/]);
  await expect(getButton(memberPage, 'Yesterday, choose a date')).toBeVisible();
  await expect(getRows(memberPage)).toHaveText([/Diaper.*by you/]);
});

test('the calendar follows the locale and leads to next month’s appointment', async ({
  openDevice,
}) => {
  const { owner, addEvents } = await createFamily();
  const dayOffset = 35 - Number(TEST_DAY.slice(-2));
  await addEvents([{ type: 'doctor', startAt: getTestTime('14:00', dayOffset), note: 'Check-up' }]);
  const page = await openDevice({ login: owner, time: getTestTime('15:00'), locale: 'en-US' });
  await openTab(page, 'Timeline');
  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Sunday/);

  await getButton(page, 'Today, choose a date').click();
  await getButton(page, 'Next month').click();
  await getChoice(
    page,
    `${formatDay(shiftDay(TEST_DAY, dayOffset), 'long')}, has a doctor’s visit`,
  ).click();
  await expect(getRows(page)).toHaveText([/Doctor.*2:00\sPM.*Check-up/]);
});

test('a day of 86 records is virtualised and keeps its position after an edit', async ({
  openDevice,
}) => {
  const { owner, addEvents } = await createFamily();
  await addEvents(
    Array.from({ length: 86 }, (_, index) => ({
      type: 'memo',
      startAt: getTestTime('00:00') + index * 10 * MINUTE_MS,
      note: `Note ${index}.`,
    })),
  );
  const page = await openDevice({ login: owner, time: getTestTime('15:00') });
  await openTab(page, 'Timeline');
  await getRows(page).filter({ hasText: 'Note 85.' }).hover();
  const oldestRow = getRows(page).filter({ hasText: 'Note 0.' });
  await expect(oldestRow).not.toBeAttached();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestRow).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await oldestRow.click();
  await getField(page, 'Note').fill('Note 0. Edited');
  await getButton(page, 'Save').click();
  await expect(oldestRow).toContainText('Edited');
  await expect(oldestRow).toBeInViewport();
});

test('the open Timeline follows the active baby and midnight', async ({ openDevice }) => {
  const { owner, addEvents } = await createFamily();
  const twin = await createBaby([owner], 'Noor');
  await addEvents([{ type: 'bath', startAt: getTestTime('18:00') }]);
  await twin.addEvents([{ type: 'snack', startAt: getTestTime('18:00') }]);
  const page = await openDevice({ login: owner, time: getTestTime('23:50') });
  await openTab(page, 'Timeline');
  await expect(getRows(page)).toHaveText([/Bath/]);

  await test.step('switch baby', async () => {
    await openTab(page, 'Home');
    await getButton(page, 'Mina, switch baby').click();
    await getChoice(page, /Noor/).click();
    await openTab(page, 'Timeline');
    await expect(getRows(page)).toHaveText([/Snack/]);
  });

  await test.step('pass midnight', async () => {
    await page.clock.fastForward(11 * MINUTE_MS);
    await expect(getVisibleText(page, 'No records for this day')).toBeVisible();
    await expect(getButton(page, 'Today, choose a date')).toBeVisible();
  });
});
