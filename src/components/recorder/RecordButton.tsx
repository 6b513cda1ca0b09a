import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface RecordButtonProps {
  isRecording: boolean;
  onPress: () => void;
}

/** The whole row takes the press, but only a disc is filled, which keeps the screen dark. */
export function RecordButton({ isRecording, onPress }: RecordButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="items-center gap-1.5">
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-gold">
        <Icon name={isRecording ? 'stop' : 'mic'} size={32} tone="night" />
      </View>
      <AppText variant="label">{isRecording ? 'Stop recording' : 'Start recording'}</AppText>
    </Touchable>
  );
}
