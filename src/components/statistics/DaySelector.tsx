import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useDateFormatter } from '../../context/dateFormat';
import type { DayStatistics } from '../../domain/statistics/periodStatistics';
import type { DayKey } from '../../domain/time/calendarDay';
import { announceMessage } from '../../ui/announce';
import { SelectionDetails } from '../charts/SelectionDetails';

interface DaySelectorProps {
  days: readonly DayStatistics[];
  describeDay: (day: DayStatistics) => string;
  renderChart: (selectedIndex: number | null, onSelect: (index: number) => void) => ReactElement;
}

/** Holds a chart's selected day, shows its figures, and leads to its Timeline. */
export function DaySelector({ days, describeDay, renderChart }: DaySelectorProps): ReactElement {
  const navigation = useNavigation();
  const { formatDay } = useDateFormatter();
  const [selectedDay, setSelectedDay] = useState<DayKey | null>(null);
  const foundIndex = days.findIndex(({ day }) => day === selectedDay);
  const selectedIndex = foundIndex < 0 ? null : foundIndex;

  function toggleSelection(index: number): void {
    if (index === selectedIndex) return setSelectedDay(null);
    setSelectedDay(days[index].day);
    announceMessage(`${formatDay(days[index].day, 'long')}: ${describeDay(days[index])}`);
  }

  function openTimeline(day: DayKey): void {
    navigation.navigate('Tabs', { screen: 'Timeline', params: { day } });
  }

  return (
    <>
      {renderChart(selectedIndex, toggleSelection)}
      {selectedIndex !== null && (
        <SelectionDetails
          title={formatDay(days[selectedIndex].day, 'long')}
          details={describeDay(days[selectedIndex])}
          itemName="day"
          index={selectedIndex}
          itemCount={days.length}
          onSelect={toggleSelection}
          action={{ label: 'Open this day', onPress: () => openTimeline(days[selectedIndex].day) }}
        />
      )}
    </>
  );
}
