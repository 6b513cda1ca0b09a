import type { LocaleSettings } from '../time/dateFormatter';
import type { TimeInterval } from '../time/interval';
import type { DayTotals } from './dayTotals';
import { getMinuteOfDay, MINUTES_PER_DAY } from '../time/minutes';

/** Positions on a 24-hour axis, from 0 to 1. */
export interface DayRhythm {
  sleeps: { start: number; length: number }[];
  feeds: number[];
}

/** Uses the local clock, so that days of 23 and 25 hours line up with the axis. */
function getAxisPosition(instant: number, day: TimeInterval): number {
  return instant >= day.endAt ? 1 : getMinuteOfDay(instant) / MINUTES_PER_DAY;
}

export function getDayRhythm({ interval, sleepIntervals, feedStarts }: DayTotals): DayRhythm {
  return {
    sleeps: sleepIntervals.map(({ startAt, endAt }) => {
      const start = getAxisPosition(startAt, interval);
      // Within the repeated hour of a clock change, the end can read earlier than the start.
      return { start, length: Math.max(getAxisPosition(endAt, interval) - start, 0) };
    }),
    feeds: feedStarts.map((startAt) => getAxisPosition(startAt, interval)),
  };
}

/** Returns the labels of the axis, which are evenly spaced from one end to the other. */
export function listHourLabels({ uses24HourClock }: LocaleSettings): string[] {
  return uses24HourClock ? ['0', '6', '12', '18', '24'] : ['12a', '6a', '12p', '6p', '12a'];
}
