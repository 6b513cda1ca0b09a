import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { DIGITAL_SILENCE_DB } from '../../domain/cry/frames';
import type { ActiveRecording, VoiceRecorder } from '../../ports/voiceRecorder';
import { setAudioMode } from './audioMode';

const WAKE_LOCK_TAG = 'voice-recorder';

function getTakeDirectory(): Directory {
  return new Directory(Paths.cache, 'voice-takes');
}

/** The native constructor takes the platform's options at the top level. */
function getRecorderOptions(): RecordingOptions {
  const preset = RecordingPresets.HIGH_QUALITY;
  const platformOptions = Platform.OS === 'ios' ? preset.ios : preset.android;
  return { ...preset, ...platformOptions, numberOfChannels: 1, isMeteringEnabled: true };
}

/** Frees `recorder` and deletes its output file unless that was moved. */
async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  const outputFile = recorder.uri ? new File(recorder.uri) : null;
  recorder.release();
  if (outputFile?.exists) outputFile.delete();
  // A failure here must not discard the take, and every playback sets the audio mode again.
  await Promise.allSettled([setAudioMode('playback'), deactivateKeepAwake(WAKE_LOCK_TAG)]);
}

async function finishTake(recorder: AudioRecorder): Promise<string> {
  try {
    await recorder.stop();
    if (!recorder.uri) throw new Error('The recorder stopped without an output file');
    const directory = getTakeDirectory();
    directory.create({ idempotent: true });
    const file = new File(recorder.uri);
    await file.move(directory);
    return file.uri;
  } finally {
    await releaseRecorder(recorder);
  }
}

async function startRecording(): Promise<ActiveRecording> {
  await setAudioMode('recording');
  // One recorder per take: iOS can start a recorder that was left prepared.
  const recorder = new AudioModule.AudioRecorder(getRecorderOptions());
  try {
    // The screen would otherwise lock, and end the recording, well before the limit.
    await activateKeepAwakeAsync(WAKE_LOCK_TAG);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  return {
    getStatus() {
      const { isRecording, durationMillis, metering = DIGITAL_SILENCE_DB } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, levelDb: metering };
    },
    stop: () => finishTake(recorder),
  };
}

export function createVoiceRecorder(): VoiceRecorder {
  return {
    start: startRecording,
    async removeTakes() {
      const directory = getTakeDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
