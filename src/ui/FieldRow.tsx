import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../constants/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FieldRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value?: string;
  /** Shown, dimmed, when `value` is absent. */
  placeholder?: string;
  error?: string;
  tone?: Tone;
  /** `down` opens a picker; `forward` opens a screen. */
  chevron?: 'down' | 'forward' | 'none';
  /** Without a handler, the row is read-only. */
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-touch flex-row items-center gap-3 py-3';

export function FieldRow({
  label,
  hint,
  icon,
  value,
  placeholder,
  error,
  tone,
  chevron = 'forward',
  onPress,
}: FieldRowProps): ReactElement {
  const displayedValue = value ?? placeholder;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <AppText variant="label" tone={tone}>
            {label}
          </AppText>
          {hint !== undefined && <AppText variant="hint">{hint}</AppText>}
        </View>
        {displayedValue !== undefined && (
          <AppText tone={value === undefined ? 'muted' : 'ink'} className="max-w-full">
            {displayedValue}
          </AppText>
        )}
      </View>
      {onPress && chevron !== 'none' && <Icon name={`chevron-${chevron}`} size={16} tone="muted" />}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable className={ROW_CLASSES} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View accessible className={ROW_CLASSES}>
          {content}
        </View>
      )}
      <FieldError message={error} />
    </View>
  );
}
