import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { COLORS } from '../../constants/tokens';
import { useAccount } from '../../context/account';
import { useRoomVerdict } from '../../context/monitor';
import { clampValue } from '../../domain/math/clamp';
import { METER_FRAME_COUNT, type RoomLevels } from '../../domain/monitor/roomLevels';
import { AppText } from '../../ui/AppText';

const BAR_SPACING = 6;
const BAR_WIDTH = 3;
/** With round caps, a dash this short is a dot that marks the slot of a bar. */
const DOT_LENGTH = 0.01;
const WIDTH = METER_FRAME_COUNT * BAR_SPACING;
const HEIGHT = 64;
const THRESHOLD_Y = 20;
const BASE_Y = HEIGHT - BAR_WIDTH;
/** Loud sounds reach far above the threshold, so that part of the scale is compressed. */
const UNITS_PER_DB = { belowThreshold: 1.9, aboveThreshold: 0.45 };
const NO_LEVELS: RoomLevels = [];

/** Returns the bars on one side of the threshold as a single path, the newest at the right edge. */
function buildBarPath(levels: RoomLevels, side: keyof typeof UNITS_PER_DB): string {
  return levels
    .map(({ levelDb, thresholdDb }, index) => {
      const excessDb = levelDb - thresholdDb;
      if (side !== (excessDb > 0 ? 'aboveThreshold' : 'belowThreshold')) return '';
      const x = WIDTH - (levels.length - index - 0.5) * BAR_SPACING;
      const topY = clampValue(THRESHOLD_Y - excessDb * UNITS_PER_DB[side], BAR_WIDTH, BASE_Y - 1);
      return `M${x} ${BASE_Y}V${Math.round(topY)}`;
    })
    .join('');
}

/** The last seconds of room level against the threshold. It does not redraw unless `isVisible`. */
export function LevelMeter({ isVisible }: { isVisible: boolean }): ReactElement {
  const levels = useStore(useAccount().monitor.levels, (current) =>
    isVisible ? current : NO_LEVELS,
  );
  const side = useRoomVerdict() === 'quiet' ? 'below' : 'above';
  return (
    <View accessible role="img" aria-label={`Room level, ${side} the threshold`}>
      <AppText variant="hint" className="text-right">
        Sounds above the line are checked
      </AppText>
      <Svg
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        width="100%"
        height={HEIGHT}
        preserveAspectRatio="none"
      >
        <Line
          x2={WIDTH}
          y1={THRESHOLD_Y}
          y2={THRESHOLD_Y}
          stroke={COLORS.gold}
          strokeOpacity={0.7}
          strokeDasharray="3 5"
        />
        <Line
          x1={BAR_SPACING / 2}
          x2={WIDTH}
          y1={BASE_Y}
          y2={BASE_Y}
          stroke={COLORS.cloud}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[DOT_LENGTH, BAR_SPACING - DOT_LENGTH]}
        />
        <Path
          d={buildBarPath(levels, 'belowThreshold')}
          stroke={COLORS.sleep}
          strokeOpacity={0.55}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
        <Path
          d={buildBarPath(levels, 'aboveThreshold')}
          stroke={COLORS.gold}
          strokeOpacity={0.65}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
