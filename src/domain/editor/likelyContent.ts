import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { type BreastSide, createEventContent, type EventContent } from '../events/careEvent';
import { type EventKind, getEventKind, getEventType } from '../events/eventKinds';
import { findLastNursingSide, getOtherSide } from '../stopwatch/nursingSides';
import { type DayKey, getDayStart } from '../time/calendarDay';
import { hasSection } from './editorLayouts';
import { floorToMinute } from '../time/minutes';

export interface NewEventRequest {
  kind: EventKind;
  /** Defaults to today. */
  day?: DayKey;
  medicineName?: string;
}

/** Returns the current time of day on `day`. */
function getLikelyStart(day: DayKey | undefined, now: number): number {
  const dayOffset = day === undefined ? 0 : differenceInCalendarDays(getDayStart(day), now);
  return dayOffset === 0 ? now : floorToMinute(addDays(now, dayOffset).getTime());
}

function getLikelySide(sameKindEvents: readonly EventContent[]): BreastSide {
  const lastSide = findLastNursingSide(sameKindEvents);
  return lastSide && sameKindEvents.at(-1)?.breastSide !== 'both' ? getOtherSide(lastSide) : 'both';
}

/** Returns what a new event most likely holds, judged by `recentEvents` (oldest first). */
export function createLikelyContent(
  { kind, day, medicineName }: NewEventRequest,
  recentEvents: readonly EventContent[],
  now: number,
): EventContent {
  const sameKindEvents = recentEvents.filter((event) => getEventKind(event) === kind);
  const lastAmountMl = sameKindEvents.findLast(({ amountMl }) => amountMl !== null)?.amountMl;
  return createEventContent({
    type: getEventType(kind),
    startAt: getLikelyStart(day, now),
    amountMl: hasSection(kind, 'amount') ? (lastAmountMl ?? null) : null,
    breastSide: hasSection(kind, 'side') ? getLikelySide(sameKindEvents) : null,
    diaperKind: hasSection(kind, 'diaper') ? 'wet' : null,
    medicineName: medicineName ?? null,
  });
}
