import { createStore } from 'zustand/vanilla';

import { clampValue } from '../../domain/math/clamp';
import { MAX_RECORDING_MS, MIN_RECORDING_MS } from '../../domain/sounds/recordingRules';
import type { Sound } from '../../domain/sounds/sound';
import { SECOND_MS } from '../../domain/time/units';
import type { Unsubscribe } from '../../ports/subscription';
import type { ActiveRecording, RecordingStatus } from '../../ports/voiceRecorder';
import type { PlaybackService } from '../playback/playbackService';
import type { SoundLibrary } from '../playback/soundLibrary';
import type { AccountScope } from '../scope';
import { createSerialQueue } from '../serialQueue';
import type { ReadonlyStore } from '../store';

const LEVEL_INTERVAL_MS = 100;
const PREVIEW_SOUND: Sound = {
  kind: 'voice',
  id: 'take',
  title: 'New recording',
  durationSec: null,
};

interface RecordingProgress {
  durationMs: number;
  /** The input level in dBFS, sampled ten times a second. */
  levelsDb: readonly number[];
}

export interface Take extends RecordingProgress {
  uri: string;
  endedBy: 'user' | 'limit' | 'interruption';
}

export type RecorderProblem = 'permissionDenied' | 'recordingFailed' | 'tooShort';

export type RecorderState =
  | { phase: 'idle'; problem: RecorderProblem | null }
  | ({ phase: 'recording' } & RecordingProgress)
  | { phase: 'review'; take: Take };

/** One visit to the Recorder. Commands run in call order and do nothing in the wrong phase. */
export interface RecorderSession {
  state: ReadonlyStore<RecorderState>;
  /** Asks for the microphone and stops whatever plays. */
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
  previewTake(): Promise<void>;
  /** Rejects and keeps the take when it cannot be stored. */
  saveTake(title: string): Promise<void>;
  /** Releases the microphone and deletes the take, in any phase. */
  discardTake(): Promise<void>;
}

type RecorderDependencies = Pick<
  AccountScope,
  'voiceRecorder' | 'microphonePermission' | 'clock' | 'lifecycle'
> & {
  soundLibrary: SoundLibrary;
  playback: PlaybackService;
};

function addStatus(progress: RecordingProgress, status: RecordingStatus): RecordingProgress {
  return {
    // A recorder that the system has stopped reports a duration of 0.
    durationMs: clampValue(status.durationMs, progress.durationMs, MAX_RECORDING_MS),
    levelsDb: [...progress.levelsDb, status.levelDb],
  };
}

export function createRecorderSession(dependencies: RecorderDependencies): RecorderSession {
  const { voiceRecorder, microphonePermission, clock, lifecycle, soundLibrary, playback } =
    dependencies;
  const state = createStore<RecorderState>(() => ({ phase: 'idle', problem: null }));
  const enqueue = createSerialQueue();
  let activeRecording: ActiveRecording | null = null;
  let cancelLevelTimer: Unsubscribe | undefined;
  let unsubscribeFromLifecycle: Unsubscribe | undefined;

  function resetState(problem: RecorderProblem | null = null): void {
    state.setState({ phase: 'idle', problem }, true);
  }

  function runRecordingStep(step: () => Promise<void>): Promise<void> {
    return enqueue(() =>
      step().catch((error: unknown) => {
        console.warn('Failed to record:', error);
        return clearTake('recordingFailed');
      }),
    );
  }

  function sampleLevel(): void {
    const current = state.getState();
    if (!activeRecording || current.phase !== 'recording') return;
    const status = activeRecording.getStatus();
    const progress = addStatus(current, status);
    const { durationMs } = progress;
    state.setState({ phase: 'recording', ...progress }, true);

    if (durationMs === MAX_RECORDING_MS) void endRecording('limit');
    else if (!status.isRecording) void endRecording('interruption');
    else
      cancelLevelTimer = clock.setTimer(
        sampleLevel,
        Math.min(LEVEL_INTERVAL_MS, MAX_RECORDING_MS - durationMs),
      );
  }

  async function beginRecording(): Promise<void> {
    if (state.getState().phase !== 'idle') return;
    if ((await microphonePermission.request()) !== 'granted') return resetState('permissionDenied');
    await playback.stop();
    activeRecording = await voiceRecorder.start();
    // Android records silence in the background, where the timer for the limit also stops.
    unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
      if (!isForeground) void endRecording('interruption');
    });
    state.setState({ phase: 'recording', durationMs: 0, levelsDb: [] }, true);
    cancelLevelTimer = clock.setTimer(sampleLevel, LEVEL_INTERVAL_MS);
  }

  function releaseMicrophone(recording: ActiveRecording): Promise<string> {
    activeRecording = null;
    cancelLevelTimer?.();
    unsubscribeFromLifecycle?.();
    return recording.stop();
  }

  function endRecording(endedBy: Take['endedBy']): Promise<void> {
    return runRecordingStep(async () => {
      const current = state.getState();
      if (!activeRecording || current.phase !== 'recording') return;
      const { durationMs, levelsDb } = addStatus(current, activeRecording.getStatus());
      const uri = await releaseMicrophone(activeRecording);
      if (durationMs < MIN_RECORDING_MS) return clearTake('tooShort');
      state.setState({ phase: 'review', take: { uri, durationMs, levelsDb, endedBy } }, true);
    });
  }

  async function removeTakeFile(): Promise<void> {
    if (activeRecording) await releaseMicrophone(activeRecording);
    await playback.stop('preview');
    await voiceRecorder.removeTakes();
  }

  /** Never rejects: a take that cannot be deleted now is deleted at the next launch. */
  async function clearTake(problem: RecorderProblem | null = null): Promise<void> {
    await removeTakeFile().catch((error: unknown) =>
      console.warn('Failed to remove the take:', error),
    );
    playback.dismissFailure();
    resetState(problem);
  }

  function runWithTake(task: (take: Take) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      const current = state.getState();
      if (current.phase === 'review') await task(current.take);
    });
  }

  return {
    state,
    startRecording: () => runRecordingStep(beginRecording),
    stopRecording: () => endRecording('user'),
    previewTake: () =>
      runWithTake(async ({ uri }) => {
        await playback.play({ sound: PREVIEW_SOUND, owner: 'preview', endsAt: null, takeUri: uri });
      }),
    saveTake: (title) =>
      runWithTake(async ({ uri, durationMs }) => {
        await soundLibrary.saveRecording({
          title,
          tempUri: uri,
          durationSec: durationMs / SECOND_MS,
        });
        await clearTake();
      }),
    discardTake: () => enqueue(() => clearTake()),
  };
}
