import { BREAST_SIDE_LABELS, DIAPER_KIND_LABELS } from '../editor/choiceLabels';
import { type CareEvent, getActiveDuration } from '../events/careEvent';
import { EVENT_KIND_LABELS, getEventKind } from '../events/eventKinds';
import { toDayKey } from '../time/calendarDay';
import { formatDuration } from '../time/duration';
import { MINUTE_MS } from '../time/units';
import { type DisplayFormat, joinDetails, type OptionalText } from '../totals/displayFormat';
import { formatGrowth, GROWTH_FIELDS, GROWTH_MEASURES } from '../units/growth';
import { formatVolume } from '../units/volume';
import type { TimelineEntry } from './dayTimeline';

interface EntryText {
  title: string;
  time: string;
  /** Empty when the event has nothing but a time and a note. */
  details: string;
  /** Relates the event to its day: the gap since the previous feed, or a sleep's share. */
  context: string | null;
}

function listSleepDetails(event: CareEvent, format: DisplayFormat): OptionalText[] {
  const endAt = event.endAt ?? event.startAt;
  const activeMs = getActiveDuration(event);
  const pausedMs = endAt - event.startAt - activeMs;
  return [
    formatDuration(activeMs),
    `until ${format.formatTime(endAt)}`,
    pausedMs >= MINUTE_MS && `awake ${formatDuration(pausedMs)}`,
  ];
}

function listSidesAndDuration(event: CareEvent): OptionalText[] {
  const { leftMs, rightMs, breastSide, endAt } = event;
  if (leftMs && rightMs)
    return [`Left ${formatDuration(leftMs)}`, `right ${formatDuration(rightMs)}`];
  return [
    breastSide && (breastSide === 'both' ? 'Both sides' : BREAST_SIDE_LABELS[breastSide]),
    endAt !== null && formatDuration(getActiveDuration(event)),
  ];
}

function listMeasurements(event: CareEvent, { growthSystem }: DisplayFormat): OptionalText[] {
  return GROWTH_FIELDS.map((field) => {
    const value = event[field];
    return (
      value !== null &&
      `${GROWTH_MEASURES[field].label} ${formatGrowth(field, value, growthSystem)}`
    );
  });
}

function listDetails(event: CareEvent, format: DisplayFormat): OptionalText[] {
  if (event.type === 'sleep') return listSleepDetails(event, format);
  return [
    event.amountMl !== null && formatVolume(event.amountMl, format.volumeUnit),
    event.diaperKind && DIAPER_KIND_LABELS[event.diaperKind],
    event.dose,
    ...listSidesAndDuration(event),
    ...listMeasurements(event, format),
  ];
}

function describeContext({ dayShareMs, feedGapMs }: TimelineEntry): string | null {
  if (dayShareMs !== null) return `${formatDuration(dayShareMs)} of it on this day`;
  return feedGapMs !== null && feedGapMs >= MINUTE_MS
    ? `${formatDuration(feedGapMs)} after the last feed`
    : null;
}

export function describeEntry(entry: TimelineEntry, format: DisplayFormat): EntryText {
  const { event, startsOnEarlierDay } = entry;
  const time = format.formatTime(event.startAt);
  return {
    title: event.medicineName ?? EVENT_KIND_LABELS[getEventKind(event)],
    time: startsOnEarlierDay
      ? `${format.formatDay(toDayKey(event.startAt), 'weekday')} ${time}`
      : time,
    details: joinDetails(listDetails(event, format)),
    context: describeContext(entry),
  };
}
