import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { COLORS, type Tone } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** On a shorter phone, a full-width gold fill is a large enough share of the screen to cause glare. */
const MIN_HEIGHT_FOR_FILL = 750;
const MAX_PHONE_WIDTH = 600;
const MAX_LABEL_SCALE = 1.6;

const LABEL_TONES = {
  filled: 'night',
  subdued: 'ink',
  tinted: 'accent',
  outlined: 'ink',
  danger: 'danger',
  link: 'muted',
} satisfies Record<string, Tone>;

/** Use `filled` once per screen, for its main action. */
export type ButtonVariant = keyof typeof LABEL_TONES;

const VARIANT_CLASSES: Record<ButtonVariant, string> = {
  filled: 'border-gold bg-gold',
  subdued: 'border-gold bg-bronze',
  tinted: 'border-accent/40 bg-accent/10',
  outlined: 'border-outline',
  danger: 'border-danger/50',
  link: 'border-transparent',
};

const SHAPE_CLASSES = {
  regular: 'min-h-[54px] rounded-card px-4 py-2',
  compact: 'min-h-touch rounded-card px-4 py-1',
  round: 'h-touch w-touch rounded-full',
};

function getButtonClasses(
  variant: ButtonVariant,
  shape: keyof typeof SHAPE_CLASSES,
  className = '',
): string {
  return `flex-row items-center justify-center gap-2 border ${VARIANT_CLASSES[variant]} ${SHAPE_CLASSES[shape]} ${className}`;
}

interface BaseProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
}

interface ButtonProps extends BaseProps {
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant: requestedVariant = 'outlined',
  icon,
  isCompact = requestedVariant === 'link',
  isBusy = false,
  className,
  onPress,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isShortPhone = height < MIN_HEIGHT_FOR_FILL && width <= MAX_PHONE_WIDTH;
  const variant = requestedVariant === 'filled' && isShortPhone ? 'subdued' : requestedVariant;
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className={getButtonClasses(variant, isCompact ? 'compact' : 'regular', className)}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={COLORS[tone]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} tone={tone} />}
      <AppText
        variant={isCompact ? 'label' : 'value'}
        weight={variant === 'link' ? 'semibold' : 'bold'}
        tone={tone}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A round button whose `label` is for screen readers only. */
export function IconButton({
  label,
  icon,
  variant = 'outlined',
  className,
  ...touchableProps
}: BaseProps & { icon: IconName }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={getButtonClasses(variant, 'round', className)}
      {...touchableProps}
    >
      <Icon name={icon} size={22} tone={LABEL_TONES[variant]} />
    </Touchable>
  );
}
