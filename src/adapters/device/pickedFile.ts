import type { PickedFile } from '../../ports/fileExchange';

/** `file` is a browser's `File` or that of expo-file-system. */
export async function readPickedFile(
  name: string,
  file: Pick<Blob, 'size' | 'arrayBuffer'>,
  maxByteCount: number,
): Promise<PickedFile> {
  try {
    if (file.size > maxByteCount) return { name, content: 'too-large' };
    return { name, content: new Uint8Array(await file.arrayBuffer()) };
  } catch (error) {
    console.warn('Failed to read a picked file:', error);
    return { name, content: 'unreadable' };
  }
}
