import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakePermission } from '../../../../test/support/fakeDevice';
import { AccountContext } from '../../../context/account';
import { ActiveBabyContext } from '../../../context/activeBaby';
import { AppContext } from '../../../context/app';
import { DateFormatProvider } from '../../../context/dateFormat';
import { buildDoses, buildFeeds } from '../../../domain/reminders/__tests__/planFixtures';
import { RemindersScreen } from '../../../screens/RemindersScreen';
import { openTestDevice } from '../../../services/reminders/__tests__/reminderTestDevice';

const Stack = createNativeStackNavigator();
const EVENTS = [
  ...buildDoses(['05-08 09:00', '05-09 09:00']),
  ...buildFeeds(['05-10 01:00', '05-10 04:00', '05-10 07:00']),
];

async function renderScreen(permission = createFakePermission()) {
  const device = await openTestDevice({ events: EVENTS, permission });
  const ports = {
    ...device,
    notifier: { ...device.notifier, openExactAlarmSettings: jest.fn(async () => undefined) },
    openSystemSettings: jest.fn(async () => undefined),
  };
  render(
    <AppContext value={{ ports } as never}>
      <AccountContext value={{ reminders: device.service } as never}>
        <ActiveBabyContext value={device.babies.getState().babies[0] as never}>
          <DateFormatProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Reminders" component={RemindersScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </DateFormatProvider>
        </ActiveBabyContext>
      </AccountContext>
    </AppContext>,
  );

  async function pressSwitch(name: RegExp) {
    fireEvent.press(screen.getByRole('switch', { name }));
    await act(device.flushChanges);
  }
  return { ...ports, pressSwitch };
}

test('the lead time moves the next reminder', async () => {
  const { pressSwitch, flushChanges } = await renderScreen();
  await pressSwitch(/Next-feed reminder/);
  fireEvent(screen.getByLabelText('Lead time'), 'valueChange', 25);
  await act(flushChanges);
  expect(screen.getByTestId('next-reminder')).toHaveTextContent(/09:35/);
});

test('muting the only medicine leaves nothing scheduled', async () => {
  const { pressSwitch } = await renderScreen();
  await pressSwitch(/Medication reminder/);
  expect(screen.getByTestId('next-reminder')).toHaveTextContent(/09:30/);

  await pressSwitch(/Mute Vitamin D/);
  expect(screen.getByText('No reminder scheduled')).toBeOnTheScreen();
});

test('a refused prompt leads to the system settings', async () => {
  const { pressSwitch, openSystemSettings } = await renderScreen(
    createFakePermission('undetermined', 'denied'),
  );
  await pressSwitch(/Medication reminder/);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSystemSettings).toHaveBeenCalled();
});

test('the screen links to the exact-alarm setting where there is one', async () => {
  const { notifier } = await renderScreen();
  fireEvent.press(screen.getByRole('button', { name: /Alarms and reminders/ }));
  expect(notifier.openExactAlarmSettings).toHaveBeenCalled();
});
