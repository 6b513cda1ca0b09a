import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { MicrophoneNotice } from '../components/monitor/MicrophoneNotice';
import { PlacementCheck } from '../components/monitor/PlacementCheck';
import { VolumeCheck } from '../components/monitor/VolumeCheck';
import { useMonitorSnapshot } from '../context/monitor';
import { Button } from '../ui/Button';

export function RoomTestScreen(): ReactElement {
  const navigation = useNavigation();
  const isMicrophoneDenied = useMonitorSnapshot((snapshot) => snapshot.isMicrophoneDenied);

  return (
    <Screen
      title="Test the room"
      footer={<Button variant="tinted" label="Done" onPress={() => navigation.goBack()} />}
    >
      {isMicrophoneDenied ? <MicrophoneNotice /> : <PlacementCheck />}
      <VolumeCheck />
    </Screen>
  );
}
