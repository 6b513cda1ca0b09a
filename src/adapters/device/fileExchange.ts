import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE_MS } from '../../domain/time/units';
import type { FileExchange, PickedFile } from '../../ports/fileExchange';
import { createLazyGetter } from '../lazyGetter';
import { readPickedFile } from './pickedFile';

/** Android's document providers disagree about the media type of a CSV file. */
const CSV_MEDIA_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
const ANDROID_DELETION_DELAY_MS = 2 * MINUTE_MS;

/** A failed cleanup must not fail the import or export that it follows. */
function deleteCacheEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Failed to delete ${entry.uri}:`, error);
  }
}

async function pickAndReadFiles(maxByteCount: number): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: CSV_MEDIA_TYPES, multiple: true });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri }) => {
      const cachedCopy = new File(uri);
      const pickedFile = await readPickedFile(name, cachedCopy, maxByteCount);
      deleteCacheEntry(cachedCopy);
      return pickedFile;
    }),
  );
}

/** Also deletes any export that was left behind because the app was closed while sharing it. */
function openExportRoot(): Directory {
  const exportRoot = new Directory(Paths.cache, 'exports');
  deleteCacheEntry(exportRoot);
  return exportRoot;
}

export function createFileExchange(): FileExchange {
  const getExportRoot = createLazyGetter(openExportRoot);
  let isPicking = false;

  // The native picker rejects a second request, as from a double tap.
  async function pickCsvFiles(maxByteCount: number): Promise<PickedFile[]> {
    if (isPicking) return [];
    isPicking = true;
    try {
      return await pickAndReadFiles(maxByteCount);
    } finally {
      isPicking = false;
    }
  }

  async function shareCsvFile(fileName: string, text: string): Promise<void> {
    const directory = new Directory(getExportRoot(), randomUUID());
    try {
      directory.create({ intermediates: true });
      const file = new File(directory, fileName);
      file.create();
      file.write(text);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
        dialogTitle: fileName,
      });
    } finally {
      if (Platform.OS === 'android')
        setTimeout(() => deleteCacheEntry(directory), ANDROID_DELETION_DELAY_MS);
      else deleteCacheEntry(directory);
    }
  }

  return { pickCsvFiles, shareCsvFile };
}
