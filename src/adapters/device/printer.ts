import { printAsync } from 'expo-print';

import type { Printer } from '../../ports/printer';

/** In points. Android reads the document's `@page` rule instead. */
const IOS_MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };
/** iOS rejects with this code when the dialog closes without printing. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: IOS_MARGINS });
  } catch (error) {
    const wasCancelled = error instanceof Error && 'code' in error && error.code === CANCELLED_CODE;
    if (!wasCancelled) throw error;
  }
}

export function createPrinter(): Printer {
  return { printHtml };
}
