import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { OpenRecorderButton } from '../components/recorder/OpenRecorderButton';
import { BedtimeSoundCard } from '../components/sounds/BedtimeSoundCard';
import { PlaybackFailureNotice } from '../components/sounds/PlaybackFailureNotice';
import { PlayerPanel } from '../components/sounds/PlayerPanel';
import { SleepAssociationTips } from '../components/sounds/SleepAssociationTips';
import { SoundGrid } from '../components/sounds/SoundGrid';
import { useAccount } from '../context/account';
import { useSounds } from '../context/playback';

export function SoundsScreen(): ReactElement {
  const { soundLibrary } = useAccount();
  const newestSoundId = useSounds().at(-1)?.id;
  return (
    <Screen
      // A new key resets the scroll position, so a recording is in view once it is saved.
      key={newestSoundId}
      title="Sleep sounds"
      actions={soundLibrary.canRecord && <OpenRecorderButton />}
      footer={
        <>
          <PlaybackFailureNotice />
          <PlayerPanel />
        </>
      }
    >
      <BedtimeSoundCard />
      <SoundGrid />
      <SleepAssociationTips />
    </Screen>
  );
}
