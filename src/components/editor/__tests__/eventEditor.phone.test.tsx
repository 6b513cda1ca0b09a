import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import {
  createFakeNotifier,
  createIdSequence,
  createTestStorage,
} from '../../../../test/support/fakeDevice';
import { BABY_ID, createTestFamily, NOW } from '../../../../test/sync/support/testDevice';
import { AccountContext } from '../../../context/account';
import { ActiveBabyContext } from '../../../context/activeBaby';
import { AppContext } from '../../../context/app';
import { DateFormatProvider } from '../../../context/dateFormat';
import { createEventContent, type EventContent } from '../../../domain/events/careEvent';
import type { EventKind } from '../../../domain/events/eventKinds';
import { DEFAULT_PREFERENCES, type Preferences } from '../../../domain/preferences/preferences';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/units';
import { EventEditorScreen } from '../../../screens/EventEditorScreen';
import { openStopwatchService } from '../../../services/stopwatch/stopwatchService';
import { useOpenDialog } from '../../../ui/dialog';
import { hideToast, useVisibleToast } from '../../../ui/toast';

const Stack =
  createNativeStackNavigator<Pick<ReactNavigation.RootParamList, 'Tabs' | 'EventEditor'>>();
const EmptyScreen = () => null;
const BOTTLE = createEventContent({ type: 'formula', startAt: NOW - HOUR_MS, amountMl: 120 });

const confirmDialog = () => act(async () => useOpenDialog.getState()?.close(0));
const pressUndo = () => act(async () => useVisibleToast.getState()?.action?.onPress());

