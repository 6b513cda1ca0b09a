import { BUILTIN_SOUNDS, type BuiltinSound, type BuiltinSoundId } from './builtinSounds';

export interface Recording {
  id: string;
  title: string;
  /** Null for a recording that was found in the store without its metadata. */
  durationSec: number | null;
}

export type Sound = (BuiltinSound & { kind: 'builtin' }) | (Recording & { kind: 'voice' });

/** Plays in place of a sound that was never chosen or no longer exists. */
export const FALLBACK_SOUND_ID: BuiltinSoundId = 'cradle-song';

/** Returns the built-in sounds followed by `recordings`. */
export function listSounds(recordings: readonly Recording[]): Sound[] {
  return [
    ...BUILTIN_SOUNDS.map((sound): Sound => ({ ...sound, kind: 'builtin' })),
    ...recordings.map((recording): Sound => ({ ...recording, kind: 'voice' })),
  ];
}

/** Returns the entry of `sounds` with `soundId`, or the fallback lullaby when there is none. */
export function resolveSound(sounds: readonly Sound[], soundId: string | null): Sound {
  const sound =
    sounds.find(({ id }) => id === soundId) ?? sounds.find(({ id }) => id === FALLBACK_SOUND_ID);
  if (!sound) throw new Error(`sounds does not contain the fallback "${FALLBACK_SOUND_ID}"`);
  return sound;
}
