import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import { useCurrentPlayback, useSound } from '../../context/playback';
import type { Playback } from '../../services/playback/playbackState';
import { IconButton } from '../../ui/Button';
import { SlimBar, SlimBarText } from '../../ui/SlimBar';
import { SoundThumbnail } from './artwork/SoundArtwork';
import { usePlaybackStatusText } from './PlaybackStatusText';

function ActivePlaybackBar({ current }: { current: Playback }): ReactElement {
  const navigation = useNavigation();
  const { playback } = useAccount();
  const sound = useSound(current.sound.id);
  const statusText = usePlaybackStatusText(current);

  return (
    <SlimBar
      hint="Opens Sleep sounds"
      onPress={() => navigation.navigate('Tabs', { screen: 'Sounds' })}
      actions={
        <>
          {current.status === 'paused' && (
            <IconButton
              variant="link"
              icon="play"
              label={`Resume ${sound.title}`}
              onPress={playback.resume}
            />
          )}
          <IconButton
            variant="link"
            icon="stop"
            label={`Stop ${sound.title}`}
            onPress={() => playback.stop()}
          />
        </>
      }
    >
      <SoundThumbnail sound={sound} size={28} />
      <View className="flex-1">
        <SlimBarText>{sound.title}</SlimBarText>
        <SlimBarText variant="hint">{statusText}</SlimBarText>
      </View>
    </SlimBar>
  );
}

/** Shows what plays on the tabs other than Sounds. */
export function PlaybackBar(): ReactElement | null {
  const current = useCurrentPlayback();
  return current && current.owner !== 'preview' ? <ActivePlaybackBar current={current} /> : null;
}
