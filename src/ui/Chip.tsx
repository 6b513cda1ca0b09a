import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** When given, the chip is a choice; otherwise it is an action. */
  isSelected?: boolean;
}

export function Chip({
  label,
  isSelected,
  className = '',
  ...touchableProps
}: ChipProps): ReactElement {
  const colorClasses = isSelected ? 'border-accent bg-accent/10' : 'border-outline bg-transparent';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className={`min-h-touch min-w-touch items-center justify-center rounded-full border px-3 ${colorClasses} ${className}`}
      {...touchableProps}
    >
      <AppText variant="small" tone={isSelected ? 'accent' : 'ink'}>
        {label}
      </AppText>
    </Touchable>
  );
}
