import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';

import { COLORS } from '../../constants/tokens';
import { usePreferences } from '../../context/account';
import { useDisplayFormat } from '../../context/displayFormat';
import { useGrowthEvents } from '../../context/events';
import {
  buildGrowthSeries,
  describeGrowthPoint,
  type GrowthSeries,
} from '../../domain/statistics/growthSeries';
import { formatCount } from '../../domain/text/plural';
import { toDayKey } from '../../domain/time/calendarDay';
import { GROWTH_FIELDS, type GrowthField } from '../../domain/units/growth';
import { announceMessage } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ChartCard } from '../charts/ChartCard';
import { LineChart } from '../charts/LineChart';
import { SelectionDetails } from '../charts/SelectionDetails';

function GrowthChart({ series }: { series: GrowthSeries }): ReactElement {
  const navigation = useNavigation();
  const format = useDisplayFormat();
  const { points, label, unit } = series;
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const latestPoint = points[points.length - 1];
  const selectedPoint = points.find(({ eventId }) => eventId === selectedEventId) ?? latestPoint;
  const selectedIndex = points.indexOf(selectedPoint);
  const formatDate = (instant: number): string => format.formatDay(toDayKey(instant), 'withYear');

  function selectPoint(index: number): void {
    setSelectedEventId(points[index].eventId);
    announceMessage(
      `${formatDate(points[index].measuredAt)}: ${describeGrowthPoint(series, index, format)}`,
    );
  }

  return (
    <>
      <LineChart
        label={`Chart of ${label}. ${formatCount(points.length, 'measurement')}, from ${points[0].value} to ${latestPoint.value} ${unit}`}
        points={points.map(({ measuredAt, value }) => ({ x: measuredAt, y: value }))}
        formatX={formatDate}
        color={COLORS.health}
        selectedIndex={selectedIndex}
        onSelect={selectPoint}
      />
      <SelectionDetails
        title={formatDate(selectedPoint.measuredAt)}
        details={describeGrowthPoint(series, selectedIndex, format)}
        itemName="measurement"
        index={selectedIndex}
        itemCount={points.length}
        onSelect={selectPoint}
        action={{
          label: 'Open record',
          onPress: () => navigation.navigate('EventEditor', { eventId: selectedPoint.eventId }),
        }}
      />
    </>
  );
}

/** Charts the measurements of all time, whatever the selected period. */
export const GrowthCard = memo(function GrowthCard(): ReactElement {
  const navigation = useNavigation();
  const events = useGrowthEvents();
  const { growthSystem } = usePreferences();
  const [selectedField, setSelectedField] = useState<GrowthField | null>(null);
  const loggedSeries = GROWTH_FIELDS.map((field) =>
    buildGrowthSeries(events, field, growthSystem),
  ).filter(({ points }) => points.length > 0);
  const series = loggedSeries.find(({ field }) => field === selectedField) ?? loggedSeries.at(0);

  return (
    <ChartCard
      testID="chart-growth"
      title="Growth"
      subtitle={
        series
          ? `${series.label} in ${series.unit}, all measurements`
          : 'Log weight, length or head size to see a chart here.'
      }
    >
      {series && loggedSeries.length > 1 && (
        <SegmentedControl
          label="Measure"
          options={loggedSeries.map(({ field, label }) => ({ value: field, label }))}
          value={series.field}
          onChange={setSelectedField}
          className="my-1"
        />
      )}
      {series && <GrowthChart series={series} />}
      <Button
        isCompact
        variant={series ? 'link' : 'outlined'}
        icon="add"
        label="Add a measurement"
        onPress={() => navigation.navigate('EventEditor', { kind: 'development' })}
      />
    </ChartCard>
  );
});
