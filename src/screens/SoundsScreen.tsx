import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { RecordVoiceButton } from '../components/recorder/RecordVoiceButton';
import { BedtimeSoundCard } from '../components/sounds/BedtimeSoundCard';
import { PlaybackFailureNotice } from '../components/sounds/PlaybackFailureNotice';
import { PlayerPanel } from '../components/sounds/PlayerPanel';
import { SleepAssociationTips } from '../components/sounds/SleepAssociationTips';
import { SoundGrid } from '../components/sounds/SoundGrid';
import { useAccount } from '../context/account';

export function SoundsScreen(): ReactElement {
  const { soundLibrary } = useAccount();
  return (
    <Screen
      title="Sleep sounds"
      actions={soundLibrary.canRecord && <RecordVoiceButton />}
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
