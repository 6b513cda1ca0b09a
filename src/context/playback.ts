import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { resolveSound, type Sound } from '../domain/sounds/sound';
import type { Playback } from '../services/playback/playbackState';
import { createRecorderSession, type RecorderSession } from '../services/recorder/recorderSession';
import { useAccount } from './account';
import { useActiveBaby } from './activeBaby';
import { usePorts } from './app';

export function useSounds(): readonly Sound[] {
  return useStore(useAccount().soundLibrary.state, (state) => state.sounds);
}

/** Falls back to a built-in lullaby when `soundId` is null or unknown. */
export function useSound(soundId: string | null): Sound {
  return resolveSound(useSounds(), soundId);
}

/** The sound marked for the active baby, or null when none is marked or it was deleted. */
export function useBedtimeSoundId(): string | null {
  const { baby } = useActiveBaby();
  return useStore(
    useAccount().soundLibrary.state,
    ({ sounds, bedtimeSoundIds }) =>
      sounds.find(({ id }) => id === bedtimeSoundIds[baby.id])?.id ?? null,
  );
}

/** What plays as the user sees it: null from the moment Stop is tapped, although it still fades. */
export function useCurrentPlayback(): Playback | null {
  return useStore(useAccount().playback.state, ({ current }) =>
    current?.status === 'stopping' ? null : current,
  );
}

/** A recorder session that releases the microphone and deletes an unsaved take on unmount. */
export function useRecorderSession(): RecorderSession {
  const ports = usePorts();
  const { soundLibrary, playback } = useAccount();
  const [session] = useState(() => createRecorderSession({ ...ports, soundLibrary, playback }));
  useEffect(() => () => void session.discardTake(), [session]);
  return session;
}
