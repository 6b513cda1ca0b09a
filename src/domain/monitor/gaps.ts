import { SECOND_MS } from '../time/units';
import type { Gap, GapReason, MonitorSession } from './monitorSession';

/** No cry fits into a shorter gap, so it is not listed. */
const MIN_GAP_MS = SECOND_MS;

/** Bounds the size of a session whose microphone fails over and over. */
export const MAX_GAP_COUNT = 50;

export function getOpenGap(session: MonitorSession): Gap | null {
  const lastGap = session.gaps.at(-1);
  return lastGap?.endedAt === null ? lastGap : null;
}

export function closeGap(session: MonitorSession, endedAt: number): MonitorSession {
  const gap = getOpenGap(session);
  if (!gap) return session;
  const earlierGaps = session.gaps.slice(0, -1);
  const durationMs = endedAt - gap.startedAt;
  if (durationMs < MIN_GAP_MS) return { ...session, gaps: earlierGaps };
  return {
    ...session,
    gaps: [...earlierGaps, { ...gap, endedAt }],
    pausedMs: session.pausedMs + (gap.reason === 'sound' ? 0 : durationMs),
  };
}

/** Makes `reason` the reason of the open gap from `changedAt` on; null leaves no gap open. */
export function setGapReason(
  session: MonitorSession,
  reason: GapReason | null,
  changedAt: number,
): MonitorSession {
  const openGap = getOpenGap(session);
  if (reason === openGap?.reason) return session;
  if (reason === 'permission' && openGap?.reason === 'noInput') {
    // A revoked permission first shows as missing input, so this is the same gap.
    return { ...session, gaps: [...session.gaps.slice(0, -1), { ...openGap, reason }] };
  }
  const closedSession = closeGap(session, changedAt);
  if (reason === null) return closedSession;
  const gaps = [...closedSession.gaps, { reason, startedAt: changedAt, endedAt: null }];
  return { ...closedSession, gaps: gaps.slice(-MAX_GAP_COUNT) };
}
