import { clampValue } from '../../domain/math/clamp';
import { getSum } from '../../domain/math/statistics';
import type { ChartLabel } from './ChartCanvas';
import { getRectanglePath, type Rectangle } from './paths';
import { createValueAxis, listTicks, VALUE_AXIS_WIDTH } from './valueAxis';

export const BAR_CHART_HEIGHT = 150;
const TOP_MARGIN = 20;
const BOTTOM_MARGIN = 22;
/** Narrower columns have no room for their totals, so the chart gets a value axis instead. */
const MIN_LABELLED_COLUMN_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.64;
const MAX_BAR_WIDTH = 26;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1.5;
const HALF_LABEL_WIDTH = 17;

export interface Bar {
  /** One value per series, from the bottom up. */
  values: readonly number[];
  totalText: string;
  label?: string;
}

export interface BarData {
  bars: readonly Bar[];
  average: number | null;
  selectedIndex: number | null;
}

interface BarLayout {
  seriesPaths: string[];
  gridPath: string;
  averagePath: string;
  labels: ChartLabel[];
  getColumn: (index: number) => Rectangle;
  findIndexAt: (x: number) => number;
}

export function layOutBars({ bars, average, selectedIndex }: BarData, width: number): BarLayout {
  const hasAxis = width / bars.length < MIN_LABELLED_COLUMN_WIDTH;
  const left = hasAxis ? VALUE_AXIS_WIDTH : 0;
  const plot = {
    x: left,
    y: TOP_MARGIN,
    width: width - left,
    height: BAR_CHART_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN,
  };
  const maxTotal = Math.max(...bars.map(({ values }) => getSum(values)), 1);
  const axis = createValueAxis(hasAxis ? listTicks(0, maxTotal, 1) : [0, maxTotal], plot);
  const columnWidth = plot.width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const getCenterX = (index: number): number => left + (index + 0.5) * columnWidth;

  function getSegmentPath({ values }: Bar, index: number, seriesIndex: number): string {
    if (values[seriesIndex] === 0) return '';
    const baseValue = getSum(values.slice(0, seriesIndex));
    const bottom = axis.getY(baseValue) - (baseValue > 0 ? SEGMENT_GAP : 0);
    const height = Math.max(
      bottom - axis.getY(baseValue + values[seriesIndex]),
      MIN_SEGMENT_HEIGHT,
    );
    return getRectanglePath(
      { x: getCenterX(index) - barWidth / 2, y: bottom - height, width: barWidth, height },
      barWidth / 5,
    );
  }

  function listBarLabels({ values, totalText, label }: Bar, index: number): ChartLabel[] {
    const x = Math.min(getCenterX(index), width - HALF_LABEL_WIDTH);
    const dayLabels = label === undefined ? [] : [{ text: label, x, y: BAR_CHART_HEIGHT - 5 }];
    if (hasAxis && index !== selectedIndex) return dayLabels;
    const y = (hasAxis ? plot.y : axis.getY(getSum(values))) - 6;
    return [...dayLabels, { text: totalText, x, y, isEmphasized: true }];
  }

  return {
    seriesPaths: bars[0].values.map((_, seriesIndex) =>
      bars.map((bar, index) => getSegmentPath(bar, index, seriesIndex)).join(''),
    ),
    gridPath: hasAxis ? axis.gridPath : '',
    averagePath: hasAxis && average !== null ? `M${left} ${axis.getY(average)}H${width}` : '',
    labels: [...bars.flatMap(listBarLabels), ...(hasAxis ? axis.labels : [])],
    getColumn: (index) => ({
      ...(hasAxis ? plot : { y: 0, height: BAR_CHART_HEIGHT }),
      x: left + index * columnWidth,
      width: columnWidth,
    }),
    findIndexAt: (x) => clampValue(Math.floor((x - left) / columnWidth), 0, bars.length - 1),
  };
}
