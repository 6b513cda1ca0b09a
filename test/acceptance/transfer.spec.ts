import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { CareEvent } from '../../src/domain/events/careEvent';
import { shiftDay } from '../../src/domain/time/calendarDay';
import { buildHuckleberryCsv } from '../support/importFixtures';
import { openSetting } from './support/accountActions';
import {
  getButton,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  restartApp,
} from './support/actions';
import { createAccount, createBaby, createFamily, getTestTime, TEST_DAY } from './support/family';
import { test } from './support/fixtures';

async function chooseFiles(page: Page, contentsByName: Record<string, string | Buffer>) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (other )?files/).click();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    })),
  );
}

async function downloadExport(page: Page, label: RegExp) {
  const download = page.waitForEvent('download');
  await getButton(page, label).click();
  return readFile(await (await download).path(), 'utf8');
}

/** Each of seven days has a bottle and a sleep that is an hour longer than the day before. */
function buildWeekCsv() {
  const rows = [1, 2, 3, 4, 5, 6, 7].flatMap((hours) => {
    const day = shiftDay(TEST_DAY, hours - 7);
    return [
      `Sleep,${day} 01:00,${day} 0${1 + hours}:00,0${hours}:00,,,,`,
      `Feed,${day} 10:00,,,Formula,Bottle,120ml,`,
    ];
  });
  return buildHuckleberryCsv(...rows, 'Feed,last night,,,Formula,Bottle,90ml,');
}

test('imported files appear in Timeline and Statistics on a second device', async ({
  openDevice,
}) => {
  const { owner, member } = await createFamily();
  const time = getTestTime('15:00');
  const [mom, dad] = await Promise.all([owner, member].map((login) => openDevice({ login, time })));
  const files = {
    'huckleberry.csv': buildWeekCsv(),
    'glow.csv': `Diaper time;In the diaper\n${TEST_DAY} 11:30;pee`,
  };

  await test.step('preview', async () => {
    await openSetting(mom, 'Import records');
    await chooseFiles(mom, files);
    await expect(mom.getByTestId('import-summary')).toHaveText(
      /15 records.* to .*Formula7.*Sleep7.*Diaper1/,
    );
    await expect(mom.getByTestId('row-issue')).toHaveText(/Row 16.*“last night” is not a date/);
    await getButton(mom, 'Import 15 records').click();
    await expect(getVisibleText(mom, 'Import complete')).toBeVisible();
  });

  await test.step('second device', async () => {
    await openTab(dad, 'Timeline');
    await expect(dad.getByTestId('timeline-row')).toHaveText([
      /Diaper.*Wet/,
      /Formula.*120 ml/,
      /Sleep.*7 h/,
    ]);
    await openTab(dad, 'Statistics');
    await expect(
      dad
        .getByTestId('chart-sleep')
        .locator('text')
        .filter({ hasText: /^\d\.\d$/ }),
    ).toHaveText(['1.0', '2.0', '3.0', '4.0', '5.0', '6.0', '7.0']);
  });

  await test.step('the other parent’s import adds nothing', async () => {
    await openTab(dad, 'Home');
    await openSetting(dad, 'Import records');
    await chooseFiles(dad, files);
    await expect(getVisibleText(dad, 'Nothing new to add')).toBeVisible();
  });
});

test('an export imports back to the same records', async ({ openDevice }) => {
  const source = await createFamily();
  const startAt = getTestTime('09:00:05.250');
  await source.addEvents([
    { type: 'memo', startAt: getTestTime('08:00', -400), note: '=SUM(A1)\n"très" bien' },
    { type: 'development', startAt: getTestTime('08:00'), weightKg: 5.125, headCm: 39.5 },
    {
      type: 'breastMilk',
      startAt,
      endAt: startAt + 900_000,
      pauses: [{ startAt: startAt + 300_500, endAt: startAt + 360_500 }],
      breastSide: 'both',
      leftMs: 300_500,
      rightMs: 539_500,
      lastSide: 'right',
    },
  ]);
  const otherParent = await createAccount();
  const target = await createBaby([otherParent]);
  const [page, otherPage] = await Promise.all(
    [source.owner, otherParent].map((login) => openDevice({ login })),
  );

  await getButton(page, 'Settings').click();
  const csv = await downloadExport(page, /^Export records/);
  expect(csv).toContain(`"'=SUM(A1)`);

  await getButton(page, /^Import records/).click();
  await chooseFiles(page, { 'export.csv': csv });
  await expect(getVisibleText(page, 'Nothing new to add')).toBeVisible();

  await openSetting(otherPage, 'Import records');
  await chooseFiles(otherPage, { 'export.csv': csv });
  await getButton(otherPage, 'Import 3 records').click();
  await expect(getVisibleText(otherPage, 'Import complete')).toBeVisible();
  const clearMetadata = (event: CareEvent) => ({
    ...event,
    babyId: null,
    createdBy: null,
    updatedBy: null,
    updatedAt: null,
    opId: null,
    syncedAt: null,
  });
  expect((await target.readEvents()).map(clearMetadata)).toEqual(
    (await source.readEvents()).map(clearMetadata),
  );
});

test('an import with questions, made offline, is sent after a restart', async ({ openDevice }) => {
  const { owner, readEvents } = await createFamily();
  const page = await openDevice({ login: owner });
  await openSetting(page, 'Import records');
  await goOffline(page);

  await chooseFiles(page, {
    'bottles.csv': 'Baby,Time,Amount (ml)\nMimi,3/4/24 9:00 am,90\nLeo,3/4/24 9:30 am,60',
    'photo.csv': Buffer.from([0xff, 0xd8, 0xff]),
  });
  await expect(getVisibleText(page, 'not UTF-8 text')).toBeVisible();
  for (const answer of [/Apr/, /Formula/, /Mimi/]) {
    await expect(getButton(page, 'Answer to continue')).toBeDisabled();
    await page.getByRole('radio', { name: answer }).click();
  }
  await getButton(page, 'Import 1 record').click();
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();

  await restartApp(page);
  await goOnline(page);
  await expect
    .poll(readEvents)
    .toMatchObject([{ type: 'formula', amountMl: 90, startAt: Date.parse('2024-04-03T09:00Z') }]);
});

test('Delete my data offers the export, which is refused offline', async ({ openDevice }) => {
  const { owner, addEvents } = await createFamily();
  await addEvents([{ type: 'memo', startAt: getTestTime('08:00'), note: 'First giggle' }]);
  const page = await openDevice({ login: owner });
  await openSetting(page, 'Delete my data');
  expect(await downloadExport(page, /^Export Mina’s records/)).toContain('First giggle');

  await goOffline(page);
  await getButton(page, /^Export Mina’s records/).click();
  await expect(getVisibleText(page, 'so that no record is left out')).toBeVisible();
});
