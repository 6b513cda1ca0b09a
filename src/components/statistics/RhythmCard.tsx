import { memo, type ReactElement } from 'react';

import { COLORS } from '../../constants/tokens';
import { useDateFormatter } from '../../context/dateFormat';
import { clampValue } from '../../domain/math/clamp';
import { listDayLabels } from '../../domain/statistics/dayLabels';
import type { DayStatistics } from '../../domain/statistics/periodStatistics';
import { WEEK_DAY_COUNT } from '../../domain/totals/dayList';
import { getDayRhythm } from '../../domain/totals/dayRhythm';
import { describeRhythm } from '../../domain/totals/totalsText';
import { ChartCard } from '../charts/ChartCard';
import { ChartTouchArea } from '../charts/ChartTouchArea';
import { RhythmChart } from '../charts/RhythmChart';
import { RHYTHM_SLEEP_COLOR } from '../charts/seriesColors';
import { DaySelector } from './DaySelector';

const WEEK_ROW_HEIGHT = 18;
const MONTH_ROW_HEIGHT = 9;
const LEGEND = [
  { label: 'Sleep', color: RHYTHM_SLEEP_COLOR },
  { label: 'Feed', color: COLORS.feed },
];

export const RhythmCard = memo(function RhythmCard({
  days,
}: {
  days: readonly DayStatistics[];
}): ReactElement {
  const formatter = useDateFormatter();
  const rowHeight = days.length > WEEK_DAY_COUNT ? MONTH_ROW_HEIGHT : WEEK_ROW_HEIGHT;
  const dayLabels = listDayLabels(days, formatter);
  const rows = days.map((day, index) => ({ ...getDayRhythm(day), label: dayLabels[index] }));

  return (
    <ChartCard testID="chart-rhythm" title="Daily rhythm" legend={LEGEND}>
      <DaySelector
        days={days}
        describeDay={(day) => describeRhythm(day, formatter)}
        renderChart={(selectedIndex, onSelect) => (
          <ChartTouchArea
            label={`Chart of the times of sleep and feeds on each of ${days.length} days`}
            onPress={({ y }) => onSelect(clampValue(Math.floor(y / rowHeight), 0, days.length - 1))}
          >
            <RhythmChart rows={rows} rowHeight={rowHeight} selectedIndex={selectedIndex} />
          </ChartTouchArea>
        )}
      />
    </ChartCard>
  );
});
