import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useSounds } from '../../context/playback';
import type { Sound } from '../../domain/sounds/sound';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { SoundThumbnail } from './artwork/SoundArtwork';
import { describeSound, groupSounds } from './soundText';

interface SoundOptionProps {
  sound: Sound;
  isSelected: boolean;
  onPress: () => void;
}

function SoundOption({ sound, isSelected, onPress }: SoundOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 py-1.5"
    >
      <SoundThumbnail sound={sound} />
      <View className="flex-1">
        <AppText variant="label" tone={isSelected ? 'accent' : 'ink'}>
          {sound.title}
        </AppText>
        <AppText variant="hint">{describeSound(sound)}</AppText>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} tone="accent" />}
    </Touchable>
  );
}

interface SoundPickerSheetProps {
  isOpen: boolean;
  title: string;
  selectedId: string | null;
  footer?: ReactNode;
  /** Followed by `onClose`. */
  onSelect: (soundId: string) => void;
  onClose: () => void;
}

export function SoundPickerSheet({
  selectedId,
  onSelect,
  ...sheetProps
}: SoundPickerSheetProps): ReactElement {
  const groups = groupSounds(useSounds());

  function selectSound(soundId: string): void {
    onSelect(soundId);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      {groups.map(({ title, sounds }) => (
        <View key={title} role="radiogroup" aria-label={title}>
          <AppText variant="overline" className="pb-1">
            {title}
          </AppText>
          {sounds.map((sound) => (
            <SoundOption
              key={sound.id}
              sound={sound}
              isSelected={sound.id === selectedId}
              onPress={() => selectSound(sound.id)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
