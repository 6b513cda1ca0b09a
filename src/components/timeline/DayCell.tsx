import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/tokens';
import { useDateFormatter } from '../../context/dateFormat';
import { type DayKey, getDayStart } from '../../domain/time/calendarDay';
import type { DayMark } from '../../domain/timeline/calendarDays';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

const MARK_APPEARANCES: Record<DayMark, { className: string; label: string | null }> = {
  none: { className: 'w-1 bg-transparent', label: null },
  records: { className: 'w-1 bg-sleep', label: 'has records' },
  doctor: { className: 'w-3 bg-health', label: 'has a doctor’s visit' },
};

interface DayCellProps {
  day: DayKey;
  today: DayKey;
  mark: DayMark;
  isSelected: boolean;
  hasWeekday?: boolean;
  onSelect: (day: DayKey) => void;
}

function getDayTone(day: DayKey, today: DayKey): Tone {
  if (day === today) return 'accent';
  return day > today ? 'muted' : 'ink';
}

export const DayCell = memo(function DayCell({
  day,
  today,
  mark,
  isSelected,
  hasWeekday = false,
  onSelect,
}: DayCellProps): ReactElement {
  const { formatDay } = useDateFormatter();
  const appearance = MARK_APPEARANCES[mark];
  const labelParts = [formatDay(day, 'long'), day === today && 'today', appearance.label];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(day)}
      className={`min-h-touch items-center justify-center self-stretch rounded-xl border pb-1.5 pt-1 ${isSelected ? 'border-accent/60 bg-accent/10' : 'border-transparent bg-transparent'}`}
    >
      {hasWeekday && (
        <AppText variant="tiny" tone="muted" numberOfLines={1}>
          {formatDay(day, 'weekday')}
        </AppText>
      )}
      <AppText
        weight={day > today ? 'regular' : 'bold'}
        tone={getDayTone(day, today)}
        maxFontSizeMultiplier={1.4}
      >
        {new Date(getDayStart(day)).getDate()}
      </AppText>
      <View className={`h-1 rounded-full ${appearance.className}`} />
    </Touchable>
  );
});
