import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { DateTimePickerProps } from './dateTimePickerProps';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';

const DATE_FORMAT = 'yyyy-MM-dd';
const TIME_FORMAT = 'HH:mm';
const INPUT_CLASSES =
  'min-h-[54px] min-w-0 grow rounded-xl border border-outline bg-night px-3 font-regular text-value text-ink';

function PickerForm({
  mode,
  value,
  minimum,
  maximum,
  onConfirm,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => lightFormat(value, DATE_FORMAT));
  const [time, setTime] = useState(() => lightFormat(value, TIME_FORMAT));
  const [error, setError] = useState<string>();

  function confirmValue(): void {
    const isUnchanged =
      date === lightFormat(value, DATE_FORMAT) && time === lightFormat(value, TIME_FORMAT);
    const instant = isUnchanged ? value : parseISO(`${date}T${time}`).getTime();
    if (time === '' || Number.isNaN(instant)) setError('Fill in every part first.');
    else onConfirm(instant);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <input
          type="date"
          aria-label="Date"
          className={INPUT_CLASSES}
          value={date}
          min={lightFormat(minimum, DATE_FORMAT)}
          max={lightFormat(maximum, DATE_FORMAT)}
          onChange={(event) => setDate(event.target.value)}
        />
        {mode === 'datetime' && (
          <input
            type="time"
            aria-label="Time"
            className={INPUT_CLASSES}
            value={time}
            onChange={(event) => setTime(event.target.value)}
          />
        )}
      </View>
      <FieldError message={error} />
      <Button variant="filled" label="Done" onPress={confirmValue} />
    </>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <Sheet isOpen title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}
