import type { ReactElement } from 'react';

import { useDateFormatter } from '../../context/dateFormat';
import { shiftDay } from '../../domain/time/calendarDay';
import { describeSelectedDay } from '../../domain/timeline/calendarDays';
import { joinDetails } from '../../domain/totals/displayFormat';
import { announceMessage } from '../../ui/announce';
import { IconButton } from '../../ui/Button';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { AddRecordButton } from './AddRecordButton';
import type { DaySelection } from './daySelection';
import { useDistinguishingName } from './useDistinguishingName';

interface TimelineHeaderProps extends DaySelection {
  isMonthOpen: boolean;
  onToggleMonth: () => void;
}

export function TimelineHeader({
  selectedDay,
  today,
  onSelect,
  isMonthOpen,
  onToggleMonth,
}: TimelineHeaderProps): ReactElement {
  const formatter = useDateFormatter();
  const babyName = useDistinguishingName();
  // In a narrow window they would truncate the title, and the week strip does the same job.
  const hasDayButtons = !useIsNarrowWindow();
  const { title, subtitle } = describeSelectedDay(selectedDay, today, formatter);

  function stepDay(dayCount: number): void {
    const day = shiftDay(selectedDay, dayCount);
    onSelect(day);
    announceMessage(formatter.formatDay(day, 'long'));
  }

  return (
    <ScreenHeader
      title={title}
      titleAction={{ label: 'choose a date', isExpanded: isMonthOpen, onPress: onToggleMonth }}
      subtitle={joinDetails([subtitle, babyName])}
      actions={
        <>
          {hasDayButtons && (
            <>
              <IconButton icon="chevron-back" label="Previous day" onPress={() => stepDay(-1)} />
              <IconButton icon="chevron-forward" label="Next day" onPress={() => stepDay(1)} />
            </>
          )}
          <AddRecordButton isIconOnly day={selectedDay} />
        </>
      }
    />
  );
}