/** Opens the editor for a new event of a kind, or on a saved event with the given content. */
async function renderEditor(
  target: EventKind | EventContent,
  preferences: Partial<Preferences> = {},
) {
  const family = createTestFamily();
  const { log: eventLog, lifecycle } = await family.addDevice({ userId: 'mum' });
  if (typeof target !== 'string') await eventLog.saveEvent('event-1', target);
  const params = typeof target === 'string' ? { kind: target } : { eventId: 'event-1' };
  const ports = {
    clock: family.clock,
    lifecycle,
    notifier: createFakeNotifier(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    createId: createIdSequence(),
    getLocale: () => ({ languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 }),
  };
  const { storage } = createTestStorage();
  const stopwatch = await openStopwatchService({
    ...ports,
    storage,
    eventLog,
    babyId: BABY_ID,
    getBabyName: () => 'Mina',
  });
  const account = {
    userId: 'mum',
    preferences: createStore(() => ({ ...DEFAULT_PREFERENCES, ...preferences })),
  };
  const activeBaby = {
    baby: { id: BABY_ID, name: 'Mina' },
    members: [{ userId: 'dad', displayName: 'Dad' }],
    services: { eventLog, stopwatch },
  };

  render(
    <AppContext value={{ ports } as never}>
      <AccountContext value={account as never}>
        <ActiveBabyContext value={activeBaby as never}>
          <DateFormatProvider>
            <NavigationContainer
              initialState={{ routes: [{ name: 'Tabs' }, { name: 'EventEditor', params }] }}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={EmptyScreen} />
                <Stack.Screen name="EventEditor" component={EventEditorScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </DateFormatProvider>
        </ActiveBabyContext>
      </AccountContext>
    </AppContext>,
  );

  const advanceTime = (durationMs: number) => act(() => family.clock.advance(durationMs));
  async function pressButton(name: string | RegExp) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  }
  await advanceTime(0);
  return {
    family,
    eventLog,
    stopwatch,
    advanceTime,
    pressButton,
    listEvents: eventLog.recentEvents.getState,
  };
}

beforeEach(() => {
  hideToast();
  useOpenDialog.getState()?.close(null);
});

test('an amount over the limit shows its error in oz and is not saved', async () => {
  const { pressButton, listEvents } = await renderEditor('formula', { volumeUnit: 'oz' });
  fireEvent.changeText(screen.getByLabelText('Amount in oz'), '17');
  await pressButton('Save');
  expect(screen.getByText('Enter a number between 0.04 and 16.9 oz.')).toBeOnTheScreen();
  expect(listEvents()).toEqual([]);
});

test('a failed save is shown and can be repeated', async () => {
  const { eventLog, pressButton, listEvents } = await renderEditor('memo');
  jest.spyOn(eventLog, 'saveEvent').mockRejectedValueOnce(new Error('disk is full'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'First laugh');
  await pressButton('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await pressButton('Save');
  expect(listEvents()).toMatchObject([{ note: 'First laugh' }]);
});

test('Undo after an edit restores the earlier values', async () => {
  const { pressButton, listEvents } = await renderEditor(BOTTLE);
  await pressButton('10 ml more');
  await pressButton('Save');
  expect(listEvents()).toMatchObject([{ amountMl: 130 }]);
  await pressUndo();
  expect(listEvents()).toMatchObject([BOTTLE]);
});

test('Delete waits for confirmation and can be undone', async () => {
  const { pressButton, listEvents } = await renderEditor(BOTTLE);
  await pressButton('Delete');
  expect(listEvents()).toHaveLength(1);
  await confirmDialog();
  expect(listEvents()).toEqual([]);
  await pressUndo();
  expect(listEvents()).toMatchObject([BOTTLE]);
});

test('a bottle saves while a nursing stopwatch runs on', async () => {
  const { pressButton, listEvents, stopwatch } = await renderEditor('formula');
  await act(() => stopwatch.startTiming('nursing'));
  fireEvent.changeText(screen.getByLabelText('Amount in ml'), '30');
  await pressButton('Save');
  expect(listEvents()).toMatchObject([{ type: 'formula', amountMl: 30, endAt: null }]);
  expect(stopwatch.store.getState()?.state).toBe('running');
});

test('a picked medicine says who gave it last, before saving', async () => {
  const { family, pressButton } = await renderEditor('medication');
  await act(async () => {
    const otherDevice = await family.addDevice({ userId: 'dad' });
    await otherDevice.save(
      'dose-1',
      createEventContent({
        type: 'medication',
        startAt: NOW - HOUR_MS,
        medicineName: 'Iron',
        dose: '1 ml',
      }),
    );
  });
  await pressButton(/^Iron/);
  expect(screen.getByText('Given 1 h ago by Dad')).toBeOnTheScreen();
});

test('an end picked while the stopwatch runs is saved', async () => {
  const { advanceTime, pressButton, listEvents } = await renderEditor('sleep');
  await pressButton('Start');
  await advanceTime(3 * MINUTE_MS);
  fireEvent(screen.getByText('Ended'), 'change', NOW + MINUTE_MS);
  await advanceTime(0);
  await pressButton('Save');
  expect(listEvents()).toMatchObject([{ startAt: NOW, endAt: NOW + MINUTE_MS }]);
});

test('a stopwatch begins at a start that was moved before it ran', async () => {
  const { pressButton } = await renderEditor('sleep');
  await pressButton('15 min earlier');
  await pressButton('Start');
  expect(screen.getByLabelText('Duration 15 min')).toBeOnTheScreen();
});

test('Discard asks before it drops the stopwatch', async () => {
  const { pressButton, stopwatch } = await renderEditor('bath');
  await pressButton('Start');
  await pressButton('Discard');
  expect(stopwatch.store.getState()).not.toBeNull();
  await confirmDialog();
  expect(stopwatch.store.getState()).toBeNull();
});

test('ticking redraws the digits and not the controls around them', async () => {
  const { advanceTime, pressButton } = await renderEditor('nursing');
  await pressButton('Start');
  const listLabelProps = () =>
    ['Left', 'Started', 'Save'].map((text) => screen.getByText(text).props);
  const propsBeforeTicks = listLabelProps();
  await advanceTime(7 * SECOND_MS);
  expect(screen.getByText('00:07')).toBeOnTheScreen();
  listLabelProps().forEach((props, index) => expect(props === propsBeforeTicks[index]).toBe(true));
});
