import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, type Tone } from '../constants/tokens';

const DISC_ALPHA_HEX = '24';

interface BadgeProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

/** A decorative glyph on a dim disc of the same tone. */
export function Badge({ icon: Glyph, tone, size = 40 }: BadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: COLORS[tone] + DISC_ALPHA_HEX }}
    >
      <Glyph size={Math.round(size * 0.54)} color={COLORS[tone]} />
    </View>
  );
}
