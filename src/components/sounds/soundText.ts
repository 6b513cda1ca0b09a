import type { Sound } from '../../domain/sounds/sound';
import { formatTimer } from '../../domain/time/duration';
import { SECOND_MS } from '../../domain/time/units';

interface SoundGroup {
  title: string;
  sounds: Sound[];
}

const GROUP_TITLES = { voice: 'Your recordings', steady: 'Steady sounds', lullaby: 'Lullabies' };

/** Returns the non-empty groups of `sounds` in display order. */
export function groupSounds(sounds: readonly Sound[]): SoundGroup[] {
  return Object.entries(GROUP_TITLES)
    .map(([group, title]) => ({
      title,
      sounds: sounds.filter(
        (sound) => (sound.kind === 'builtin' ? sound.category : sound.kind) === group,
      ),
    }))
    .filter((group) => group.sounds.length > 0);
}

export function describeSound(sound: Sound): string {
  if (sound.kind === 'builtin') return sound.description;
  return sound.durationSec === null
    ? 'Voice'
    : `Voice · ${formatTimer(sound.durationSec * SECOND_MS)}`;
}
