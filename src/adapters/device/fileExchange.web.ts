import { MINUTE_MS } from '../../domain/time/units';
import type { FileExchange, PickedFile } from '../../ports/fileExchange';
import { readPickedFile } from './pickedFile';

/** Browsers do not report when a download has finished reading its object URL. */
const URL_LIFETIME_MS = MINUTE_MS;

function openFileInput(): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,.tsv,.txt,text/csv';
  input.multiple = true;
  input.hidden = true;
  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

async function pickCsvFiles(maxByteCount: number): Promise<PickedFile[]> {
  const files = await openFileInput();
  return Promise.all(files.map((file) => readPickedFile(file.name, file, maxByteCount)));
}

async function shareCsvFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}

export function createFileExchange(): FileExchange {
  return { pickCsvFiles, shareCsvFile };
}
