import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useSounds } from '../../context/playback';
import type { Sound } from '../../domain/sounds/sound';
import { AppText } from '../../ui/AppText';
import { Sheet } from '../../ui/Sheet';
import { EditRecordingForm } from '../recorder/EditRecordingForm';
import { groupSounds } from './soundText';
import { SoundTile } from './SoundTile';

export function SoundGrid(): ReactElement {
  const groups = groupSounds(useSounds());
  const [editedSound, setEditedSound] = useState<Sound | null>(null);
  const closeEditor = (): void => setEditedSound(null);

  return (
    <>
      {groups.map(({ title, sounds }) => (
        <View key={title} className="gap-2 pt-1">
          <AppText variant="overline" role="heading" aria-level={2}>
            {title}
          </AppText>
          <View className="-m-1.5 flex-row flex-wrap">
            {sounds.map((sound) => (
              <SoundTile key={sound.id} sound={sound} onEditRecording={setEditedSound} />
            ))}
          </View>
        </View>
      ))}
      {editedSound && (
        <Sheet isOpen title="Edit recording" onClose={closeEditor}>
          <EditRecordingForm sound={editedSound} onDone={closeEditor} />
        </Sheet>
      )}
    </>
  );
}
