import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { shiftDay } from '../../domain/time/calendarDay';
import { describeSelectedDay } from '../../domain/timeline/calendarDays';
import { joinDetails } from '../../domain/totals/displayFormat';
import { announceMessage } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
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
  const { title, subtitle } = describeSelectedDay(selectedDay, today, formatter);

  function stepDay(dayCount: number): void {
    const day = shiftDay(selectedDay, dayCount);
    onSelect(day);
    announceMessage(formatter.formatDay(day, 'long'));
  }

  return (
    <View className="pb-2 pt-2.5">
      <View className="flex-row items-center gap-2">
        <Touchable
          aria-label={`${title}, choose a date`}
          aria-expanded={isMonthOpen}
          onPress={onToggleMonth}
          className="min-h-touch flex-1 flex-row items-center gap-1.5"
        >
          <AppText
            variant="title"
            role="heading"
            numberOfLines={1}

            className="shrink"
          >
            {title}
          </AppText>
          <Icon name={isMonthOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
        </Touchable>
        <IconButton icon="chevron-back" label="Previous day" onPress={() => stepDay(-1)} />
        <IconButton icon="chevron-forward" label="Next day" onPress={() => stepDay(1)} />
      </View>
      <AppText tone="muted">{joinDetails([subtitle, babyName])}</AppText>
    </View>
  );
}
