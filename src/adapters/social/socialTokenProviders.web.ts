import type { SocialTokenProvider } from '../../ports/socialTokenProvider';
import { createPopupProvider } from '../firebase/popupProvider';
import type { SocialSettings } from './socialSettings';

export function createSocialTokenProviders(settings: SocialSettings): SocialTokenProvider[] {
  const providers: SocialTokenProvider[] = [];
  if (settings.isAppleSignInEnabled) providers.push(createPopupProvider('apple'));
  if (settings.googleWebClientId) providers.push(createPopupProvider('google'));
  return providers;
}
