import { formatCount } from '../text/plural';
import { type DayKey, getDayInterval } from '../time/calendarDay';
import type { DateFormatter } from '../time/dateFormatter';
import { formatDuration } from '../time/duration';
import { formatVolume, type VolumeUnit } from '../units/volume';
import { type DayTotals, getDaytime } from './dayTotals';
import { joinDetails } from './displayFormat';
import { floorToMinute } from '../time/minutes';

export function describeFeeds({ feedCount, bottleMl }: DayTotals, unit: VolumeUnit): string {
  return joinDetails([
    formatCount(feedCount, 'feed'),
    bottleMl > 0 && formatVolume(bottleMl, unit),
  ]);
}

export function describeNursing({ nursingMs }: DayTotals): string {
  return `${formatDuration(nursingMs)} nursing`;
}

export function describePumping({ pumpingMl }: DayTotals, unit: VolumeUnit): string {
  return `${formatVolume(pumpingMl, unit)} pumped`;
}

export function describeSleep({ sleepMs, nightSleepMs }: DayTotals): string {
  if (sleepMs === 0) return 'No sleep logged';
  // The day's part is the remainder after rounding, so that the three figures shown add up.
  const totalMs = floorToMinute(sleepMs);
  const nightMs = floorToMinute(nightSleepMs);
  const parts = [`Night ${formatDuration(nightMs)}`, `day ${formatDuration(totalMs - nightMs)}`];
  return `${formatDuration(totalMs)} sleep\n${joinDetails(parts)}`;
}

export function formatNightHours(day: DayKey, { formatTime }: DateFormatter): string {
  const daytime = getDaytime(getDayInterval(day));
  return `${formatTime(daytime.endAt)} to ${formatTime(daytime.startAt)}`;
}

export function describeDiapers({ diaperCount, diaperCountByKind }: DayTotals): string {
  return joinDetails([
    formatCount(diaperCount, 'diaper'),
    ...Object.entries(diaperCountByKind).map(([kind, count]) => count > 0 && `${count} ${kind}`),
  ]);
}

export function describeRhythm(
  { sleepIntervals, feedStarts }: DayTotals,
  { formatTime }: DateFormatter,
): string {
  const sleepTimes = sleepIntervals.map(
    ({ startAt, endAt }) => `${formatTime(startAt)} to ${formatTime(endAt)}`,
  );
  return [
    sleepTimes.length > 0 ? `Slept ${sleepTimes.join(', ')}` : 'No sleep logged',
    feedStarts.length > 0 ? `Fed at ${feedStarts.map(formatTime).join(', ')}` : 'No feeds logged',
  ].join('\n');
}
