import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '../constants/tokens';

const TONE_CLASSES: Record<Tone, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  night: 'text-night',
  accent: 'text-accent',
  danger: 'text-danger',
  feed: 'text-feed',
  sleep: 'text-sleep',
  diaper: 'text-diaper',
  health: 'text-health',
  play: 'text-play',
};

const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

/** `maxScale` caps the system's text enlargement, lower for text that is already large. */
const VARIANTS = {
  digits: { className: 'text-digits tabular-nums', weight: 'semibold', maxScale: 1 },
  hero: { className: 'text-hero', weight: 'bold', maxScale: 1.15 },
  title: { className: 'text-title', weight: 'bold', maxScale: 1.25 },
  heading: { className: 'text-heading', weight: 'bold', maxScale: 1.5 },
  value: { className: 'text-value', weight: 'bold', maxScale: 1.6 },
  label: { className: 'text-body', weight: 'bold', maxScale: 2 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  small: { className: 'text-small', weight: 'semibold', maxScale: 1.6 },
  hint: { className: 'text-hint', weight: 'regular', maxScale: 2 },
  overline: { className: 'text-tiny uppercase tracking-[1px]', weight: 'semibold', maxScale: 2 },
  tiny: { className: 'text-tiny', weight: 'semibold', maxScale: 1.15 },
} as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Defaults to `muted` for hints and overlines, and to `ink` otherwise. */
  tone?: Tone;
  weight?: keyof typeof WEIGHT_CLASSES;
}

export function AppText({
  variant = 'body',
  tone = variant === 'hint' || variant === 'overline' ? 'muted' : 'ink',
  weight = VARIANTS[variant].weight,
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      className={`${VARIANTS[variant].className} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
