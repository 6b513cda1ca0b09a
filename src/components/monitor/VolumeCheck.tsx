import { type ReactElement, useEffect } from 'react';

import { useAccount } from '../../context/account';
import { usePorts } from '../../context/app';
import { useMonitorSettings } from '../../context/monitor';
import { useCurrentPlayback, useSound } from '../../context/playback';
import { MINUTE_MS } from '../../domain/time/units';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { showToast } from '../../ui/toast';
import { VolumeControl } from '../sounds/VolumeControl';

const SAMPLE_DURATION_MS = MINUTE_MS;

export function VolumeCheck(): ReactElement {
  const { playback } = useAccount();
  const { clock } = usePorts();
  const sound = useSound(useMonitorSettings().soundId);
  const isPlaying = useCurrentPlayback() !== null;
  useEffect(() => () => void playback.stop('preview'), [playback]);

  async function playSample(): Promise<void> {
    const result = await playback.play({
      sound,
      owner: 'preview',
      endsAt: clock.getTime() + SAMPLE_DURATION_MS,
    });
    if (result === 'failed')
      showToast({ message: `${sound.title} could not be played.`, isError: true });
  }

  return (
    <Card className="gap-2">
      <AppText variant="overline" role="heading" aria-level={2}>
        2 · Volume
      </AppText>
      <AppText variant="small" weight="regular">
        At the crib it should be no louder than a quiet voice. The phone’s own volume buttons count
        too.
      </AppText>
      <VolumeControl />
      {isPlaying ? (
        <Button
          isCompact
          icon="stop-outline"
          label="Stop the sound"
          onPress={() => void playback.stop()}
        />
      ) : (
        <Button
          isCompact
          icon="play-outline"
          label={`Play ${sound.title}`}
          onPress={() => void playSample()}
        />
      )}
    </Card>
  );
}
