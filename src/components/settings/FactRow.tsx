import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';

interface FactRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
}

/** A titled paragraph beside a badge. */
export function FactRow({ icon, tone, title, text }: FactRowProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3 py-3">
      <Badge icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" weight="regular" tone="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}
