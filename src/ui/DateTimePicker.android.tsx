import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from './dateTimePickerProps';

/** The dialogs belong to the activity, so they would outlive a screen that closes beneath them. */
function dismissDialogs(): void {
  // Both reject once the activity is gone, and then no dialog is left either.
  void Promise.allSettled([
    DateTimePickerAndroid.dismiss('date'),
    DateTimePickerAndroid.dismiss('time'),
  ]);
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function DateTimePicker({
  mode,
  value,
  minimum,
  maximum,
  uses24HourClock,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: uses24HourClock,
      onValueChange: (_event, dateAndTime) => onConfirm(dateAndTime.getTime()),
      onDismiss: onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      minimumDate: new Date(minimum),
      maximumDate: new Date(maximum),
      onValueChange: (_event, date) =>
        mode === 'date' ? onConfirm(date.getTime()) : openTimeDialog(date),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDateDialog();
    return dismissDialogs;
  }, []);
  return null;
}
