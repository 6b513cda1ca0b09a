type SoundCategory = 'steady' | 'lullaby';

interface SoundMetadata {
  /** The name of the file in assets/sounds, without its extension. */
  id: string;
  title: string;
  category: SoundCategory;
  description: string;
  /** The length of one loop. */
  durationSec: number;
}

export const BUILTIN_SOUNDS = [
  {
    id: 'rain',
    title: 'Rain',
    category: 'steady',
    description: 'Soft garden shower',
    durationSec: 40,
  },
  {
    id: 'ocean',
    title: 'Ocean',
    category: 'steady',
    description: 'Slow, rolling waves',
    durationSec: 64,
  },
  {
    id: 'womb',
    title: 'Womb',
    category: 'steady',
    description: 'Heartbeat and flow',
    durationSec: 40,
  },
  {
    id: 'white-noise',
    title: 'White noise',
    category: 'steady',
    description: 'An even hush',
    durationSec: 32,
  },
  {
    id: 'vacuum-cleaner',
    title: 'Vacuum cleaner',
    category: 'steady',
    description: 'Down the hall',
    durationSec: 32,
  },
  {
    id: 'air-conditioner',
    title: 'Air conditioner',
    category: 'steady',
    description: 'Hum and fan',
    durationSec: 32,
  },
  {
    id: 'cradle-song',
    title: 'Cradle Song',
    category: 'lullaby',
    description: 'Brahms, music box',
    durationSec: 54,
  },
  {
    id: 'twinkle-twinkle',
    title: 'Twinkle Twinkle',
    category: 'lullaby',
    description: 'Gentle celesta',
    durationSec: 54,
  },
  {
    id: 'all-through-the-night',
    title: 'All Through the Night',
    category: 'lullaby',
    description: 'Welsh harp',
    durationSec: 72,
  },
  {
    id: 'wren-song',
    title: 'Wren Song',
    category: 'lullaby',
    description: 'Soft piano',
    durationSec: 76,
  },
] as const satisfies readonly SoundMetadata[];

export type BuiltinSound = (typeof BUILTIN_SOUNDS)[number];
export type BuiltinSoundId = BuiltinSound['id'];
