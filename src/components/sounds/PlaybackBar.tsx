import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import { useCurrentPlayback, useSound } from '../../context/playback';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { SlimBar } from '../../ui/SlimBar';
import { SoundThumbnail } from './artwork/SoundArtwork';
import { PlaybackStatusText } from './PlaybackStatusText';

/** Shows what plays on the tabs other than Sounds. */
export function PlaybackBar(): ReactElement | null {
  const navigation = useNavigation();
  const { playback } = useAccount();
  const current = useCurrentPlayback();
  const sound = useSound(current?.sound.id ?? null);
  if (!current || current.owner === 'preview') return null;

  return (
    <SlimBar
      label={`${sound.title}: open Sleep sounds`}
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
        <PlaybackStatusText playback={current} />
      </View>
    </SlimBar>
  );
}
