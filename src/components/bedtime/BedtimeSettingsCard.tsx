import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useBedtimeSoundId } from '../../context/playback';
import { BEDTIME_PLAY_MINUTES } from '../../domain/monitor/bedtime';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { reportFailure } from '../../ui/toast';
import { SoundRow } from '../monitor/SoundRow';

const DURATION_OPTIONS = BEDTIME_PLAY_MINUTES.map((value) => ({ value, label: `${value} min` }));

export function BedtimeSettingsCard(): ReactElement {
  const { bedtime, soundLibrary } = useAccount();
  const { baby } = useActiveBaby();
  const soundId = useBedtimeSoundId();
  const { playMin } = useStore(bedtime.store);

  return (
    <RowGroup title="Bedtime in one tap">
      <SoundRow
        label="Bedtime sound"
        sheetTitle="Bedtime sound"
        soundId={soundId}
        onSelect={(id) => reportFailure(soundLibrary.setBedtimeSound(baby.id, id))}
      />
      <View className="gap-2 py-3">
        <SegmentedControl
          label="Bedtime sound length"
          options={DURATION_OPTIONS}
          value={playMin}
          onChange={(minutes) => reportFailure(bedtime.setPlayMinutes(minutes))}
        />
        <AppText variant="hint">
          Bedtime on Home starts the sleep stopwatch and plays this sound. The monitor listens when
          it ends.
        </AppText>
      </View>
    </RowGroup>
  );
}
