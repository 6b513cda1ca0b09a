import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it can be hit with a thumb without looking. */
export function SwitchRow({
  label,
  hint,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-touch flex-row items-center gap-3 py-3"
    >
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && <AppText variant="hint">{hint}</AppText>}
      </View>
      <View
        className={`w-12 rounded-full p-1 ${value ? 'items-end bg-gold' : 'items-start bg-outline'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-night' : 'bg-muted'}`} />
      </View>
    </Touchable>
  );
}
