import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  icon: IconName;
  tone?: Tone;
  children: string;
}

export function Footnote({ icon, tone = 'muted', children }: FootnoteProps): ReactElement {
  return (
    <View className="flex-row gap-2.5 px-1">
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="hint" className="flex-1">
        {children}
      </AppText>
    </View>
  );
}
