import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';

const HEIGHT = 48;
const BAR_WIDTH = 3.5;
const BAR_SPACING = 7;

interface WaveformProps {
  label: string;
  /** Bar heights from 0 to 1. */
  bars: readonly number[];
}

function drawBar(height: number, index: number): string {
  const length = Math.max(height * (HEIGHT - BAR_WIDTH), 1);
  return `M${(index + 0.5) * BAR_SPACING} ${(HEIGHT - length) / 2}v${length}`;
}

export function Waveform({ label, bars }: WaveformProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} className="w-full">
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${bars.length * BAR_SPACING} ${HEIGHT}`}>
        <Path
          d={bars.map(drawBar).join('')}
          stroke={COLORS.sleep}
          strokeOpacity={0.7}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
