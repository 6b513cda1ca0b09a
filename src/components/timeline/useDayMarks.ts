import { useMemo } from 'react';

import { useFocusedEventRange } from '../../context/focusedEvents';
import { type DayKey, getDayInterval } from '../../domain/time/calendarDay';
import { type DayMark, getDayMark } from '../../domain/timeline/calendarDays';

/** Returns the mark of each entry of `days`, which must be consecutive and memoised. */
export function useDayMarks(days: readonly DayKey[]): Record<DayKey, DayMark> {
  const { events } = useFocusedEventRange(getDayInterval(days[0], days.at(-1)));
  return useMemo(
    () => Object.fromEntries(days.map((day) => [day, getDayMark(events, day)])),
    [days, events],
  );
}
