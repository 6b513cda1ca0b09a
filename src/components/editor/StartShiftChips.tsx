import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { MINUTE_MS } from '../../domain/time/units';
import { announceMessage } from '../../ui/announce';
import { Chip } from '../../ui/Chip';

const SHIFT_MINUTES = [5, 10, 15];

interface StartShiftChipsProps {
  startAt: number;
  onChange: (startAt: number) => void;
}

export function StartShiftChips({ startAt, onChange }: StartShiftChipsProps): ReactElement {
  const { formatTime } = useDateFormatter();

  function shiftStart(minutes: number): void {
    const nextStartAt = startAt - minutes * MINUTE_MS;
    onChange(nextStartAt);
    announceMessage(`Start moved to ${formatTime(nextStartAt)}`);
  }

  return (
    <View className="flex-row flex-wrap gap-2 pb-3">
      {SHIFT_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={`−${minutes} min`}
          aria-label={`${minutes} min earlier`}
          className="grow"
          onPress={() => shiftStart(minutes)}
        />
      ))}
    </View>
  );
}
