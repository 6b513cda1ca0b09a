import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DevicePorts } from '../../ports/ports';
import { createAppLifecycle } from './appLifecycle';
import { createAudioOutput } from './audioOutput';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createFileExchange } from './fileExchange';
import { createHaptics } from './haptics';
import { getLocale } from './locale';
import { createMicrophone } from './microphone';
import { createMicrophonePermission } from './microphonePermission';
import { createNotifier } from './notifier';
import { createPrinter } from './printer';
import { acquireStorageLock } from './storageLock';
import { openSystemSettings } from './systemSettings';
import { createTextSharing } from './textSharing';
import { createVoiceRecorder } from './voiceRecorder';
import { createWakeLock } from './wakeLock';

export function createDevicePorts(): DevicePorts {
  return {
    keyValueStorage: AsyncStorage,
    clock: createClock(),
    lifecycle: createAppLifecycle(),
    connectivity: createConnectivity(),
    haptics: createHaptics(),
    notifier: createNotifier(),
    textSharing: createTextSharing(),
    printer: createPrinter(),
    fileExchange: createFileExchange(),
    audioOutput: createAudioOutput(),
    voiceRecorder: createVoiceRecorder(),
    microphone: createMicrophone(),
    microphonePermission: createMicrophonePermission(),
    wakeLock: createWakeLock(),
    createId: () => randomUUID(),
    getLocale,
    acquireStorageLock,
    openSystemSettings,
  };
}
