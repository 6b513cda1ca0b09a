import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '../../context/account';
import { Icon } from '../../ui/Icon';
import { Slider } from '../../ui/Slider';

export function VolumeControl(): ReactElement {
  const { playback } = useAccount();
  const volumePercent = useStore(playback.settings, ({ volume }) => Math.round(volume * 100));
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="volume-low-outline" tone="muted" />
      <View className="flex-1">
        <Slider
          label="Volume"
          valueText={`${volumePercent}%`}
          minimumValue={0}
          maximumValue={100}
          step={5}
          value={volumePercent}
          onValueChange={(percent) => playback.setVolume(percent / 100)}
        />
      </View>
      <Icon name="volume-high-outline" tone="muted" />
    </View>
  );
}
