import { useStore } from 'zustand';

import { useAccount } from '../../context/account';
import { usePorts } from '../../context/app';
import type { Sound } from '../../domain/sounds/sound';
import { announceMessage } from '../../ui/announce';

interface SoundToggle {
  isPlaying: boolean;
  /** What `toggleSound` will do. */
  actionLabel: 'Play' | 'Resume' | 'Stop';
  toggleSound: () => Promise<void>;
}

/** The behaviour of every control that starts and stops `sound`. */
export function useSoundToggle(sound: Sound): SoundToggle {
  const { playback } = useAccount();
  const { haptics } = usePorts();
  const actionLabel = useStore(playback.state, ({ current }) => {
    if (current?.sound.id !== sound.id || current.status === 'stopping') return 'Play';
    return current.status === 'paused' ? 'Resume' : 'Stop';
  });

  async function toggleSound(): Promise<void> {
    haptics.playTap();
    if (actionLabel === 'Resume') return playback.resume();
    if (actionLabel === 'Stop') {
      announceMessage(`${sound.title} stopped`);
      return playback.stop();
    }
    if ((await playback.playWithTimer(sound)) === 'playing')
      announceMessage(`Playing ${sound.title}`);
  }

  return { isPlaying: actionLabel === 'Stop', actionLabel, toggleSound };
}
