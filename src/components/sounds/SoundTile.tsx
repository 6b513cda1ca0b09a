import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Sound } from '../../domain/sounds/sound';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { SoundBackdrop } from './artwork/SoundArtwork';
import { describeSound } from './soundText';
import { useSoundToggle } from './useSoundToggle';

interface SoundTileProps {
  sound: Sound;
  onEditRecording: (sound: Sound) => void;
}

export function SoundTile({ sound, onEditRecording }: SoundTileProps): ReactElement {
  const { isPlaying, actionLabel, toggleSound } = useSoundToggle(sound);
  return (
    <View className="w-1/2 p-1.5">
      <Touchable
        aria-label={`${actionLabel} ${sound.title}, ${describeSound(sound)}`}
        onPress={toggleSound}
        className="grow overflow-hidden rounded-card bg-card px-2 pb-2.5 pt-[86px]"
      >
        <SoundBackdrop sound={sound} />
        <AppText variant="label" tone={isPlaying ? 'accent' : 'ink'} className="text-center">
          {sound.title}
        </AppText>
        <AppText variant="hint" className="text-center">
          {describeSound(sound)}
        </AppText>
        <View
          className={`absolute inset-0 rounded-card p-2 ${isPlaying ? 'border-2 border-accent' : 'border border-line'}`}
        >
          {isPlaying && <Icon name="volume-medium" size={18} tone="accent" />}
        </View>
      </Touchable>
      {sound.kind === 'voice' && (
        <IconButton
          variant="link"
          icon="ellipsis-vertical"
          label={`Rename or delete ${sound.title}`}
          onPress={() => onEditRecording(sound)}
          className="absolute right-0 top-1.5"
        />
      )}
    </View>
  );
}
