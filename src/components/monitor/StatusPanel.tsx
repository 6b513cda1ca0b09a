import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import { useDateFormatter } from '../../context/dateFormat';
import type { MonitorStatus } from '../../domain/monitor/monitorState';
import { describeStatus } from '../../domain/monitor/statusText';
import { announceMessage } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { useIsShortWindow } from '../../ui/windowSize';
import { MicrophoneNotice } from './MicrophoneNotice';
import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusEmblem } from './StatusEmblem';
import { StatusHeadline } from './StatusHeadline';
import { StatusReadout } from './StatusReadout';

interface StatusPanelProps {
  status: MonitorStatus;
  isVisible: boolean;
}

export function StatusPanel({ status, isVisible }: StatusPanelProps): ReactElement {
  const { playback } = useAccount();
  const isShortWindow = useIsShortWindow();
  const { kind } = status;
  const { title } = describeStatus(status, useDateFormatter().formatTime);
  useEffect(() => announceMessage(`Cry monitor: ${title}`), [title]);

  return (
    <View className="gap-2">
      {!isShortWindow && <StatusEmblem {...STATUS_APPEARANCES[kind]} size={184} />}
      <StatusHeadline status={status} />
      <View
        className={`justify-center gap-2 pb-2 ${kind === 'paused' ? 'min-h-0' : 'min-h-[108px]'}`}
      >
        <StatusReadout status={status} isVisible={isVisible} />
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
