import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileExchange } from '../fileExchange';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

function mockPickedFile(text: string) {
  const file = new File(Paths.cache, 'picked.csv');
  file.write(text);
  const assets = [{ name: 'log.csv', uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return file;
}

async function shareText(text: string) {
  const shared = { uri: '', text: '' };
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    Object.assign(shared, { uri, text: await new File(uri).text() });
  });
  await createFileExchange().shareCsvFile('Mina.csv', text);
  return shared;
}

test('reads a picked file', async () => {
  mockPickedFile('a,b');
  const [{ name, content }] = await createFileExchange().pickCsvFiles(3);
  expect([name, Buffer.from(content).toString()]).toEqual(['log.csv', 'a,b']);
});

test('refuses a file above the size limit', async () => {
  mockPickedFile('a,b');
  expect(await createFileExchange().pickCsvFiles(2)).toMatchObject([{ content: 'too-large' }]);
});

test.each([2, 3])('deletes the picker’s copy under a limit of %i bytes', async (maxByteCount) => {
  const cachedCopy = mockPickedFile('a,b');
  await createFileExchange().pickCsvFiles(maxByteCount);
  expect(cachedCopy.exists).toBe(false);
});

test('a cancelled picker gives no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createFileExchange().pickCsvFiles(3)).toEqual([]);
});

test('a second request while the picker is open gives no files', async () => {
  mockPickedFile('a,b');
  const { pickCsvFiles } = createFileExchange();
  expect(await Promise.all([pickCsvFiles(3), pickCsvFiles(3)])).toMatchObject([
    [{ name: 'log.csv' }],
    [],
  ]);
});

test('shares the text under its file name', async () => {
  expect(await shareText('a,b')).toEqual({
    uri: expect.stringMatching(/\/Mina\.csv$/),
    text: 'a,b',
  });
});

test('deletes a shared file, on Android after the receiver had time to read it', async () => {
  const { uri } = await shareText('a,b');
  expect(new File(uri).exists).toBe(Platform.OS === 'android');
  jest.runOnlyPendingTimers();
  expect(new File(uri).exists).toBe(false);
});

test('deletes an export that an earlier run left behind', async () => {
  const staleFile = new File(Paths.cache, 'exports', 'stale', 'Mina.csv');
  staleFile.create({ intermediates: true });
  await shareText('a,b');
  expect(staleFile.exists).toBe(false);
});
