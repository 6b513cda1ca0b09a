import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import { APP_NAME } from '../../constants/branding';
import type { AudioOutput, AudioOutputStatus } from '../../ports/audioOutput';
import { setAudioMode } from './audioMode';
import { SOUND_ASSETS } from './soundAssets';

const STATUS_INTERVAL_MS = 500;

interface PendingLoad {
  resolve: () => void;
  reject: (error: Error) => void;
}

function toOutputStatus(status: AudioStatus): AudioOutputStatus | null {
  if (status.error) return 'failed';
  if (status.didJustFinish && !status.loop) return 'finished';
  if (status.playing) return 'playing';
  // iOS also reports `playing: false` while it waits for the next copy of a loop.
  return status.timeControlStatus === 'paused' ? 'paused' : null;
}

export function createAudioOutput(): AudioOutput {
  const listeners = new Set<(status: AudioOutputStatus) => void>();
  let player: AudioPlayer | null = null;
  let isStarted = false;
  let latestLoadId = 0;
  let pendingLoad: PendingLoad | null = null;
  let title = '';
  let hasLockScreenControls = false;

  function getPlayer(): AudioPlayer {
    if (player) return player;
    // Without `keepAudioSessionActive`, iOS deactivates the session 100 ms after a pause, which
    // would cut off the microphone stream that the cry monitor has just reopened.
    player = createAudioPlayer(null, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.addListener('playbackStatusUpdate', (status) =>
      isStarted ? handleActiveStatus(status) : handleIdleStatus(status),
    );
    return player;
  }

  function handleIdleStatus(status: AudioStatus): void {
    // The system resumes a player after a call even when the app stopped it in the meantime.
    if (status.playing) getPlayer().pause();
    if (status.error) pendingLoad?.reject(new Error(status.error));
    // A queued event can describe the previous track, so the player itself is asked.
    else if (getPlayer().isLoaded) pendingLoad?.resolve();
  }

  function handleActiveStatus(status: AudioStatus): void {
    const outputStatus = toOutputStatus(status);
    if (outputStatus === null) return;
    // The event of the pause that preceded this track can arrive after `play`.
    if (outputStatus === 'paused' && toOutputStatus(getPlayer().currentStatus) !== 'paused') return;
    listeners.forEach((listener) => listener(outputStatus));
  }

  function silencePlayer(): void {
    latestLoadId++;
    pendingLoad?.resolve();
    pendingLoad = null;
    isStarted = false;
    if (!player) return;
    player.volume = 0;
    player.pause();
  }

  /** Android ends background playback without these controls; activating them twice rebuilds them. */
  function showLockScreenControls(): void {
    const metadata = { title, artist: APP_NAME };
    if (hasLockScreenControls) getPlayer().updateLockScreenMetadata(metadata);
    else getPlayer().setActiveForLockScreen(true, metadata, { isLiveStream: true });
    hasLockScreenControls = true;
  }

  return {
    async load(track) {
      silencePlayer();
      const loadId = latestLoadId;
      // Never skipped: on iOS a microphone stream leaves a record-only session behind.
      await setAudioMode('playback');
      if (loadId !== latestLoadId) return;
      title = track.title;
      const { source } = track;
      await new Promise<void>((resolve, reject) => {
        getPlayer().loop = track.isLooping;
        getPlayer().volume = 0;
        getPlayer().replace(
          source.kind === 'builtin' ? SOUND_ASSETS[source.id] : { uri: source.uri },
        );
        pendingLoad = { resolve, reject };
      });
    },
    play() {
      isStarted = true;
      showLockScreenControls();
      getPlayer().play();
    },
    setGain(gain) {
      if (player) player.volume = gain;
    },
    stop() {
      silencePlayer();
      if (hasLockScreenControls) getPlayer().setActiveForLockScreen(false);
      hasLockScreenControls = false;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
