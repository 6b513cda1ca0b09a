import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';

import { getErrorCode, RequestError } from '../../domain/account/requestError';
import type { SocialToken, SocialTokenProvider } from '../../ports/socialTokenProvider';

interface GoogleClientIds {
  webClientId: string;
  iosClientId?: string;
}

async function promptForToken(clientIds: GoogleClientIds): Promise<SocialToken | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  // Without this, Google reuses the previous account and never shows its account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  const { idToken } = response.data;
  if (idToken === null) throw new Error('Google returned no idToken; check webClientId');
  return { method: 'google', idToken };
}

export function createGoogleTokenProvider(clientIds: GoogleClientIds): SocialTokenProvider {
  return {
    method: 'google',
    async requestToken() {
      try {
        return await promptForToken(clientIds);
      } catch (error) {
        const code = getErrorCode(error);
        if (code === statusCodes.IN_PROGRESS) return null;
        if (code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) {
          throw new RequestError('provider-unavailable', { cause: error });
        }
        throw error;
      }
    },
  };
}
