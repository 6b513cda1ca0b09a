import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import type { DayKey } from '../../domain/time/calendarDay';
import { type DayMark, listWeekDays, shiftWeek } from '../../domain/timeline/calendarDays';
import { DayCell } from './DayCell';
import type { DaySelection } from './daySelection';
import { SwipeArea } from './SwipeArea';
import { useDayMarks } from './useDayMarks';

const WeekRow = memo(function WeekRow({
  marks,
  selectedDay,
  today,
  onSelect,
}: DaySelection & { marks: Record<DayKey, DayMark> }): ReactElement {
  return (
    <SwipeArea onSwipe={(step) => onSelect(shiftWeek(selectedDay, step, today))}>
      <View role="radiogroup" aria-label="Days of the week" className="flex-row">
        {Object.entries(marks).map(([day, mark]) => (
          <View key={day} className="flex-1">
            <DayCell
              hasWeekday
              day={day}
              today={today}
              mark={mark}
              isSelected={day === selectedDay}
              onSelect={onSelect}
            />
          </View>
        ))}
      </View>
    </SwipeArea>
  );
});

/**
 * The calendar's closed state. The library's own week view is not used because it adds
 * recyclerlistview and all of lodash to the bundle.
 */
export function WeekStrip(selection: DaySelection): ReactElement {
  const { selectedDay } = selection;
  const { firstWeekday } = useDateFormatter().locale;
  const days = useMemo(() => listWeekDays(selectedDay, firstWeekday), [selectedDay, firstWeekday]);
  return <WeekRow marks={useDayMarks(days)} {...selection} />;
}
