import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';
import { ChartCanvas, type ChartLabel } from './ChartCanvas';
import { ChartTouchArea } from './ChartTouchArea';
import { getCirclePath, getLinePath, type Point } from './paths';
import { useChartWidth } from './useChartWidth';
import { createValueAxis, listTicks, VALUE_AXIS_WIDTH } from './valueAxis';

const HEIGHT = 160;
const BOTTOM_MARGIN = 26;
const POINT_RADIUS = 3;
const SELECTION_RADIUS = 9;
const MIN_TICK_STEP = 0.1;

interface LineChartProps {
  /** For screen readers. */
  label: string;
  /** At least one, in data units and sorted by `x`. */
  points: readonly Point[];
  formatX: (x: number) => string;
  color: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function findNearestIndex(positions: readonly Point[], x: number): number {
  const distances = positions.map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}

export function LineChart({
  label,
  points,
  formatX,
  color,
  selectedIndex,
  onSelect,
}: LineChartProps): ReactElement {
  const width = useChartWidth();
  const plot = {
    x: VALUE_AXIS_WIDTH,
    y: SELECTION_RADIUS,
    width: width - VALUE_AXIS_WIDTH - SELECTION_RADIUS,
    height: HEIGHT - SELECTION_RADIUS - BOTTOM_MARGIN,
  };
  const values = points.map(({ y }) => y);
  const axis = createValueAxis(
    listTicks(Math.min(...values), Math.max(...values), MIN_TICK_STEP),
    plot,
  );
  const [firstX, lastX] = [points[0].x, points[points.length - 1].x];
  const hasSpan = lastX > firstX;
  const positions = points.map(({ x, y }) => ({
    x: plot.x + plot.width * (hasSpan ? (x - firstX) / (lastX - firstX) : 0.5),
    y: axis.getY(y),
  }));
  const labelY = HEIGHT - 5;
  const xLabels: ChartLabel[] = hasSpan
    ? [
        { text: formatX(firstX), x: plot.x, y: labelY, anchor: 'start' },
        { text: formatX(lastX), x: width, y: labelY, anchor: 'end' },
      ]
    : [{ text: formatX(firstX), x: positions[0].x, y: labelY }];

  return (
    <ChartTouchArea label={label} onPress={({ x }) => onSelect(findNearestIndex(positions, x))}>
      <ChartCanvas width={width} height={HEIGHT} labels={[...axis.labels, ...xLabels]}>
        <Path stroke={COLORS.line} d={axis.gridPath} />
        <Path
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
          d={getLinePath(positions)}
        />
        <Path
          fill={color}
          fillOpacity={0.3}
          d={getCirclePath(positions[selectedIndex], SELECTION_RADIUS)}
        />
        <Path
          fill={color}
          d={positions.map((position) => getCirclePath(position, POINT_RADIUS)).join('')}
        />
      </ChartCanvas>
    </ChartTouchArea>
  );
}
