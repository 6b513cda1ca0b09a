import { MINUTE_MS, SECOND_MS } from '../time/units';
import { closeGap, setGapReason } from './gaps';
import { type CryEvent, type MonitorSession, updateLastCry } from './monitorSession';
import type { MonitorSettings } from './monitorSettings';
import {
  getDeadline,
  getGapReason,
  getStatus,
  type MonitorConditions,
  type MonitorState,
  needsMicrophone,
} from './monitorState';

/** How long the input may be missing or all zeros. Opening the device takes longer than a buffer. */
export const INPUT_TIMEOUT_MS = { live: 2 * SECOND_MS, pending: 5 * SECOND_MS };

/** Listening this long without a cry counts as "quiet afterwards". */
export const QUIET_PERIOD_MS = MINUTE_MS;

/** An app that was suspended right after a cry starts no lullaby after this delay. */
const MAX_LULLABY_DELAY_MS = MINUTE_MS;

export type MonitorAction =
  | { type: 'tick' }
  /** The microphone delivered something other than digital silence. */
  | { type: 'signal'; isCrying: boolean }
  | { type: 'conditionsChanged'; changes: Partial<MonitorConditions> }
  /** The lullaby was stopped or replaced before its deadline. */
  | { type: 'lullabyEnded' }
  | { type: 'lullabyFailed' }
  | { type: 'stop' };

export function createMonitorState(
  id: string,
  settings: MonitorSettings,
  conditions: MonitorConditions,
  now: number,
): MonitorState {
  const session: MonitorSession = {
    ...settings,
    id,
    startedAt: now,
    updatedAt: now,
    endedAt: null,
    wasKilled: false,
    state: 'listening',
    triggers: 0,
    cries: [],
    gaps: [],
    pausedMs: 0,
  };
  return reconcileState(
    {
      session,
      conditions,
      enteredAt: now,
      input: 'pending',
      lastInputAt: now,
      listeningSince: null,
    },
    now,
  );
}

/** Ends `session` at the last instant at which it is known to have run. */
export function endSession(session: MonitorSession): MonitorSession {
  return { ...closeGap(session, session.updatedAt), state: 'stopped', endedAt: session.updatedAt };
}

/** Brings the input, the open gap and `listeningSince` in line with a change made at `changedAt`. */
function reconcileState(state: MonitorState, changedAt: number): MonitorState {
  const nextState: MonitorState = needsMicrophone(state)
    ? state
    : { ...state, input: 'pending', lastInputAt: changedAt };
  const isListening = getStatus(nextState).kind === 'listening';
  return {
    ...nextState,
    session: {
      ...setGapReason(state.session, getGapReason(nextState), changedAt),
      updatedAt: changedAt,
    },
    listeningSince: isListening ? (state.listeningSince ?? changedAt) : null,
  };
}

function enterState(
  state: MonitorState,
  name: MonitorSession['state'],
  enteredAt: number,
): MonitorState {
  return { ...state, session: { ...state.session, state: name }, enteredAt };
}

function enterCooldown(state: MonitorState, enteredAt: number): MonitorState {
  const playedMs = state.session.state === 'playing' ? enteredAt - state.enteredAt : 0;
  const session = updateLastCry(state.session, { playedMs });
  return enterState({ ...state, session }, 'cooldown', enteredAt);
}

function resolveLastCry(session: MonitorSession, outcome: CryEvent['outcome']): MonitorSession {
  return session.cries.at(-1)?.outcome === 'unknown'
    ? updateLastCry(session, { outcome })
    : session;
}

function recordCry(state: MonitorState, now: number): MonitorState {
  const session = resolveLastCry(state.session, 'criedAgain');
  const cry: CryEvent = {
    detectedAt: now,
    playedMs: null,
    hasPlaybackFailed: false,
    outcome: 'unknown',
  };
  const changes = { triggers: session.triggers + 1, cries: [...session.cries, cry] };
  return enterState({ ...state, session: { ...session, ...changes } }, 'detected', now);
}

/** Keeps every running period at its length when the wall clock has been set back. */
function compensateClockChange(state: MonitorState, now: number): MonitorState {
  const offsetMs = now - state.session.updatedAt;
  if (offsetMs >= 0) return state;
  const gaps = state.session.gaps.map((gap) =>
    gap.endedAt === null ? { ...gap, startedAt: gap.startedAt + offsetMs } : gap,
  );
  return {
    ...state,
    session: { ...state.session, gaps },
    enteredAt: state.enteredAt + offsetMs,
    lastInputAt: state.lastInputAt + offsetMs,
    listeningSince: state.listeningSince === null ? null : state.listeningSince + offsetMs,
  };
}

function applyInputTimeout(state: MonitorState, now: number): MonitorState {
  if (state.input === 'lost' || !needsMicrophone(state)) return state;
  if (now - state.lastInputAt < INPUT_TIMEOUT_MS[state.input]) return state;
  return reconcileState({ ...state, input: 'lost' }, state.lastInputAt);
}

function applyDeadlines(state: MonitorState, now: number): MonitorState {
  const deadline = getDeadline(state);
  if (now < deadline) return state;
  if (state.session.state === 'cooldown') return enterState(state, 'listening', deadline);
  const isLullabyDue = state.session.state === 'detected' && now - deadline < MAX_LULLABY_DELAY_MS;
  return isLullabyDue
    ? enterState(state, 'playing', now)
    : applyDeadlines(enterCooldown(state, deadline), now);
}

function applySignal(state: MonitorState, isCrying: boolean, now: number): MonitorState {
  if (!needsMicrophone(state)) return state;
  const liveState: MonitorState = { ...state, input: 'live', lastInputAt: now };
  if (state.session.state !== 'listening') return liveState;
  if (isCrying) return recordCry(liveState, now);
  const isQuiet = now - (state.listeningSince ?? now) >= QUIET_PERIOD_MS;
  return isQuiet ? { ...liveState, session: resolveLastCry(state.session, 'quiet') } : liveState;
}

function applyAction(state: MonitorState, action: MonitorAction, now: number): MonitorState {
  const isHandlingCry = state.session.state === 'detected' || state.session.state === 'playing';
  switch (action.type) {
    case 'tick':
      return state;
    case 'signal':
      return applySignal(state, action.isCrying, now);
    case 'conditionsChanged':
      return { ...state, conditions: { ...state.conditions, ...action.changes } };
    case 'lullabyFailed':
      return isHandlingCry
        ? enterCooldown(
            { ...state, session: updateLastCry(state.session, { hasPlaybackFailed: true }) },
            now,
          )
        : state;
    case 'lullabyEnded':
    case 'stop':
      return isHandlingCry ? enterCooldown(state, now) : state;
  }
}

/**
 * Applies every deadline that has passed by `now`, then `action`. The result does not depend on a
 * timer having fired, because any action advances the time.
 */
export function reduceMonitor(
  previousState: MonitorState,
  action: MonitorAction,
  now: number,
): MonitorState {
  if (previousState.session.state === 'stopped') return previousState;
  let state = compensateClockChange(previousState, now);
  state = applyInputTimeout(state, now);
  state = reconcileState(applyDeadlines(state, now), now);
  state = reconcileState(applyAction(state, action, now), now);
  return action.type === 'stop' ? { ...state, session: endSession(state.session) } : state;
}
