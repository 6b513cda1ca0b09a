import { type ReactElement, useState } from 'react';

import { Screen } from '../components/common/Screen';
import { ChartList } from '../components/statistics/ChartList';
import { PrintButton } from '../components/statistics/PrintButton';
import { useDistinguishingName } from '../components/timeline/useDistinguishingName';
import { useDateFormatter } from '../context/dateFormat';
import { useToday } from '../context/time';
import { getFirstDay, PERIOD_DAY_COUNTS } from '../domain/statistics/periodStatistics';
import { WEEK_DAY_COUNT } from '../domain/totals/dayList';
import { joinDetails } from '../domain/totals/displayFormat';
import { SegmentedControl } from '../ui/SegmentedControl';

export function StatisticsScreen(): ReactElement {
  const { formatDay } = useDateFormatter();
  const babyName = useDistinguishingName();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const period = { today: useToday(), dayCount };
  const periodText = `${formatDay(getFirstDay(period), 'short')} to ${formatDay(period.today, 'short')}`;

  return (
    <Screen
      isScrollable={false}
      title="Statistics"
      subtitle={joinDetails([periodText, babyName])}
      actions={<PrintButton period={period} />}
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <ChartList {...period} />
    </Screen>
  );
}
