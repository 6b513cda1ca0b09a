import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import type { Permission, PermissionStatus } from '../../ports/permission';

async function getStatus(): Promise<PermissionStatus> {
  return (await getRecordingPermissionsAsync()).status;
}

export function createMicrophonePermission(): Permission {
  return {
    getStatus,
    async request() {
      // A request can pause the Android activity, which reads as leaving the app.
      if ((await getStatus()) === 'granted') return 'granted';
      return (await requestRecordingPermissionsAsync()).status;
    },
  };
}
