import { type ReactElement, useState } from 'react';

import { usePorts } from '../../context/app';
import { useDateFormatter } from '../../context/dateFormat';
import { useToday } from '../../context/time';
import { EVENT_LIMITS } from '../../domain/events/eventLimits';
import { getDayInterval, getDayStart, toDayKey } from '../../domain/time/calendarDay';
import { DateTimePicker } from '../../ui/DateTimePicker';
import { FieldRow } from '../../ui/FieldRow';

interface DateTimeRowProps {
  label: string;
  mode: 'date' | 'datetime';
  /** Epoch milliseconds. */
  value: number | null;
  /** Where the picker opens when `value` is null. Defaults to the current time. */
  initialPickerValue?: number;
  placeholder?: string;
  error?: string;
  /** Whether phones offer days after today. Callers must still validate the result. */
  allowsFutureDays?: boolean;
  onChange: (instant: number) => void;
}

/** A field row that opens the platform's date and time picker. */
export function DateTimeRow({
  label,
  mode,
  value,
  initialPickerValue,
  placeholder,
  error,
  allowsFutureDays = false,
  onChange,
}: DateTimeRowProps): ReactElement {
  const { clock } = usePorts();
  const { formatDay, formatDayAndTime, locale } = useDateFormatter();
  const today = useToday();
  const [pickerValue, setPickerValue] = useState<number | null>(null);

  function formatValue(instant: number): string {
    return mode === 'date'
      ? formatDay(toDayKey(instant), 'withYear')
      : formatDayAndTime(instant, getDayStart(today));
  }

  return (
    <>
      <FieldRow
        label={label}
        value={value === null ? undefined : formatValue(value)}
        placeholder={placeholder}
        error={error}
        chevron="down"
        onPress={() => setPickerValue(value ?? initialPickerValue ?? clock.getTime())}
      />
      {pickerValue !== null && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={pickerValue}
          minimum={EVENT_LIMITS.minInstant}
          maximum={allowsFutureDays ? EVENT_LIMITS.maxInstant : getDayInterval(today).endAt - 1}
          uses24HourClock={locale.uses24HourClock}
          onCancel={() => setPickerValue(null)}
          onConfirm={(instant) => {
            setPickerValue(null);
            onChange(instant);
          }}
        />
      )}
    </>
  );
}
