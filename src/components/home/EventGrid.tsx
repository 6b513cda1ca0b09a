import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount, usePreferences } from '../../context/account';
import { usePorts } from '../../context/app';
import {
  EVENT_KINDS,
  type EventKind,
  isTimedKind,
  type TimedKind,
} from '../../domain/events/eventKinds';
import { AppText } from '../../ui/AppText';
import { reportFailure } from '../../ui/toast';
import { useStartStopwatch } from '../stopwatch/useStartStopwatch';
import { EventButton, TimedEventButton } from './EventButton';

export function EventGrid(): ReactElement {
  const navigation = useNavigation();
  const { haptics } = usePorts();
  const { preferences } = useAccount();
  const { hasUsedLongPress } = usePreferences();
  const startStopwatch = useStartStopwatch();

  function openEditor(kind: EventKind): void {
    haptics.playTap();
    navigation.navigate('EventEditor', { kind });
  }

  async function startByLongPress(kind: TimedKind): Promise<void> {
    await startStopwatch(kind);
    if (!hasUsedLongPress)
      await preferences.update((current) => ({ ...current, hasUsedLongPress: true }));
  }

  return (
    <View className="grow gap-3">
      <View className="-m-1 max-h-[560px] grow flex-row flex-wrap content-stretch">
        {EVENT_KINDS.map((kind) => (
          <View key={kind} className="w-[33.33%] p-1">
            {isTimedKind(kind) ? (
              <TimedEventButton
                kind={kind}
                onPress={() => openEditor(kind)}
                onLongPress={() => reportFailure(startByLongPress(kind))}
              />
            ) : (
              <EventButton kind={kind} onPress={() => openEditor(kind)} />
            )}
          </View>
        ))}
      </View>
      {!hasUsedLongPress && (
        <AppText variant="hint" className="text-center">
          Hold Sleep or a feed to start its stopwatch
        </AppText>
      )}
    </View>
  );
}
