import { Share } from 'react-native';

import type { TextSharing } from '../../ports/textSharing';
import { copyText } from './clipboard';

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function createTextSharing(): TextSharing {
  return { copyText, shareText };
}
