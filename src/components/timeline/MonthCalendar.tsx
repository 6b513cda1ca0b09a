import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useDateFormatter } from '../../context/dateFormat';
import { createRequiredContext } from '../../context/requiredContext';
import type { DayKey } from '../../domain/time/calendarDay';
import {
  type DayMark,
  getMonthStart,
  listMonthDays,
  listWeekDays,
} from '../../domain/timeline/calendarDays';
import { announceMessage } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DayCell } from './DayCell';
import type { DaySelection } from './daySelection';
import { SwipeArea } from './SwipeArea';
import { useDayMarks } from './useDayMarks';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

// The library passes only its own props to `dayComponent`.
const [MonthContext, useMonth] = createRequiredContext<
  DaySelection & { marks: Record<DayKey, DayMark> }
>('MonthContext');

function MonthDay({ date }: { date?: DateData }): ReactElement | null {
  const { marks, selectedDay, today, onSelect } = useMonth();
  if (!date) return null;
  const day = date.dateString;
  return (
    <DayCell
      day={day}
      today={today}
      mark={marks[day]}
      isSelected={day === selectedDay}
      onSelect={onSelect}
    />
  );
}

/** Replaces the library's header, whose names do not follow the device's locale. */
function WeekdayNames(): ReactElement {
  const { formatDay, locale } = useDateFormatter();
  const { today } = useMonth();
  return (
    <View aria-hidden className="flex-row pb-1">
      {listWeekDays(today, locale.firstWeekday).map((day) => (
        <AppText
          key={day}
          variant="tiny"
          tone="muted"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {formatDay(day, 'weekday')}
        </AppText>
      ))}
    </View>
  );
}

export function MonthCalendar(selection: DaySelection): ReactElement {
  const { formatDay, locale } = useDateFormatter();
  const [monthStart, setMonthStart] = useState(getMonthStart(selection.selectedDay));
  const marks = useDayMarks(useMemo(() => listMonthDays(monthStart), [monthStart]));
  const monthName = formatDay(monthStart, 'month');

  function shiftMonth(monthCount: number): void {
    const nextMonthStart = getMonthStart(monthStart, monthCount);
    setMonthStart(nextMonthStart);
    announceMessage(formatDay(nextMonthStart, 'month'));
  }

  return (
    <Card padding="none" className="px-1">
      <View className="flex-row items-center">
        <IconButton
          variant="link"
          icon="chevron-back"
          label="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <AppText variant="label" role="heading" aria-level={2} className="flex-1 text-center">
          {monthName}
        </AppText>
        <IconButton
          variant="link"
          icon="chevron-forward"
          label="Next month"
          onPress={() => shiftMonth(1)}
        />
      </View>
      <SwipeArea onSwipe={shiftMonth}>
        <View role="radiogroup" aria-label={monthName}>
          <MonthContext value={{ ...selection, marks }}>
            <Calendar
              key={monthStart}
              current={monthStart}
              firstDay={locale.firstWeekday}
              hideExtraDays
              customHeader={WeekdayNames}
              dayComponent={MonthDay}
              theme={CALENDAR_THEME}
              style={CALENDAR_STYLE}
            />
          </MonthContext>
        </View>
      </SwipeArea>
      <Button
        variant="link"
        label="Go to today"
        onPress={() => selection.onSelect(selection.today)}
      />
    </Card>
  );
}
