import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { COLORS, type Tone } from '../constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative control icon; the control that contains it carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={COLORS[tone]} aria-hidden />;
}
