import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';

import { COLORS } from '../constants/tokens';
import { Button } from './Button';
import type { DateTimePickerProps } from './dateTimePickerProps';
import { Sheet } from './Sheet';

/** The iOS picker: a wheel in a sheet. */
export function DateTimePicker({
  title,
  mode,
  value,
  minimum,
  maximum,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => new Date(value));
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button variant="filled" label="Done" onPress={() => onConfirm(date.getTime())} />}
    >
      <NativePicker
        display="spinner"
        themeVariant="dark"
        textColor={COLORS.ink}
        mode={mode}
        value={date}
        minimumDate={new Date(minimum)}
        maximumDate={new Date(maximum)}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}
