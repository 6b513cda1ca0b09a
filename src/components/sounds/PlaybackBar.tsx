import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import { useCurrentPlayback, useSound } from '../../context/playback';
import type { Playback } from '../../services/playback/playbackState';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { SlimBar } from '../../ui/SlimBar';
import { SoundThumbnail } from './artwork/SoundArtwork';
import { usePlaybackStatusText } from './PlaybackStatusText';

function ActivePlaybackBar({ current }: { current: Playback }): ReactElement {
  const navigation = useNavigation();
  const { playback } = useAccount();
  const sound = useSound(current.sound.id);
  const statusText = usePlaybackStatusText(current);

  return (
    <SlimBar
      label={`${sound.title}, ${statusText}. Open Sleep sounds`}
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
      <SoundThumbnail sound={sound} size={32} />
      <View className="flex-1">
        <AppText variant="small" numberOfLines={1}>
          {sound.title}
        </AppText>
        <AppText variant="hint">{statusText}</AppText>
      </View>
    </SlimBar>
  );
}

/** Shows what plays on the tabs other than Sounds. */
export function PlaybackBar(): ReactElement | null {
  const current = useCurrentPlayback();
  return current && current.owner !== 'preview' ? <ActivePlaybackBar current={current} /> : null;
}
