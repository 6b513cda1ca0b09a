import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import type { MonitorStatus } from '../../domain/monitor/monitorState';
import { Button } from '../../ui/Button';
import { Countdown } from './Countdown';
import { LevelMeter } from './LevelMeter';
import { MicrophoneNotice } from './MicrophoneNotice';
import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusEmblem } from './StatusEmblem';
import { StatusHeadline } from './StatusHeadline';
import { useIsShortWindow } from './useIsShortWindow';

interface StatusPanelProps {
  status: MonitorStatus;
  isVisible: boolean;
}

export function StatusPanel({ status, isVisible }: StatusPanelProps): ReactElement {
  const { playback } = useAccount();
  const isShortWindow = useIsShortWindow();
  const { kind } = status;

  return (
    <View className="gap-2">
      <StatusEmblem {...STATUS_APPEARANCES[kind]} size={isShortWindow ? 96 : 184} />
      <StatusHeadline status={status} />
      <View className="min-h-[100px] justify-center gap-2">
        {(kind === 'starting' || kind === 'listening' || kind === 'detected') && (
          <LevelMeter isVisible={isVisible} />
        )}
        {'endsAt' in status && status.endsAt !== null && <Countdown endsAt={status.endsAt} />}
        {(kind === 'playing' || kind === 'sound') && (
          <Button
            isCompact
            label={kind === 'playing' ? 'End lullaby' : 'End sound and listen'}
            className="self-center"
            onPress={() => void playback.stop()}
          />
        )}
        {kind === 'paused' && status.reason === 'permission' && <MicrophoneNotice />}
      </View>
    </View>
  );
}
