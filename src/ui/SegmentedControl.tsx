import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-card bg-card ${className}`}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-touch min-w-touch grow p-[3px]"
        >
          <View
            className={`grow items-center justify-center rounded-xl px-1 ${option.value === value ? 'bg-selected' : 'bg-transparent'}`}
          >
            <AppText variant="small" tone={option.value === value ? 'ink' : 'muted'}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
