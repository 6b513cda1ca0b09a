import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

const initialDate = new Date(2026, 2, 10, 8, 0);
const pickedDate = new Date(2026, 2, 9, 23, 40);

function pickOnIos() {
  fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, pickedDate);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

/** Each Android dialog changes only its own part of the `value` that it was opened with. */
function pickOnAndroid() {
  const findDialog = (mode: string) =>
    jest
      .mocked(DateTimePickerAndroid.open)
      .mock.calls.flat()
      .find((dialog) => dialog.mode === mode);
  const dateDialog = findDialog('date');
  dateDialog.onValueChange({}, new Date(new Date(dateDialog.value).setDate(9)));
  const timeDialog = findDialog('time');
  timeDialog.onValueChange({}, new Date(new Date(timeDialog.value).setHours(23, 40)));
}

async function renderPicker() {
  const onConfirm = jest.fn();
  await renderAsync(
    <DateTimePicker
      title="Started"
      mode="datetime"
      value={initialDate.getTime()}
      minimum={0}
      maximum={initialDate.getTime()}
      uses24HourClock
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
    { wrapper: OverlayProvider },
  );
  return onConfirm;
}

test('the picker confirms both the date and the time', async () => {
  const onConfirm = await renderPicker();

  Platform.select({ ios: pickOnIos, android: pickOnAndroid })();

  expect(onConfirm.mock.calls).toEqual([[pickedDate.getTime()]]);
});

if (Platform.OS === 'android') {
  test('unmounting the picker closes its dialogs', async () => {
    await renderPicker();
    const dismiss = jest.mocked(DateTimePickerAndroid.dismiss).mockClear();

    await screen.unmountAsync();

    expect(dismiss.mock.calls).toEqual([['date'], ['time']]);
  });
}
