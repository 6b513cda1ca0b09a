import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useToday } from '../../context/time';
import { EVENT_KINDS, type EventKind } from '../../domain/events/eventKinds';
import type { DayKey } from '../../domain/time/calendarDay';
import { Button, IconButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { EventButton } from '../home/EventButton';

interface AddRecordButtonProps {
  day: DayKey;
  /** A round button for a header, in place of a labelled one. */
  isIconOnly?: boolean;
}

export function AddRecordButton({ day, isIconOnly = false }: AddRecordButtonProps): ReactElement {
  const navigation = useNavigation();
  const { formatDay } = useDateFormatter();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `Add to ${day === today ? 'today' : formatDay(day, 'short')}`;

  function openEditor(kind: EventKind): void {
    setIsSheetOpen(false);
    navigation.navigate('EventEditor', { kind, day });
  }

  // Only a doctor's appointment may start in the future.
  const action =
    day > today
      ? { label: 'Add a doctor’s visit', onPress: () => openEditor('doctor') }
      : { label: 'Add a record', onPress: () => setIsSheetOpen(true) };

  return (
    <>
      {isIconOnly ? (
        <IconButton variant="filled" icon="add" label={title} onPress={action.onPress} />
      ) : (
        <Button variant="filled" icon="add" className="min-w-[200px] self-center" {...action} />
      )}
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <View className="-m-1 flex-row flex-wrap">
          {EVENT_KINDS.map((kind) => (
            <View key={kind} className="w-[33.33%] p-1">
              <EventButton kind={kind} onPress={() => openEditor(kind)} />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}
