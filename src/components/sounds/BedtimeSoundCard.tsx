import MoonStar from 'lucide-react-native/icons/moon-star';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useBedtimeSoundId, useSound } from '../../context/playback';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { reportFailure } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { SoundThumbnail } from './artwork/SoundArtwork';
import { SoundPickerSheet } from './SoundPickerSheet';
import { useSoundToggle } from './useSoundToggle';

const ROW_CLASSES = 'flex-1 flex-row items-center gap-2.5 py-3 pl-3';

function BedtimeSoundButton({
  soundId,
  caption,
}: {
  soundId: string;
  caption: string;
}): ReactElement {
  const sound = useSound(soundId);
  const { isPlaying, actionLabel, toggleSound } = useSoundToggle(sound);
  return (
    <Touchable
      aria-label={`${actionLabel} ${caption}, ${sound.title}`}
      onPress={toggleSound}
      className={ROW_CLASSES}
    >
      <SoundThumbnail sound={sound} />
      <View className="flex-1">
        <AppText variant="hint">{caption}</AppText>
        <View className="flex-row items-center gap-1.5">
          <Icon name={isPlaying ? 'volume-medium' : 'play'} size={16} tone="accent" />
          <AppText variant="value" tone={isPlaying ? 'accent' : 'ink'} className="flex-1">
            {sound.title}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

/** Plays the active baby's bedtime sound, or asks the parent to choose one. */
export function BedtimeSoundCard(): ReactElement {
  const { soundLibrary } = useAccount();
  const { baby } = useActiveBaby();
  const soundId = useBedtimeSoundId();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const caption = `${baby.name}’s bedtime sound`;
  const openPicker = (): void => setIsPickerOpen(true);
  const closePicker = (): void => setIsPickerOpen(false);

  function selectSound(nextSoundId: string | null): void {
    reportFailure(soundLibrary.setBedtimeSound(baby.id, nextSoundId));
  }

  function clearSound(): void {
    selectSound(null);
    closePicker();
  }

  return (
    <Card padding="none" isHighlighted={soundId !== null} className="flex-row items-center">
      {soundId === null ? (
        <Touchable onPress={openPicker} className={`${ROW_CLASSES} pr-3`}>
          <Badge icon={MoonStar} tone="sleep" size={36} />
          <View className="flex-1">
            <AppText variant="label">Choose a bedtime sound</AppText>
            <AppText variant="hint">The same one each night helps</AppText>
          </View>
          <Icon name="chevron-down" size={16} tone="muted" />
        </Touchable>
      ) : (
        <>
          <BedtimeSoundButton soundId={soundId} caption={caption} />
          <Button
            variant="link"
            label="Change"
            aria-label="Change bedtime sound"
            onPress={openPicker}
          />
        </>
      )}
      <SoundPickerSheet
        isOpen={isPickerOpen}
        title={caption}
        selectedId={soundId}
        footer={
          soundId !== null && (
            <Button variant="link" label="No bedtime sound" onPress={clearSound} />
          )
        }
        onSelect={selectSound}
        onClose={closePicker}
      />
    </Card>
  );
}
