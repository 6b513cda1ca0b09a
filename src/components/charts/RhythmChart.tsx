import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';
import { useDateFormatter } from '../../context/dateFormat';
import { clampValue } from '../../domain/math/clamp';
import { type DayRhythm, listHourLabels } from '../../domain/totals/dayRhythm';
import { ChartCanvas, type ChartLabel } from './ChartCanvas';
import { getCirclePath, getRectanglePath, type Rectangle } from './paths';
import { RHYTHM_SLEEP_COLOR } from './seriesColors';
import { useChartWidth } from './useChartWidth';

const AXIS_HEIGHT = 18;
const ROW_LABEL_WIDTH = 46;
const TRACK_HEIGHT_RATIO = 0.72;
const CORNER_RADIUS = 4;
const MIN_SLEEP_WIDTH = 1.5;
const MAX_FEED_RADIUS = 3;

interface RhythmChartProps {
  rows: readonly (DayRhythm & { label?: string })[];
  rowHeight: number;
  selectedIndex?: number | null;
}

function getSleepPath({ sleeps }: DayRhythm, track: Rectangle): string {
  return sleeps
    .map(({ start, length }) => {
      const width = Math.max(length * track.width, MIN_SLEEP_WIDTH);
      return getRectanglePath({ ...track, x: track.x + start * track.width, width }, CORNER_RADIUS);
    })
    .join('');
}

function getFeedPath({ feeds }: DayRhythm, track: Rectangle): string {
  const radius = Math.min(MAX_FEED_RADIUS, track.height / 3.5);
  return feeds
    .map((position) => {
      const x = track.x + clampValue(position * track.width, radius, track.width - radius);
      return getCirclePath({ x, y: track.y + track.height / 2 }, radius);
    })
    .join('');
}

function positionHourLabels(texts: readonly string[], track: Rectangle, y: number): ChartLabel[] {
  const anchors = ['start', 'middle', 'middle', 'middle', 'end'] as const;
  return texts.map((text, index) => ({
    text,
    x: track.x + (track.width * index) / (texts.length - 1),
    y,
    anchor: anchors[index],
  }));
}

/** One 24-hour track per row, with sleep as blocks and feeds as dots. */
export function RhythmChart({
  rows,
  rowHeight,
  selectedIndex = null,
}: RhythmChartProps): ReactElement {
  const { locale } = useDateFormatter();
  const width = useChartWidth();
  const height = rows.length * rowHeight + AXIS_HEIGHT;
  const left = rows.some(({ label }) => label) ? ROW_LABEL_WIDTH : 0;
  const tracks = rows.map((_, index) => ({
    x: left,
    y: (index + (1 - TRACK_HEIGHT_RATIO) / 2) * rowHeight,
    width: width - left - 1,
    height: rowHeight * TRACK_HEIGHT_RATIO,
  }));
  const rowLabels = rows.flatMap(({ label }, index): ChartLabel[] =>
    label ? [{ text: label, x: 0, y: (index + 0.5) * rowHeight + 4, anchor: 'start' }] : [],
  );
  const hourTexts = listHourLabels(locale);

  return (
    <ChartCanvas
      width={width}
      height={height}
      labels={[...positionHourLabels(hourTexts, tracks[0], height - 3), ...rowLabels]}
    >
      <Path
        fill={COLORS.card}
        d={tracks.map((track) => getRectanglePath(track, CORNER_RADIUS)).join('')}
      />
      <Path
        fill={RHYTHM_SLEEP_COLOR}
        d={rows.map((row, index) => getSleepPath(row, tracks[index])).join('')}
      />
      <Path
        fill={COLORS.feed}
        d={rows.map((row, index) => getFeedPath(row, tracks[index])).join('')}
      />
      {selectedIndex !== null && (
        <Path
          fill="none"
          stroke={COLORS.ink}
          d={getRectanglePath(tracks[selectedIndex], CORNER_RADIUS)}
        />
      )}
    </ChartCanvas>
  );
}
