import { requestRecordingPermissionsAsync } from 'expo-audio';

import type { Permission } from '../../ports/permission';

export function createMicrophonePermission(): Permission {
  return {
    // In a browser, expo-audio's getRecordingPermissionsAsync prompts when the status is undetermined.
    async getStatus() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state === 'prompt' ? 'undetermined' : state;
    },
    request: async () => (await requestRecordingPermissionsAsync()).status,
  };
}
