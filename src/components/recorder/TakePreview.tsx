import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import { useCurrentPlayback } from '../../context/playback';
import { getOverviewBars } from '../../domain/sounds/waveform';
import { formatTimer } from '../../domain/time/duration';
import type { Take } from '../../services/recorder/recorderSession';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Waveform } from './Waveform';

const BAR_COUNT = 46;

interface TakePreviewProps {
  take: Take;
  onPlay: () => void;
}

export function TakePreview({ take, onPlay }: TakePreviewProps): ReactElement {
  const { playback } = useAccount();
  const current = useCurrentPlayback();
  const isPlaying = current?.owner === 'preview' && current.status !== 'paused';
  return (
    <Card isHighlighted={isPlaying} className="gap-3">
      <Waveform
        label="Loudness of the recording"
        bars={getOverviewBars(take.levelsDb, BAR_COUNT)}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="title">{formatTimer(take.durationMs)}</AppText>
        <Button
          isCompact
          variant="tinted"
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? 'Stop preview' : 'Preview'}
          onPress={isPlaying ? () => playback.stop('preview') : onPlay}
        />
      </View>
    </Card>
  );
}
