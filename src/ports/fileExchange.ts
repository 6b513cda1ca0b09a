export interface PickedFile {
  name: string;
  /** `too-large` files are never read. */
  content: Uint8Array | 'too-large' | 'unreadable';
}

/** Moves CSV files between the app and the rest of the device. */
export interface FileExchange {
  /** Opens the system's file picker. Resolves to an empty list when it is cancelled. */
  pickCsvFiles(maxByteCount: number): Promise<PickedFile[]>;
  /** Opens the share sheet, or downloads in a browser. Also resolves when it is cancelled. */
  shareCsvFile(fileName: string, text: string): Promise<void>;
}
