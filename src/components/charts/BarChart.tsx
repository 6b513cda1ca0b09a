import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';
import { BAR_CHART_HEIGHT, type BarData, layOutBars } from './barLayout';
import { ChartCanvas } from './ChartCanvas';
import { ChartTouchArea } from './ChartTouchArea';
import { getRectanglePath } from './paths';
import { useChartWidth } from './useChartWidth';

const SELECTION_RADIUS = 8;

interface BarChartProps extends BarData {
  /** For screen readers. */
  label: string;
  seriesColors: readonly string[];
  onSelect: (index: number) => void;
}

export function BarChart({ label, seriesColors, onSelect, ...data }: BarChartProps): ReactElement {
  const { selectedIndex } = data;
  const width = useChartWidth();
  const layout = layOutBars(data, width);

  return (
    <ChartTouchArea label={label} onPress={({ x }) => onSelect(layout.findIndexAt(x))}>
      <ChartCanvas width={width} height={BAR_CHART_HEIGHT} labels={layout.labels}>
        {selectedIndex !== null && (
          <Path
            fill={COLORS.selected}
            d={getRectanglePath(layout.getColumn(selectedIndex), SELECTION_RADIUS)}
          />
        )}
        <Path stroke={COLORS.line} d={layout.gridPath} />
        {layout.seriesPaths.map((path, index) => (
          <Path key={index} fill={seriesColors[index]} d={path} />
        ))}
        <Path stroke={COLORS.ink} strokeDasharray="3 4" d={layout.averagePath} />
      </ChartCanvas>
    </ChartTouchArea>
  );
}
