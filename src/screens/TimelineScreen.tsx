import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback, useState } from 'react';

import { Screen } from '../components/common/Screen';
import { DayList } from '../components/timeline/DayList';
import { TimelineHeader } from '../components/timeline/TimelineHeader';
import { useToday } from '../context/time';
import type { DayKey } from '../domain/time/calendarDay';

/** Without a `day`, the screen shows today and follows it past midnight. */
type TimelineScreenProps = BottomTabScreenProps<
  { Timeline: { day: DayKey } | undefined },
  'Timeline'
>;

export function TimelineScreen({ route, navigation }: TimelineScreenProps): ReactElement {
  const today = useToday();
  const [isMonthOpen, setIsMonthOpen] = useState(false);

  const selectDay = useCallback(
    (day: DayKey) => {
      navigation.setParams({ day: day === today ? undefined : day });
      setIsMonthOpen(false);
    },
    [navigation, today],
  );
  const calendarProps = {
    selectedDay: route.params?.day ?? today,
    today,
    isMonthOpen,
    onSelect: selectDay,
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <TimelineHeader {...calendarProps} onToggleMonth={() => setIsMonthOpen(!isMonthOpen)} />
      }
    >
      <DayList {...calendarProps} />
    </Screen>
  );
}
