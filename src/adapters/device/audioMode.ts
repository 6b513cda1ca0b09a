import { setAudioModeAsync } from 'expo-audio';

/**
 * Configures the phone's audio session. expo-audio resets every omitted field, so all are passed.
 * `recording` permits call-quality Bluetooth on iOS and is therefore for voice recording only.
 */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: mode === 'recording',
  });
}
