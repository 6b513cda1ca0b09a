import { formatCount } from '../text/plural';
import { formatDuration } from '../time/duration';
import type { CryEvent, Gap, GapReason, MonitorSession } from './monitorSession';

interface SessionSummary {
  durationMs: number;
  cryCount: number;
  lullabyCount: number;
  /** Whether the room was quiet after the cries: "Yes", "No", "2 of 3" or "Unknown". */
  quietAfterwards: string;
}

/** One row of a session's event list. */
export interface SessionEntry {
  kind: 'cry' | 'pause' | 'sound';
  occurredAt: number;
  title: string;
  detail: string;
}

const GAP_CAUSES: Record<GapReason, string> = {
  background: 'App not on screen',
  permission: 'Microphone access off',
  recorder: 'Voice recorder open',
  interruption: 'Call or another app',
  noInput: 'No microphone input',
  sound: 'Not listening',
};

const OUTCOME_SUFFIXES: Record<CryEvent['outcome'], string> = {
  unknown: '',
  quiet: ' · quiet afterwards',
  criedAgain: ' · cried again',
};

function describeOutcomes(cries: readonly CryEvent[]): string {
  if (cries.every((cry) => cry.outcome === 'unknown')) return 'Unknown';
  const quietCount = cries.filter((cry) => cry.outcome === 'quiet').length;
  if (quietCount === 0) return 'No';
  return quietCount === cries.length ? 'Yes' : `${quietCount} of ${cries.length}`;
}

export function summariseSession({
  startedAt,
  updatedAt,
  triggers,
  cries,
}: MonitorSession): SessionSummary {
  return {
    durationMs: Math.max(updatedAt - startedAt, 0),
    cryCount: triggers,
    lullabyCount: cries.filter((cry) => cry.playedMs !== 0 && !cry.hasPlaybackFailed).length,
    quietAfterwards: describeOutcomes(cries),
  };
}

function describeLullaby({ playedMs, hasPlaybackFailed }: CryEvent): string {
  if (hasPlaybackFailed) return 'The lullaby could not play';
  if (playedMs === null) return 'Lullaby started';
  return playedMs === 0 ? 'No lullaby' : `Played ${formatDuration(playedMs)}`;
}

function toCryEntry(cry: CryEvent): SessionEntry {
  const detail = describeLullaby(cry) + OUTCOME_SUFFIXES[cry.outcome];
  return { kind: 'cry', occurredAt: cry.detectedAt, title: 'Crying detected', detail };
}

function toGapEntry({ reason, startedAt, endedAt }: Gap): SessionEntry {
  const cause = GAP_CAUSES[reason];
  const detail =
    endedAt === null ? `${cause} · ongoing` : `${cause} for ${formatDuration(endedAt - startedAt)}`;
  return reason === 'sound'
    ? { kind: 'sound', occurredAt: startedAt, title: 'Sleep sound', detail }
    : { kind: 'pause', occurredAt: startedAt, title: 'Could not listen', detail };
}

/** Returns the cries and gaps of a session, newest first. */
export function listSessionEntries({
  cries,
  gaps,
}: Pick<MonitorSession, 'cries' | 'gaps'>): SessionEntry[] {
  return [...cries.map(toCryEntry), ...gaps.map(toGapEntry)].sort(
    (first, second) => second.occurredAt - first.occurredAt,
  );
}

/** Formats `session` as "7 h 32 min · 2 cries". */
export function describeSession(session: MonitorSession): string {
  const { durationMs, cryCount } = summariseSession(session);
  const cryText = cryCount === 0 ? 'no crying heard' : formatCount(cryCount, 'cry', 'cries');
  return `${formatDuration(durationMs)} · ${cryText}${session.wasKilled ? ' · app closed' : ''}`;
}
