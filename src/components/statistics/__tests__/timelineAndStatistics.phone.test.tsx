import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { createStore } from 'zustand/vanilla';

import {
  BABY_ID,
  buildHistory,
  buildMemo,
  createTestFamily,
} from '../../../../test/sync/support/testDevice';
import { createPrinter } from '../../../adapters/device/printer';
import { AccountContext } from '../../../context/account';
import { ActiveBabyContext } from '../../../context/activeBaby';
import { AppContext } from '../../../context/app';
import { DateFormatProvider } from '../../../context/dateFormat';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences/preferences';
import { HOUR_MS } from '../../../domain/time/units';
import * as dayTotals from '../../../domain/totals/dayTotals';
import { StatisticsScreen } from '../../../screens/StatisticsScreen';
import { TimelineScreen } from '../../../screens/TimelineScreen';
import type { TabParamList } from '../../../shell/routes';
import { hideToast, useVisibleToast } from '../../../ui/toast';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const Tabs = createBottomTabNavigator<TabParamList>();
const EmptyScreen = () => null;

async function renderTabs(
  initialTab: keyof TabParamList,
  { isOffline = false, eventCount = 12 } = {},
) {
  const family = createTestFamily();
  family.database.commit(buildHistory(eventCount, 6 * HOUR_MS));
  const device = await family.addDevice({ isOffline });
  const ports = {
    clock: family.clock,
    lifecycle: device.lifecycle,
    printer: createPrinter(),
    getLocale: () => ({ languageTag: 'de-DE', uses24HourClock: true, firstWeekday: 1 }),
  };
  const activeBaby = {
    baby: { id: BABY_ID, name: 'Mina', birthDate: '2025-04-01' },
    members: [],
    services: { eventLog: device.log },
  };
  const account = {
    preferences: createStore(() => DEFAULT_PREFERENCES),
    babies: { store: createStore(() => ({ babies: [activeBaby] })) },
  };
  const navigation = createNavigationContainerRef<TabParamList>();

  render(
    <AppContext value={{ ports } as never}>
      <AccountContext value={account as never}>
        <ActiveBabyContext value={activeBaby as never}>
          <DateFormatProvider>
            <NavigationContainer ref={navigation}>
              <Tabs.Navigator
                initialRouteName={initialTab}
                tabBar={EmptyScreen}
                screenOptions={{ headerShown: false }}
              >
                <Tabs.Screen name="Home" component={EmptyScreen} />
                <Tabs.Screen name="Timeline" component={TimelineScreen} />
                <Tabs.Screen name="Statistics" component={StatisticsScreen} />
              </Tabs.Navigator>
            </NavigationContainer>
          </DateFormatProvider>
        </ActiveBabyContext>
      </AccountContext>
    </AppContext>,
  );

  const flushUpdates = () => act(() => family.clock.advance(0));
  async function pressButton(name: string | RegExp) {
    fireEvent.press(screen.getByRole('button', { name }));
    await flushUpdates();
  }
  await flushUpdates();
  return {
    device,
    pressButton,
    openTab: (name: keyof TabParamList) => act(async () => navigation.navigate(name)),
  };
}

// The lists and the navigator update on timers, which must not fire outside `act`.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

beforeEach(() => {
  hideToast();
  jest.mocked(printAsync).mockReset();
});

test.each([
  ['Timeline', 'This day is not on this device'],
  ['Statistics', 'These days are not on this device'],
] as const)('offline, %s does not call unsynced days empty', async (tab, expectedText) => {
  await renderTabs(tab, { isOffline: true });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the month has the locale’s names', async () => {
  const { pressButton } = await renderTabs('Timeline');
  await pressButton('Today, choose a date');
  expect(screen.getByText('Juni 2025')).toBeOnTheScreen();
  expect(screen.getByLabelText('Samstag, 14. Juni, has records')).toBeOnTheScreen();
  expect(screen.getByLabelText('Montag, 30. Juni')).toBeOnTheScreen();
});

test('on the first day, Statistics charts today and asks for more days', async () => {
  await renderTabs('Statistics', { eventCount: 1 });
  expect(screen.getByText('Log a few days to see trends.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Chart of Diapers.*: 1$/)).toBeOnTheScreen();
});

describe('a save on another tab', () => {
  test('recomputes no totals', async () => {
    const { device, openTab } = await renderTabs('Timeline');
    const computeDayTotals = jest.spyOn(dayTotals, 'computeDayTotals');
    await openTab('Statistics');
    await openTab('Home');
    expect(computeDayTotals).toHaveBeenCalled();
    computeDayTotals.mockClear();
    await act(() => device.save('memo-1', buildMemo('First laugh')));
    expect(computeDayTotals).not.toHaveBeenCalled();
  });

  test('shows when the Timeline is focused again', async () => {
    const { device, openTab } = await renderTabs('Timeline');
    await openTab('Home');
    await act(() => device.save('memo-1', buildMemo('First laugh')));
    await openTab('Timeline');
    expect(screen.getByText('First laugh')).toBeOnTheScreen();
  });
});

describe('printing', () => {
  test('hands the summary to the system', async () => {
    const { pressButton } = await renderTabs('Statistics');
    await pressButton(/^Print/);
    expect(jest.mocked(printAsync).mock.calls[0][0].html).toContain('<h1>Mina</h1>');
  });

  test('is refused while days are missing', async () => {
    const { pressButton } = await renderTabs('Statistics', { isOffline: true });
    await pressButton(/^Print/);
    expect(printAsync).not.toHaveBeenCalled();
    expect(useVisibleToast.getState()?.message).toMatch(/Go online/);
  });

  test.each([
    ['ERR_PRINT_INCOMPLETE', undefined],
    ['ERR_PRINTING_JOB_FAILED', 'The summary could not be printed. Please try again.'],
  ])('that ends in %s shows the message %p', async (code, expectedMessage) => {
    jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
    const { pressButton } = await renderTabs('Statistics');
    await pressButton(/^Print/);
    expect(useVisibleToast.getState()?.message).toBe(expectedMessage);
  });
});
