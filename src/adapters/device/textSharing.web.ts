import type { TextSharing } from '../../ports/textSharing';
import { copyText } from './clipboard';

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
}

export function createTextSharing(): TextSharing {
  return { copyText, shareText: 'share' in navigator ? shareText : null };
}
