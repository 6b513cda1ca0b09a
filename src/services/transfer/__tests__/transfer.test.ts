import { loadFixture, previewText, readIds } from '../../../../test/support/importFixtures';
import {
  buildHistory,
  buildMemo,
  createTestFamily,
  type TestDevice,
  type TestFamily,
} from '../../../../test/sync/support/testDevice';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/units';
import { createCacheBudget } from '../../sync/cacheBudget';
import { exportRecords } from '../exportRecords';
import { importRecords } from '../importRecords';

const { records } = previewText(loadFixture('huckleberry.csv'));

let family: TestFamily;
let mom: TestDevice;
let sharedTexts: string[];

beforeEach(async () => {
  family = createTestFamily();
  mom = await family.addDevice({ userId: 'mom' });
  sharedTexts = [];
});

const runImport = (device: TestDevice, importedRecords = records) =>
  family.waitFor(importRecords(device.log, importedRecords));

function runExport(device: TestDevice, waitMs = 0) {
  const fileExchange = {
    pickCsvFiles: async () => [],
    shareCsvFile: async (_: string, text: string) => void sharedTexts.push(text),
  };
  const ports = { fileExchange, clock: family.clock };
  return family.waitFor(
    exportRecords(device.log, { babyName: 'Mina', members: [] }, ports),
    waitMs,
  );
}

test('the other parent’s import of the same file adds nothing', async () => {
  const dad = await family.addDevice({ userId: 'dad', isOffline: true });
  await runImport(mom);
  await runImport(dad);
  await dad.reconnect();
  expect(family.listServerEvents()).toHaveLength(records.length);
  expect(dad.getStatus()).toMatchObject({ pendingImportCount: 0, refusedEdits: [] });
});

test('a repeated import leaves out and counts a deleted record', async () => {
  await runImport(mom);
  await mom.delete(records[0].id);
  expect(await runImport(mom)).toEqual({
    recordCount: records.length - 1,
    deletedCount: 1,
    uploadCount: 0,
  });
});

test('an export fetches months that are not on the device', async () => {
  const history = buildHistory(900, DAY_MS).map(({ id, startAt }) => ({
    id,
    content: buildMemo('Earlier', { startAt }),
  }));
  await runImport(mom, history);
  const dad = await family.addDevice({ userId: 'dad', cacheBudget: createCacheBudget(10_000) });
  expect(dad.log.findEvent(history[300].id)).toBeUndefined();
  await runExport(dad);
  expect(readIds(sharedTexts[0])).toEqual(history.map(({ id }) => id));
});

test('an export adds nothing to the log that it came from', async () => {
  await mom.save('memo-1', buildMemo('Logged in the app'));
  await runExport(mom);
  await runImport(mom, previewText(sharedTexts[0]).records);
  expect(family.listServerEvents()).toHaveLength(1);
});

test('an export is refused at once when offline', async () => {
  await runImport(mom);
  mom.setLink('down');
  expect(await runExport(mom)).toBe('unreachable');
  expect(sharedTexts).toEqual([]);
});

test('an export is refused when the connection fails unnoticed', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await runImport(mom);
  mom.setLink('down', { isReported: false, isSilent: true });
  expect(await runExport(mom, MINUTE_MS)).toBe('unreachable');
  warn.mockRestore();
});

test('an empty log shares no file', async () => {
  expect(await runExport(mom)).toBe('empty');
  expect(sharedTexts).toEqual([]);
});
