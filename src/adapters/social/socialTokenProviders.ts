import { Platform } from 'react-native';

import type { SocialTokenProvider } from '../../ports/socialTokenProvider';
import { createAppleTokenProvider } from './appleTokenProvider';
import { createGoogleTokenProvider } from './googleTokenProvider';
import type { SocialSettings } from './socialSettings';

export function createSocialTokenProviders({
  googleWebClientId: webClientId,
  googleIosClientId: iosClientId,
  isAppleSignInEnabled,
}: SocialSettings): SocialTokenProvider[] {
  const isIos = Platform.OS === 'ios';
  const providers: SocialTokenProvider[] = [];
  if (isIos && isAppleSignInEnabled) providers.push(createAppleTokenProvider());
  if (webClientId && (!isIos || iosClientId)) {
    providers.push(createGoogleTokenProvider({ webClientId, iosClientId }));
  }
  return providers;
}
