import { estimateNextFeed } from '../estimates/nextFeed';
import { toRhythmHistory } from '../estimates/rhythmHistory';
import { type CareEvent, isFeed } from '../events/careEvent';
import { type EventKind, getEventKind } from '../events/eventKinds';
import type { Baby } from '../family/baby';
import { normalizeMedicineName } from '../medication/medicineName';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { listExpectedDoses } from './expectedDoses';
import { isMedicineMuted, type ReminderSettings } from './reminderSettings';
import { floorToMinute } from '../time/minutes';

export const DOSE_DELAY_MIN = 30;
/** A feed that is this far overdue was probably given and not logged. */
const FEED_EXPIRY_MS = 2 * HOUR_MS;

export interface Reminder {
  /** Stays the same when `fireAt` moves. Each id is delivered at most once. */
  id: string;
  /** A whole minute; in the past when the reminder is due. */
  fireAt: number;
  title: string;
  body: string;
  /** The record that the reminder asks for. */
  subject: { babyId: string; kind: EventKind; medicineName?: string };
}

export interface PlanInput {
  baby: Pick<Baby, 'id' | 'name'>;
  /** Oldest first, without deleted events. */
  events: readonly CareEvent[];
  settings: ReminderSettings;
  /** True while this device is timing a feed. */
  isFeeding: boolean;
  now: number;
  formatTime: (instant: number) => string;
}

/** Starts the id of every reminder of the baby, and of no other notification. */
export function getReminderIdPrefix(babyId: string): string {
  return `reminder_${babyId}_`;
}

function planFeedReminder(input: PlanInput): Reminder[] {
  const { baby, events, settings, now, formatTime } = input;
  const feeds = events.filter(isFeed);
  const estimate = estimateNextFeed(settings.feedMethod, toRhythmHistory(feeds), now);
  if (!estimate || now >= estimate.expectedAt + FEED_EXPIRY_MS) return [];

  const lastFeed = feeds[feeds.length - 1];
  const fireAt = floorToMinute(estimate.expectedAt) - settings.feedLeadMin * MINUTE_MS;
  // Otherwise, with feeds in quick succession, saving a feed would fire its own reminder.
  if (fireAt <= (lastFeed.endAt ?? lastFeed.startAt)) return [];

  return [
    {
      id: `${getReminderIdPrefix(baby.id)}feed_${lastFeed.startAt}`,
      fireAt,
      title: `Feed for ${baby.name}`,
      body: `Next feed is due around ${formatTime(estimate.expectedAt)}`,
      subject: { babyId: baby.id, kind: getEventKind(lastFeed) },
    },
  ];
}

function planDoseReminders({ baby, events, settings, now }: PlanInput): Reminder[] {
  return listExpectedDoses(events, now)
    .filter(({ medicineName, isLogged }) => !isLogged && !isMedicineMuted(settings, medicineName))
    .map(({ medicineName, slotId, usualAt }) => ({
      id: `${getReminderIdPrefix(baby.id)}dose_${slotId}_${normalizeMedicineName(medicineName)}`,
      fireAt: usualAt + DOSE_DELAY_MIN * MINUTE_MS,
      title: `Medicine for ${baby.name}`,
      body: `Today's dose of ${medicineName} not logged yet.`,
      subject: { babyId: baby.id, kind: 'medication', medicineName },
    }));
}

/** Returns the baby's due reminders and those that follow if nothing more is logged, in order. */
export function planReminders(input: PlanInput): Reminder[] {
  const { settings, isFeeding } = input;
  return [
    ...(settings.feedOn && !isFeeding ? planFeedReminder(input) : []),
    ...(settings.medOn ? planDoseReminders(input) : []),
  ].sort((first, second) => first.fireAt - second.fireAt);
}
