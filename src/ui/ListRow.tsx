import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Usually a `Badge`. */
  leading?: ReactNode;
  /** Short text at the end of the row, such as a time. */
  detail?: string;
  /** A control of its own, outside the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

const CONTENT_CLASSES = 'min-h-touch flex-1 flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  leading,
  detail,
  trailing,
  hasChevron = false,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="hint">{subtitle}</AppText>}
      </View>
      {detail !== undefined && <AppText variant="hint">{detail}</AppText>}
      {hasChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable className={CONTENT_CLASSES} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View accessible className={CONTENT_CLASSES}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
