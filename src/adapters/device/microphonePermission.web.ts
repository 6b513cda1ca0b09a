import { getRecordingPermissionsAsync } from 'expo-audio';

import type { Permission, PermissionStatus } from '../../ports/permission';

async function getStatus(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** In a browser, expo-audio's `getRecordingPermissionsAsync` prompts if undetermined, so it is the request. */
export function createMicrophonePermission(): Permission {
  return { getStatus, request: async () => (await getRecordingPermissionsAsync()).status };
}
