import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';

const PALETTE = [
  { tone: 'sleep', className: 'bg-sleep/15' },
  { tone: 'diaper', className: 'bg-diaper/15' },
  { tone: 'health', className: 'bg-health/15' },
  { tone: 'play', className: 'bg-play/15' },
  { tone: 'feed', className: 'bg-feed/15' },
] as const;

interface AvatarProps {
  name: string;
  /** The position in a list; neighbours get different colours. */
  index?: number;
}

/** The first letter of `name` on a dim disc. */
export function Avatar({ name, index = 0 }: AvatarProps): ReactElement {
  const { tone, className } = PALETTE[index % PALETTE.length];
  return (
    <View aria-hidden className={`h-10 w-10 items-center justify-center rounded-full ${className}`}>
      <AppText variant="value" tone={tone} allowFontScaling={false}>
        {Array.from(name.toUpperCase()).at(0)}
      </AppText>
    </View>
  );
}
