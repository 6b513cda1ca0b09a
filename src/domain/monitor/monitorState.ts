import { MINUTE_MS, SECOND_MS } from '../time/units';
import { getOpenGap } from './gaps';
import type { GapReason, MonitorSession, PauseReason } from './monitorSession';

/** One of the app's own sounds, whoever started it. */
export interface OwnSound {
  title: string;
  /** Null when it plays until it is stopped. */
  endsAt: number | null;
  /** True when the monitor started it in response to a cry. */
  isLullaby: boolean;
  /** True while the system holds it silent, as during a call. */
  isInterrupted: boolean;
}

/** The facts outside the state machine that decide whether it can listen. */
export interface MonitorConditions {
  isForeground: boolean;
  hasPermission: boolean;
  isRecorderOpen: boolean;
  sound: OwnSound | null;
}

export interface MonitorState {
  session: MonitorSession;
  conditions: MonitorConditions;
  /** When `session.state` was entered. */
  enteredAt: number;
  /** `pending` while the microphone is closed or has not delivered its first signal. */
  input: 'pending' | 'live' | 'lost';
  /** When the last signal arrived or, before the first one, when the microphone was requested. */
  lastInputAt: number;
  /** The start of the current unbroken period of listening. */
  listeningSince: number | null;
}

/** What the user is told. `starting` is a listening state whose input is not confirmed yet. */
export type MonitorStatus =
  | { kind: 'starting' | 'listening' | 'detected' | 'stopped' }
  | { kind: 'playing'; title: string; endsAt: number }
  | { kind: 'cooldown'; endsAt: number }
  | { kind: 'sound'; title: string; endsAt: number | null }
  | { kind: 'paused'; reason: PauseReason };

/** Long enough to read and announce "Crying detected". */
export const DETECTED_MS = 1.5 * SECOND_MS;
export const COOLDOWN_MS = 2 * MINUTE_MS;

/** After this time an interrupted sound is stopped, so that the microphone can reopen. */
export const INTERRUPTION_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * An alert makes a sound next to the baby, so faults that often clear by themselves get time to do
 * so. Timers do not run in the background, and the recorder is opened on purpose.
 */
const ALERT_DELAY_MS: Record<PauseReason, number> = {
  background: 0,
  permission: 0,
  interruption: 10 * SECOND_MS,
  noInput: 10 * SECOND_MS,
  recorder: 5 * MINUTE_MS,
};

/** Returns when the current state ends by itself, or Infinity when it does not. */
export function getDeadline({ session, enteredAt }: MonitorState): number {
  switch (session.state) {
    case 'detected':
      return enteredAt + DETECTED_MS;
    case 'playing':
      return enteredAt + session.playMin * MINUTE_MS;
    case 'cooldown':
      return enteredAt + COOLDOWN_MS;
    default:
      return Infinity;
  }
}

export function getGapReason({ conditions, input }: MonitorState): GapReason | null {
  if (!conditions.isForeground) return 'background';
  if (!conditions.hasPermission) return 'permission';
  if (conditions.isRecorderOpen) return 'recorder';
  if (conditions.sound?.isInterrupted) return 'interruption';
  if (conditions.sound && !conditions.sound.isLullaby) return 'sound';
  return input === 'lost' ? 'noInput' : null;
}

export function getStatus(state: MonitorState): MonitorStatus {
  const { session, conditions, input } = state;
  if (session.state === 'stopped') return { kind: 'stopped' };
  const reason = getGapReason(state);
  if (reason !== null && reason !== 'sound') return { kind: 'paused', reason };
  const { sound } = conditions;
  if (sound && !sound.isLullaby) return { kind: 'sound', title: sound.title, endsAt: sound.endsAt };
  if (sound && session.state === 'playing')
    return { kind: 'playing', title: sound.title, endsAt: getDeadline(state) };
  if (session.state === 'cooldown') return { kind: 'cooldown', endsAt: getDeadline(state) };
  if (session.state === 'listening') return { kind: input === 'live' ? 'listening' : 'starting' };
  return { kind: 'detected' };
}

/** The microphone is open during the cooldown too, so a fault shows before listening resumes. */
export function needsMicrophone(state: MonitorState): boolean {
  const { session, conditions } = state;
  if (session.state === 'playing' || session.state === 'stopped' || conditions.sound) return false;
  const reason = getGapReason(state);
  return reason === null || reason === 'noInput';
}

export function needsAlert({ session }: MonitorState): boolean {
  const gap = getOpenGap(session);
  if (!gap || gap.reason === 'sound') return false;
  return session.updatedAt - gap.startedAt >= ALERT_DELAY_MS[gap.reason];
}

export function hasInterruptionTimedOut({ session }: MonitorState): boolean {
  const gap = getOpenGap(session);
  return (
    gap?.reason === 'interruption' && session.updatedAt - gap.startedAt >= INTERRUPTION_TIMEOUT_MS
  );
}
