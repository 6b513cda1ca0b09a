import type { StoreApi } from 'zustand/vanilla';

import { createCryDetector } from '../../domain/cry/cryDetector';
import { DIGITAL_SILENCE_DB, measureLevelDb } from '../../domain/cry/frames';
import { needsMicrophone } from '../../domain/monitor/monitorState';
import { appendFrames, type RoomLevels } from '../../domain/monitor/roomLevels';
import { SECOND_MS } from '../../domain/time/units';
import type { MicrophoneBuffer } from '../../ports/microphone';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { AccountScope } from '../scope';
import type { MonitorRun } from './monitorRun';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

export type MicrophoneDependencies = Pick<AccountScope, 'microphone' | 'microphonePermission'>;

interface MicrophoneOptions {
  levels: StoreApi<RoomLevels>;
  /** False in the room test, which reports a cry but starts no lullaby. */
  isTriggerEnabled: boolean;
}

/** Keeps the microphone open while `run` needs it, restarts it when it fails, and analyses its input. */
export function connectMicrophone(
  run: MonitorRun,
  { microphone, microphonePermission }: MicrophoneDependencies,
  { levels, isTriggerEnabled }: MicrophoneOptions,
): Unsubscribe {
  const { sensitivity, isRecogniserOn } = run.state.getState().session;
  const detector = createCryDetector({ sensitivity, useRecogniser: isRecogniserOn });
  let isOpen = false;
  let isAnalysing = false;
  let lastRetryAt = -Infinity;

  function handleBuffer({ samples, sampleRate }: MicrophoneBuffer): void {
    if (!isAnalysing) {
      // The detector is bypassed, so crying during the cooldown cannot lift the baseline.
      if (measureLevelDb(samples) > DIGITAL_SILENCE_DB)
        run.dispatch({ type: 'signal', isCrying: false });
      return;
    }
    const frames = detector.processSamples(samples, sampleRate);
    if (frames.every((frame) => frame.isDigitalSilence)) return;
    levels.setState(appendFrames(levels.getState(), frames), true);
    const isCrying = isTriggerEnabled && frames.some((frame) => frame.verdict === 'crying');
    run.dispatch({ type: 'signal', isCrying });
  }

  async function checkPermission(): Promise<void> {
    const hasPermission = (await microphonePermission.getStatus()) !== 'denied';
    run.dispatch({ type: 'conditionsChanged', changes: { hasPermission } });
  }

  /** A failure to open needs no handling here: the input times out, which pauses the run. */
  function setOpen(shouldBeOpen: boolean): void {
    isOpen = shouldBeOpen;
    if (isOpen) runInBackground('open the microphone', microphone.open(handleBuffer));
    else runInBackground('close the microphone', microphone.close());
  }

  function resetAnalysis(): void {
    detector.resetWindow();
    levels.setState([], true);
  }

  function reconcileMicrophone(): void {
    const state = run.state.getState();
    const { session, conditions, input } = state;
    if (needsMicrophone(state) !== isOpen) setOpen(!isOpen);

    const shouldAnalyse = isOpen && session.state === 'listening' && input !== 'lost';
    if (shouldAnalyse && !isAnalysing) resetAnalysis();
    isAnalysing = shouldAnalyse;

    const hasFault = input === 'lost' || !conditions.hasPermission;
    if (hasFault && Math.abs(session.updatedAt - lastRetryAt) >= RETRY_INTERVAL_MS) {
      lastRetryAt = session.updatedAt;
      runInBackground('check the microphone permission', checkPermission());
      if (isOpen) setOpen(true);
    }
  }

  reconcileMicrophone();
  return run.state.subscribe(reconcileMicrophone);
}
