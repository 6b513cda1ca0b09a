import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { INPUT_COLORS } from './inputColors';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Drawn inside the field, after the text: a unit or a button. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-outline';
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="small" tone="muted" aria-hidden>
        {label}
      </AppText>
      <View
        className={`flex-row items-center rounded-xl border bg-night/50 ${getBorderClass(Boolean(error), isFocused)}`}
      >
        <TextInput
          aria-label={label}
          {...INPUT_COLORS}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // No line height: iOS draws single-line input text off centre when one is set.
          className="min-h-touch min-w-0 flex-1 p-3 font-regular text-[17px] text-ink web:outline-none"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {hint !== undefined && !error && <AppText variant="hint">{hint}</AppText>}
      <FieldError message={error} />
    </View>
  );
}
