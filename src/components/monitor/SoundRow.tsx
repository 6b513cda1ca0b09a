import { type ReactElement, useState } from 'react';

import { useSound } from '../../context/playback';
import { FieldRow } from '../../ui/FieldRow';
import { SoundPickerSheet } from '../sounds/SoundPickerSheet';

interface SoundRowProps {
  label: string;
  sheetTitle: string;
  soundId: string | null;
  onSelect: (soundId: string) => void;
}

/** Shows the sound that `soundId` resolves to, and opens the picker. */
export function SoundRow({ label, sheetTitle, soundId, onSelect }: SoundRowProps): ReactElement {
  const sound = useSound(soundId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <FieldRow
        label={label}
        value={sound.title}
        chevron="down"
        onPress={() => setIsPickerOpen(true)}
      />
      <SoundPickerSheet
        isOpen={isPickerOpen}
        title={sheetTitle}
        selectedId={sound.id}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
