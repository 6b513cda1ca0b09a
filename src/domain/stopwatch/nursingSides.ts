import type { EventContent, NursingSide } from '../events/careEvent';
import { getEventKind } from '../events/eventKinds';

export type SideFields = Pick<EventContent, 'breastSide' | 'leftMs' | 'rightMs' | 'lastSide'>;

export function getOtherSide(side: NursingSide): NursingSide {
  return side === 'left' ? 'right' : 'left';
}

/** Returns the side on which the latest nursing session in `events` (oldest first) ended. */
export function findLastNursingSide(events: readonly EventContent[]): NursingSide | null {
  const session = events.findLast((event) => getEventKind(event) === 'nursing');
  if (!session) return null;
  return session.lastSide ?? (session.breastSide === 'both' ? null : session.breastSide);
}

/** Sides alternate from one session to the next; the first session starts on the left. */
export function suggestNursingSide(events: readonly EventContent[]): NursingSide {
  return getOtherSide(findLastNursingSide(events) ?? 'right');
}

/** Describes a timed session. A side without any time does not count as used. */
export function createSideFields(
  lastSide: NursingSide,
  lastSideMs: number,
  otherSideMs: number,
): SideFields {
  if (lastSideMs === 0 && otherSideMs > 0)
    return createSideFields(getOtherSide(lastSide), otherSideMs, 0);
  return {
    breastSide: otherSideMs > 0 ? 'both' : lastSide,
    leftMs: lastSide === 'left' ? lastSideMs : otherSideMs,
    rightMs: lastSide === 'right' ? lastSideMs : otherSideMs,
    lastSide,
  };
}
