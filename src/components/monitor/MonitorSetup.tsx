import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useActiveBaby } from '../../context/activeBaby';
import { useIsBedtimeRunning, useMonitorSnapshot } from '../../context/monitor';
import { Button, IconButton } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { useIsShortWindow } from '../../ui/windowSize';
import { BedtimeCard } from '../bedtime/BedtimeCard';
import { BedtimeSettingsCard } from '../bedtime/BedtimeSettingsCard';
import { Screen } from '../common/Screen';
import { MicrophoneNotice } from './MicrophoneNotice';
import { MonitorSettingsCard } from './MonitorSettingsCard';
import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusEmblem } from './StatusEmblem';
import { SupervisionFootnote } from './SupervisionFootnote';
import { useStartMonitor } from './useStartMonitor';

export function MonitorSetup(): ReactElement {
  const navigation = useNavigation();
  const { baby } = useActiveBaby();
  const isMicrophoneDenied = useMonitorSnapshot((snapshot) => snapshot.isMicrophoneDenied);
  // On a small or full screen, the emblem would hide the settings and a filled button would glare.
  const isCompact = useIsShortWindow() || isMicrophoneDenied;
  const isBedtimeRunning = useIsBedtimeRunning();
  const startMonitor = useStartMonitor();

  return (
    <Screen
      // Remounting scrolls to the top, where the explanation is.
      key={String(isMicrophoneDenied)}
      title="Cry monitor"
      subtitle={`Plays a lullaby when ${baby.name} cries`}
      actions={
        <IconButton
          icon="time-outline"
          label="Past sessions"
          onPress={() => navigation.navigate('MonitorHistory')}
        />
      }
      footer={
        <Button
          variant={isCompact ? 'subdued' : 'filled'}
          icon="play-outline"
          label="Start monitor"
          onPress={startMonitor}
        />
      }
    >
      {isMicrophoneDenied && <MicrophoneNotice />}
      {!isCompact && <StatusEmblem {...STATUS_APPEARANCES.listening} size={136} />}
      {isBedtimeRunning && <BedtimeCard />}
      <MonitorSettingsCard />
      <Footnote icon="shield-checkmark-outline" tone="diaper">
        Checked on this phone. No sound is saved or sent.
      </Footnote>
      <SupervisionFootnote />
      <BedtimeSettingsCard />
    </Screen>
  );
}
