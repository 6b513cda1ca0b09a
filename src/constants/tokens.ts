/** Design tokens. `tailwind.config.ts` turns each into a class, such as `bg-card` or `text-hint`. */
export const COLORS = {
  abyss: '#030614',
  night: '#070D24',
  dusk: '#101A3F',
  raised: '#161E47',
  cloud: '#1C2452',
  card: 'rgba(255, 255, 255, 0.06)',
  line: 'rgba(255, 255, 255, 0.12)',
  selected: 'rgba(255, 255, 255, 0.15)',
  outline: 'rgba(255, 255, 255, 0.24)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  ink: '#DDE3F5',
  muted: '#A7B1D4',
  gold: '#C9A566',
  bronze: '#5E4720',
  accent: '#E3BC7A',
  danger: '#F2A3A3',
  feed: '#E3BC7A',
  sleep: '#A5B1F5',
  diaper: '#84CDB8',
  health: '#E5A3B3',
  play: '#8EC3E6',
} as const;

/** A colour for text and icons. `night` is for use on a gold fill. */
export type Tone =
  'ink' | 'muted' | 'night' | 'accent' | 'danger' | 'feed' | 'sleep' | 'diaper' | 'health' | 'play';

export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
} as const;

/** Font size and line height in pixels. */
export const TEXT_SIZES = {
  digits: [56, 68],
  hero: [36, 44],
  title: [28, 36],
  heading: [20, 27],
  value: [18, 24],
  body: [16, 22],
  small: [14, 19],
  hint: [13, 18],
  tiny: [12, 16],
} as const;

export const LAYOUT = { columnWidth: 440, gutter: 16, radius: 15, touchTarget: 48 } as const;

export const MOTION_MS = { fadeIn: 220, fadeOut: 180, sheet: 300, scrim: 250 } as const;
