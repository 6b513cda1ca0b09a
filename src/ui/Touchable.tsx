import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export type TouchableProps = PressableProps & { ref?: Ref<View> };

/** The base of every control: a button role, and pressed and disabled opacity. */
export function Touchable({ className = '', ...pressableProps }: TouchableProps): ReactElement {
  const opacityClass = pressableProps.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      className={`active:opacity-80 ${opacityClass} ${className}`}
      {...pressableProps}
    />
  );
}
