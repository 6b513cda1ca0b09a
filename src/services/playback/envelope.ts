import { clampValue } from '../../domain/math/clamp';
import { getEndFadeMs, getFadeGain } from '../../domain/sounds/gain';
import { SECOND_MS } from '../../domain/time/units';
import type { Clock } from '../../ports/clock';
import type { Unsubscribe } from '../../ports/subscription';

const FADE_STEP_MS = 25;
const IDLE_STEP_MS = SECOND_MS;

interface EnvelopeOptions {
  clock: Clock;
  onGain: (gain: number) => void;
  onDeadline: () => void;
  /** The wall clock was set back, and the deadline moved with it to keep the remaining time. */
  onDeadlineShift: (endsAt: number) => void;
}

/** The gain of one playback over time: its fades and its deadline. */
interface Envelope {
  /** Rises from silence. */
  fadeIn(durationMs: number): void;
  /** Resolves once silent. */
  fadeOut(durationMs: number): Promise<void>;
  /** Drops to silence at once. The deadline stays. */
  mute(): void;
  setDeadline(endsAt: number | null): void;
  /**
   * Re-evaluates the fade and the deadline. A timer calls it, but timers are suspended on a locked
   * Android phone, so the owner must also call it on every status event of the output.
   */
  update(): void;
}

export function createEnvelope({
  clock,
  onGain,
  onDeadline,
  onDeadlineShift,
}: EnvelopeOptions): Envelope {
  let progress = 0;
  let progressPerMs = 0;
  let deadline: { endsAt: number; fadeMs: number } | null = null;
  let updatedAt = 0;
  let cancelTimer: Unsubscribe | undefined;
  const silenceListeners: (() => void)[] = [];

  function scheduleUpdate(isEnding: boolean): void {
    const isFading = progressPerMs > 0 ? progress < 1 : progress > 0;
    cancelTimer?.();
    if (isFading || isEnding) cancelTimer = clock.setTimer(update, FADE_STEP_MS);
    else if (deadline) cancelTimer = clock.setTimer(update, IDLE_STEP_MS);
  }

  function update(): void {
    const now = clock.getTime();
    const elapsedMs = now - updatedAt;
    updatedAt = now;
    if (deadline && elapsedMs < 0) deadline.endsAt += elapsedMs;

    // At least one step per update, so a change of the wall clock cannot stall a fade.
    progress = clampValue(progress + progressPerMs * Math.max(elapsedMs, FADE_STEP_MS), 0, 1);
    const endProgress = deadline ? (deadline.endsAt - now) / deadline.fadeMs : 1;
    onGain(getFadeGain(progress) * getFadeGain(endProgress));
    scheduleUpdate(endProgress < 1);

    if (progress === 0) silenceListeners.splice(0).forEach((listener) => listener());
    if (endProgress <= 0) onDeadline();
    else if (deadline && elapsedMs < 0) onDeadlineShift(deadline.endsAt);
  }

  function startFade(initialProgress: number, nextProgressPerMs: number): void {
    progress = initialProgress;
    progressPerMs = nextProgressPerMs;
    updatedAt = clock.getTime();
    update();
  }

  return {
    fadeIn: (durationMs) => startFade(0, 1 / durationMs),
    fadeOut: (durationMs) =>
      new Promise((resolve) => {
        silenceListeners.push(resolve);
        startFade(progress, -1 / durationMs);
      }),
    mute: () => startFade(0, 0),
    setDeadline(endsAt) {
      updatedAt = clock.getTime();
      deadline =
        endsAt === null
          ? null
          : { endsAt, fadeMs: Math.max(getEndFadeMs(endsAt - updatedAt), FADE_STEP_MS) };
    },
    update,
  };
}
