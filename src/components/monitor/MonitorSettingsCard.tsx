import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import { useMonitorSettings } from '../../context/monitor';
import { PLAY_MINUTES } from '../../domain/monitor/monitorSettings';
import { RowGroup } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { SliderRow } from '../../ui/SliderRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { SensitivitySlider } from './SensitivitySlider';
import { SoundRow } from './SoundRow';

export function MonitorSettingsCard(): ReactElement {
  const navigation = useNavigation();
  const { monitor } = useAccount();
  const { soundId, playMin, isRecogniserOn } = useMonitorSettings();
  return (
    <RowGroup>
      <SoundRow
        label="Sound"
        sheetTitle="Sound to play"
        soundId={soundId}
        onSelect={(id) => monitor.updateSettings({ soundId: id })}
      />
      <SensitivitySlider />
      <SliderRow
        label="Play for"
        valueText={`${playMin} min`}
        minimumValue={PLAY_MINUTES.minimum}
        maximumValue={PLAY_MINUTES.maximum}
        step={1}
        value={playMin}
        onValueChange={(minutes) => monitor.updateSettings({ playMin: Math.round(minutes) })}
      />
      <SwitchRow
        label="Tell crying from other noise"
        hint={
          isRecogniserOn
            ? 'Ignores most household sounds'
            : 'Any lasting loud sound starts the lullaby'
        }
        value={isRecogniserOn}
        onChange={(isOn) => monitor.updateSettings({ isRecogniserOn: isOn })}
      />
      <FieldRow
        label="Test the room"
        hint="Check placement and volume"
        onPress={() => navigation.navigate('RoomTest')}
      />
    </RowGroup>
  );
}
