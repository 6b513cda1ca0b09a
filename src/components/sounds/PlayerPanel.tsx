import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '../../context/account';
import { useBedtimeSoundId, useCurrentPlayback, useSound } from '../../context/playback';
import { TIMER_OPTIONS_MIN } from '../../domain/sounds/playerSettings';
import type { PlaybackOwner } from '../../services/playback/playbackState';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PlaybackStatusText } from './PlaybackStatusText';
import { useSoundToggle } from './useSoundToggle';
import { VolumeControl } from './VolumeControl';

const TIMER_OPTIONS = [
  ...TIMER_OPTIONS_MIN.map((minutes) => ({ value: minutes, label: `${minutes} min` })),
  { value: null, label: 'Continuous' },
];

/** These owners set their own deadline, so a note replaces the timer. */
const OWNER_NOTES: Partial<Record<PlaybackOwner, string>> = {
  monitor: 'Started by the cry monitor, with its own timer',
  bedtime: 'Started by Bedtime, with its own timer',
};

function TimerControl(): ReactElement {
  const { playback } = useAccount();
  const timerMin = useStore(playback.settings, (settings) => settings.timerMin);
  return (
    <SegmentedControl
      label="Timer"
      options={TIMER_OPTIONS}
      value={timerMin}
      onChange={playback.setTimer}
    />
  );
}

/** The controls pinned under the sound tiles. */
export function PlayerPanel(): ReactElement {
  const { playback } = useAccount();
  const current = useCurrentPlayback();
  const lastSoundId = useStore(playback.settings, (settings) => settings.soundId);
  const bedtimeSoundId = useBedtimeSoundId();
  const sound = useSound(current?.sound.id ?? lastSoundId ?? bedtimeSoundId);
  const { isPlaying, actionLabel, toggleSound } = useSoundToggle(sound);
  const ownerNote = current && OWNER_NOTES[current.owner];

  return (
    <View
      role="group"
      aria-label="Player"
      className="rounded-card border border-line bg-raised p-3"
    >
      <View className="flex-row items-center gap-2 pl-1">
        <View className="flex-1">
          <AppText variant="value" numberOfLines={1}>
            {sound.title}
          </AppText>
          {current ? (
            <PlaybackStatusText playback={current} />
          ) : (
            <AppText variant="hint">Ready to play</AppText>
          )}
        </View>
        {current?.status === 'paused' && (
          <IconButton icon="stop" label="Stop" onPress={() => playback.stop()} />
        )}
        <IconButton
          variant="filled"
          icon={isPlaying ? 'stop' : 'play'}
          label={actionLabel}
          onPress={toggleSound}
        />
      </View>
      <VolumeControl />
      {ownerNote ? (
        <AppText variant="hint" className="text-center">
          {ownerNote}
        </AppText>
      ) : (
        <TimerControl />
      )}
    </View>
  );
}
