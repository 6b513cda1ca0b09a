import { expect, type Page } from '@playwright/test';

import {
  EVENT_KIND_LABELS,
  EVENT_KINDS,
  type EventKind,
  getEventType,
} from '../../src/domain/events/eventKinds';
import {
  getButton,
  getField,
  getVisibleText,
  goOffline,
  goOnline,
  pickDateTime,
} from './support/actions';
import { createFamily, getTestTime } from './support/family';
import { test } from './support/fixtures';

interface KindCase {
  fields?: Record<string, string>;
  choice?: string;
  end?: string;
  expected?: Record<string, unknown>;
}

const KIND_CASES: Partial<Record<EventKind, KindCase>> = {
  nursing: { choice: 'Left', expected: { breastSide: 'left', amountMl: null } },
  formula: { fields: { 'Amount in ml': ' 120 ' }, expected: { amountMl: 120, endAt: null } },
  pumpedMilk: { fields: { 'Amount in ml': '72,5' }, expected: { amountMl: 72.5 } },
  sleep: { end: '13:55', expected: { endAt: getTestTime('13:55') } },
  diaper: { choice: 'Mixed', expected: { diaperKind: 'mixed' } },
  medication: {
    fields: { Medicine: 'Vitamin D', Dose: '1 drop' },
    expected: { medicineName: 'Vitamin D', dose: '1 drop' },
  },
  pumping: { fields: { 'Amount in ml': '90' }, expected: { amountMl: 90, breastSide: 'both' } },
  development: {
    fields: { 'Weight in kg': '5,35', 'Length in cm': '58', 'Head size in cm': '39.5' },
    expected: { weightKg: 5.35, lengthCm: 58, headCm: 39.5 },
  },
  memo: { fields: { Note: '<b>First</b> laugh 😄' }, expected: { note: '<b>First</b> laugh 😄' } },
};

async function saveAndClose(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

test('check 2: three bottles three hours apart give the next feed', async ({ openDevice }) => {
  const { owner } = await createFamily();
  const page = await openDevice({ login: owner, time: getTestTime('14:30') });
  for (const time of ['08:00', '11:00', '14:00']) {
    await getButton(page, 'Formula').click();
    await getField(page, 'Amount in ml').fill('120');
    await pickDateTime(page, 'Started', { time });
    await saveAndClose(page);
  }
  await expect(page.getByTestId('next-feed')).toContainText('17:00');
});

test('check 5: an end before the start blocks Save', async ({ openDevice }) => {
  const family = await createFamily();
  const page = await openDevice({ login: family.owner, time: getTestTime('15:00') });
  await getButton(page, 'Sleep').click();
  await pickDateTime(page, 'Started', { time: '14:00' });
  await pickDateTime(page, 'Ended', { time: '13:00' });
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'The end must be after the start.')).toBeVisible();
  expect(await family.readEvents()).toEqual([]);

  await pickDateTime(page, 'Started', { time: '12:00' });
  await expect(getVisibleText(page, 'The end must be after the start.')).toBeHidden();
  await saveAndClose(page);
  await expect
    .poll(family.readEvents)
    .toMatchObject([{ startAt: getTestTime('12:00'), endAt: getTestTime('13:00') }]);
});

test('every kind of event reaches Firestore', async ({ openDevice }) => {
  const family = await createFamily();
  const page = await openDevice({ login: family.owner, time: getTestTime('14:00') });
  for (const kind of EVENT_KINDS) {
    const { fields = {}, choice, end } = KIND_CASES[kind] ?? {};
    // From the keyboard, because the last save's toast can cover the bottom row.
    await getButton(page, EVENT_KIND_LABELS[kind]).press('Enter');
    for (const [name, text] of Object.entries(fields)) await getField(page, name).fill(text);
    if (choice) await page.getByRole('radio', { name: choice }).click();
    if (end) {
      await getButton(page, '15 min earlier').click();
      await pickDateTime(page, 'Ended', { time: end });
    }
    await saveAndClose(page);
  }
  const readInSaveOrder = async () =>
    (await family.readEvents()).sort((first, second) => first.updatedAt - second.updatedAt);
  await expect
    .poll(readInSaveOrder)
    .toMatchObject(
      EVENT_KINDS.map((kind) => ({ type: getEventType(kind), ...KIND_CASES[kind]?.expected })),
    );
});

test('a repeat bottle takes two taps, and extra taps on Save add nothing', async ({
  openDevice,
}) => {
  const family = await createFamily();
  await family.addEvents([{ type: 'formula', startAt: getTestTime('11:00'), amountMl: 135 }]);
  const page = await openDevice({ login: family.owner, time: getTestTime('14:00') });
  await expect(page.getByTestId('last-feed')).toContainText('3 h');
  await getButton(page, 'Formula').click();
  await getButton(page, 'Save').evaluate((button: HTMLElement) =>
    [1, 2, 3].forEach(() => button.click()),
  );
  await expect(getVisibleText(page, 'Formula saved · 135 ml')).toBeVisible();
  await expect.poll(family.readEvents).toMatchObject([{ amountMl: 135 }, { amountMl: 135 }]);
});

test('Undo takes back a diaper that was logged in two taps', async ({ openDevice }) => {
  const family = await createFamily();
  const page = await openDevice({ login: family.owner });
  await getButton(page, 'Diaper').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Undo').click();
  await expect.poll(family.readEvents).toMatchObject([{ diaperKind: 'wet', deleted: true }]);
});

test('leaving with changes asks first', async ({ openDevice }) => {
  const { owner } = await createFamily();
  const page = await openDevice({ login: owner });
  await getButton(page, 'Memo').click();
  await getField(page, 'Note').fill('Ask about the rash');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Note')).toHaveValue('Ask about the rash');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();
  await expect(getButton(page, 'Memo')).toBeVisible();
});

test('the editor names another member who has just logged the same thing', async ({
  openDevice,
}) => {
  const family = await createFamily();
  await family.addEvents([{ type: 'diaper', startAt: Date.now(), diaperKind: 'dirty' }]);
  const page = await openDevice({ login: family.member });
  await getButton(page, 'Diaper').click();
  await expect(getVisibleText(page, 'Just logged by Mom')).toBeVisible();
  await saveAndClose(page);
  await expect.poll(family.readEvents).toHaveLength(2);
});

test('the medication editor warns offline, then shows who gave the last dose', async ({
  openDevice,
}) => {
  const family = await createFamily();
  const page = await openDevice({ login: family.member, time: getTestTime('03:00') });
  await expect(getButton(page, 'Medication')).toBeVisible();
  await goOffline(page);
  await family.addEvents([
    {
      type: 'medication',
      startAt: getTestTime('02:00'),
      medicineName: 'Paracetamol',
      dose: '2.5 ml',
    },
  ]);
  await getButton(page, 'Medication').click();
  await getField(page, 'Medicine').fill(' paracetamol');
  await expect(getVisibleText(page, 'Could not check for recent doses')).toBeVisible();

  await goOnline(page);
  await expect(getVisibleText(page, /^Given 1 h( \d min)? ago by Mom$/)).toBeVisible();
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await expect(getField(page, 'Dose')).toHaveValue('');
});
