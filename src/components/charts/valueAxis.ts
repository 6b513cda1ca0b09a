import { roundDecimal } from '../../domain/text/decimal';
import type { ChartLabel } from './ChartCanvas';
import type { Rectangle } from './paths';

export const VALUE_AXIS_WIDTH = 32;
const MAX_STEP_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

interface ValueAxis {
  getY: (value: number) => number;
  gridPath: string;
  labels: ChartLabel[];
}

/** Returns at least two round, evenly spaced values that enclose `minimum` and `maximum`. */
export function listTicks(minimum: number, maximum: number, minStep: number): number[] {
  const exactStep = Math.max((maximum - minimum) / MAX_STEP_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= exactStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const stepCount = Math.max(Math.ceil(maximum / step) - firstIndex, 1);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    roundDecimal((firstIndex + index) * step, 2),
  );
}

/** Maps the first of `ticks` to the bottom of `plot` and the last to its top. */
export function createValueAxis(ticks: readonly number[], plot: Rectangle): ValueAxis {
  const range = ticks[ticks.length - 1] - ticks[0];
  const getY = (value: number): number => plot.y + plot.height * (1 - (value - ticks[0]) / range);
  return {
    getY,
    gridPath: ticks.map((tick) => `M${plot.x} ${getY(tick)}h${plot.width}`).join(''),
    labels: ticks.map((tick) => ({ text: String(tick), x: 0, y: getY(tick) + 4, anchor: 'start' })),
  };
}
