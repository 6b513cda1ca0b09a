import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getVisibleText, openTab } from './support/actions';
import { createFamily, getTestTime } from './support/family';
import { test } from './support/fixtures';

/** The last entry is today's. Each night's sleep starts at 22:00 on the day before. */
const WEEK = [
  { feedCount: 3, wakeTime: '05:00', sleepHours: 7 },
  { feedCount: 5, wakeTime: '06:00', sleepHours: 8 },
  { feedCount: 2, wakeTime: '08:00', sleepHours: 10 },
  { feedCount: 6, wakeTime: '04:00', sleepHours: 6 },
  { feedCount: 4, wakeTime: '07:00', sleepHours: 9 },
  { feedCount: 7, wakeTime: '09:00', sleepHours: 11 },
  { feedCount: 2, wakeTime: '05:00', sleepHours: 5 },
];

const getChart = (page: Page, chartId: string) => page.getByTestId(`chart-${chartId}`);
const getPlot = (chart: Locator) => getButton(chart, /^Chart of/);
const getBarTotals = (chart: Locator) => chart.locator('text').filter({ hasText: /^[\d.]+$/ });

/** Counts the shapes in the first series, which is drawn as one path. */
async function countBars(chart: Locator) {
  const pathData = await chart.locator('path[d$="Z"]').first().getAttribute('d');
  return pathData?.match(/Z/g)?.length;
}

async function scrollToChart(page: Page, chartId: string) {
  const chart = getChart(page, chartId);
  await expect(async () => {
    await page
      .getByTestId(/^chart-/)
      .last()
      .scrollIntoViewIfNeeded();
    await chart.scrollIntoViewIfNeeded({ timeout: 200 });
  }).toPass({ intervals: [0] });
  return chart;
}

function listWeekEvents() {
  return WEEK.flatMap(({ feedCount, wakeTime }, index) => {
    const dayOffset = index + 1 - WEEK.length;
    const feedStarts = Array.from({ length: feedCount }, (_, feedIndex) =>
      getTestTime(`${10 + feedIndex}:00`, dayOffset),
    );
    return [
      {
        type: 'sleep',
        startAt: getTestTime('22:00', dayOffset - 1),
        endAt: getTestTime(wakeTime, dayOffset),
      } as const,
      { type: 'diaper', startAt: getTestTime('09:30', dayOffset), diaperKind: 'dirty' } as const,
      ...feedStarts.flatMap((startAt) => [
        { type: 'formula', startAt, amountMl: 110 } as const,
        { type: 'diaper', startAt, diaperKind: 'wet' } as const,
      ]),
    ];
  });
}

test('check 12: seven days give seven bars whose totals match the Timeline', async ({
  openDevice,
}) => {
  const { owner, addEvents } = await createFamily();
  const page = await openDevice({ login: owner, time: getTestTime('15:00') });
  await openTab(page, 'Statistics');
  await expect(getVisibleText(page, 'Log a few days to see trends.')).toBeVisible();
  await addEvents(listWeekEvents());

  const sleepChart = getChart(page, 'sleep');
  await expect(getBarTotals(sleepChart)).toHaveText(
    WEEK.map(({ sleepHours }) => sleepHours.toFixed(1)),
  );
  expect(await countBars(sleepChart)).toBe(7);
  await expect(page.getByTestId('week-summary')).toContainText(/4\.5.*8\.5 h.*5\.5/);

  const columnWidth =
    (await getPlot(sleepChart).evaluate(({ clientWidth }) => clientWidth)) / WEEK.length;
  for (const [index, { feedCount, sleepHours }] of WEEK.entries()) {
    await getPlot(sleepChart).click({ position: { x: (index + 0.5) * columnWidth, y: 100 } });
    await expect(sleepChart).toContainText(`${sleepHours} h sleep`);
    await getButton(page, 'Open this day').click();
    await expect(page.getByTestId('day-totals').getByText(/feeds|sleep|diapers|ml/)).toHaveText([
      `${feedCount} feeds`,
      `${sleepHours} h sleep`,
      `${feedCount + 1} diapers`,
      `${feedCount * 110} ml`,
    ]);
    await openTab(page, 'Statistics');
  }

  const expectedTotals = {
    feeds: WEEK.map(({ feedCount }) => feedCount),
    bottle: WEEK.map(({ feedCount }) => feedCount * 110),
    diapers: WEEK.map(({ feedCount }) => feedCount + 1),
  };
  for (const [chartId, totals] of Object.entries(expectedTotals)) {
    await expect(getBarTotals(await scrollToChart(page, chartId))).toHaveText(totals.map(String));
  }
});

test('30 days are charted at 320 px and print on one page', async ({ openDevice }) => {
  const { owner, addDemoDays, addEvents } = await createFamily();
  await addDemoDays(32, getTestTime('15:00'));
  await addEvents([
    { type: 'development', startAt: getTestTime('14:59'), weightKg: 5.55 },
    ...Array.from({ length: 10 }, (_, index) => ({
      type: 'medication' as const,
      startAt: getTestTime('12:00', -index),
      medicineName: `<i>Syrup ${index}</i> `.padEnd(60, 'long name'),
      dose: '2.5 ml '.padEnd(40, 'with food'),
    })),
  ]);
  const page = await openDevice({
    login: owner,
    time: getTestTime('15:00'),
    viewport: { width: 320, height: 568 },
  });
  await openTab(page, 'Statistics');
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect.poll(() => countBars(getChart(page, 'sleep'))).toBe(30);
  await expect(getPlot(await scrollToChart(page, 'growth'))).toHaveAccessibleName(/to 5\.55 kg$/);

  await getButton(page, 'Print a summary of 30 days').click();
  const html = await page.getByTitle('Print preview').getAttribute('srcdoc');
  const printout = await page.context().newPage();
  await printout.setContent(html ?? '');
  await expect(printout.locator('.days tbody tr')).toHaveCount(30);
  await expect(printout.getByText('<i>Syrup 0</i>')).toBeVisible();
  for (const format of ['A4', 'Letter']) {
    const pdf = await printout.pdf({ format });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});
