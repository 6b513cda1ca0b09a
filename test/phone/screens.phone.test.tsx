import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, BackHandler, Platform } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import * as privacyScreenModule from '../../src/screens/PrivacyScreen';
import type { StackParamList, TabParamList } from '../../src/shell/routes';
import { createMemorySoundStore } from '../support/fakeAudio';
import {
  enterText,
  getButton,
  launchSignedIn,
  launchSignedOut,
  longPressButton,
  openTab,
  performAccessibilityAction,
  pressButtons,
  pressHardwareBack,
  renderApp,
  runAndFlush,
} from './appDriver';

// The release entry imports these, but jest-expo cannot load them and an unconfigured app calls none.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('firebase/app', () => ({}));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

type RouteName = Exclude<keyof StackParamList, 'Tabs'> | keyof TabParamList;

interface RouteCase {
  launchApp?: () => Promise<unknown>;
  tab?: keyof TabParamList;
  buttons?: (string | RegExp)[];
  expectedTexts: (string | RegExp)[];
}

const launchWithSoundStore = () =>
  launchSignedIn('owner', { createSoundStore: createMemorySoundStore });

const ROUTE_CASES: Record<RouteName, RouteCase> = {
  SignIn: { launchApp: launchSignedOut, expectedTexts: ['Shared baby care. Quieter nights.'] },
  SignUp: {
    launchApp: launchSignedOut,
    buttons: ['Create an account'],
    expectedTexts: ['New account', /^At least \d+ characters/],
  },
  ResetPassword: {
    launchApp: launchSignedOut,
    buttons: ['Forgot your password?'],
    expectedTexts: ['Reset password', 'Send reset link'],
  },
  BabySetup: {
    launchApp: () => launchSignedIn('stranger'),
    expectedTexts: ['Who are you caring for?', 'sam@example.com'],
  },
  Home: { expectedTexts: ['Mina', '70 days · 10 weeks · 2 months', /^about every \d h/] },
  Timeline: { tab: 'Timeline', expectedTexts: [/10 April$/, /^\d feeds$/, /^by (you|Dad)$/] },
  Sounds: { tab: 'Sounds', expectedTexts: ['Rain', 'Wren Song', 'Ready to play'] },
  Monitor: { tab: 'Monitor', expectedTexts: ['Plays a lullaby when Mina cries', 'Cradle Song'] },
  Statistics: { tab: 'Statistics', expectedTexts: ['4 Apr to 10 Apr', /^Average 1\d\.\d h/] },
  EventEditor: { buttons: ['Medication'], expectedTexts: [/Vitamin D/, /1 drop/] },
  Recorder: {
    launchApp: launchWithSoundStore,
    tab: 'Sounds',
    buttons: ['Record voice'],
    expectedTexts: ['Sing, hum or shush', /2:00/],
  },
  RoomTest: { tab: 'Monitor', buttons: ['Test the room'], expectedTexts: ['Play Cradle Song'] },
  MonitorHistory: {
    tab: 'Monitor',
    buttons: ['Past sessions'],
    expectedTexts: ['No sessions yet'],
  },
  Settings: { buttons: ['Settings'], expectedTexts: ['mom@example.com', '2 members'] },
  Account: { buttons: ['Settings', 'Account'], expectedTexts: ['Method', 'mom@example.com'] },
  BabyProfile: { buttons: ['Settings', 'Baby profile'], expectedTexts: ['31 Jan 2024'] },
  AddBaby: {
    buttons: ['Mina, switch baby', 'Add or join a baby'],
    expectedTexts: ['Add a baby', 'Birth date'],
  },
  Family: { buttons: ['Settings', 'Family'], expectedTexts: ['Mom (you)', 'Dad'] },
  Reminders: {
    buttons: ['Settings', 'Reminders'],
    expectedTexts: ['Next-feed reminder', 'Vitamin D'],
  },
  Import: {
    buttons: ['Settings', 'Import records'],
    expectedTexts: ['Bring Mina’s history along', 'Huckleberry'],
  },
  Privacy: { buttons: ['Settings', 'Privacy'], expectedTexts: ['What the cry monitor hears'] },
  DeleteData: {
    buttons: ['Settings', 'Delete my data'],
    expectedTexts: ['What will be deleted', /Dad.*owner/],
  },
};

function expectTexts(...expectedTexts: (string | RegExp)[]) {
  const missingTexts = expectedTexts.filter((text) => screen.queryAllByText(text).length === 0);
  expect(missingTexts).toEqual([]);
}

const logDiaper = () => pressButtons('Diaper', 'Save');

beforeEach(() => {
  jest.spyOn(console, 'error');
});

afterEach(() => {
  const loggedErrors = jest.mocked(console.error).mock.calls;
  jest.mocked(console.error).mockRestore();
  expect(loggedErrors).toEqual([]);
});

test.each(Object.entries(ROUTE_CASES))(
  'the %s route shows its content',
  async (_routeName, { launchApp = launchSignedIn, tab, buttons = [], expectedTexts }) => {
    await launchApp();
    if (tab) await openTab(tab);
    await pressButtons(...buttons);
    expectTexts(...expectedTexts);
  },
);

describe('the later states of a route', () => {
  test('Timeline opens the month calendar', async () => {
    await launchSignedIn();
    await openTab('Timeline');
    await pressButtons('Today, choose a date');
    expectTexts('April 2024', '30');
  });

  test('Recorder offers a finished take for review', async () => {
    const { advanceTime } = await launchWithSoundStore();
    await openTab('Sounds');
    await pressButtons('Record voice', 'Start recording');
    await advanceTime(2 * SECOND_MS);
    await pressButtons('Stop recording');
    expectTexts('Your recording', /0:02/);
  });

  test('Import previews a picked file and then sends its records', async () => {
    const { ports, advanceTime } = await launchSignedIn();
    const csv = [
      'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes',
      'Sleep,2024-03-01 13:00,2024-03-01 14:30,01:30,,,,',
    ].join('\n');
    ports.fileExchange.pickCsvFiles.mockResolvedValue([
      { name: 'export.csv', content: new TextEncoder().encode(csv) },
    ]);
    await pressButtons('Settings', 'Import records', 'Choose files');
    await advanceTime(SECOND_MS);
    await pressButtons('Import 1 record');
    await advanceTime(SECOND_MS);
    expectTexts('Import complete');
  });
});

describe('a stopwatch', () => {
  test('starts on a long press', async () => {
    await launchSignedIn();
    await longPressButton('Sleep');
    expect(screen.getByTestId('last-sleep')).toHaveTextContent(/Asleep/);
  });

  test('starts on the screen-reader action', async () => {
    await launchSignedIn();
    await performAccessibilityAction(getButton('Sleep'), 'startStopwatch');
    expect(screen.getByTestId('last-sleep')).toHaveTextContent(/Asleep/);
  });
});

test('a notification for the open editor does not stack a second one', async () => {
  const { ports } = await launchSignedIn();
  await pressButtons('Nursing', 'Start');
  const [{ target }] = ports.notifier.displayed.values();
  await runAndFlush(() => ports.notifier.emitTap(target));
  await pressButtons('Save');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

describe('Home', () => {
  test('opens Reminders from the next feed', async () => {
    await launchSignedIn();
    await pressButtons(/^Next feed/);
    expectTexts('Next-feed reminder');
  });

  test('opens Family from the owner’s list of babies', async () => {
    await launchSignedIn();
    await pressButtons('Mina, switch baby', 'Invite family');
    expectTexts('Create invite code');
  });

  test('offers Awake in place of Stop during bedtime', async () => {
    await launchSignedIn();
    await pressButtons('Bedtime');
    await openTab('Home');
    expect(screen.getByLabelText('Stopwatch')).toContainElement(getButton('Awake'));
    expect(screen.queryByRole('button', { name: 'Stop and save' })).toBeNull();
  });
});

test('a toast keeps its timeout across a change of tab', async () => {
  await launchSignedIn();
  await logDiaper();
  await runAndFlush(() => jest.advanceTimersByTime(4 * SECOND_MS));
  await openTab('Sounds');
  expectTexts('Undo');
  await runAndFlush(() => jest.advanceTimersByTime(4 * SECOND_MS));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('the next editor does not offer Undo for the previous record', async () => {
  await launchSignedIn();
  await logDiaper();
  expectTexts('Undo');
  await pressButtons('Formula');
  expect(screen.queryByText('Undo')).toBeNull();
});

describe('the unit switch of the editor', () => {
  const selectUnit = (name: string) =>
    runAndFlush(() => fireEvent.press(screen.getByRole('radio', { name })));

  beforeEach(async () => {
    await launchSignedIn();
    await pressButtons('Formula');
  });

  test('converts the amount', async () => {
    await enterText('Amount in ml', '130');
    await selectUnit('oz');
    expect(screen.getByLabelText('Amount in oz')).toHaveDisplayValue('4.4');
  });

  test('restores the typed amount when switched back', async () => {
    await enterText('Amount in ml', '130');
    await selectUnit('oz');
    await selectUnit('ml');
    expect(screen.getByLabelText('Amount in ml')).toHaveDisplayValue('130');
  });

  test('does not count as an unsaved change', async () => {
    await selectUnit('oz');
    await pressButtons('Back');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('keeps a typed amount as an unsaved change', async () => {
    await enterText('Amount in ml', '333');
    await selectUnit('oz');
    await pressButtons('Back');
    expectTexts('Discard your changes?');
  });
});

test('a slider can be adjusted with a screen reader', async () => {
  await launchSignedIn();
  await openTab('Monitor');
  const slider = screen.getByRole('adjustable', { name: 'Play for' });
  await performAccessibilityAction(slider, 'increment');
  expect(slider).toHaveAccessibilityValue({ text: '16 min' });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes a sheet and keeps its screen', async () => {
      await launchSignedIn();
      await openTab('Timeline');
      await pressButtons(/^Add/);
      expectTexts('Add to today');
      await pressHardwareBack();
      expect(screen.queryByText('Add to today')).toBeNull();
      expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
    });

    test('closes one screen at a time', async () => {
      await launchSignedIn();
      await pressButtons('Settings', 'Privacy');
      await pressHardwareBack();
      expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    });

    test('asks before dropping edits', async () => {
      await launchSignedIn();
      await pressButtons('Memo');
      await enterText('Note', 'First smile');
      await pressHardwareBack();
      expectTexts('Discard your changes?');
    });

    test('keeps the edits when it closes that question', async () => {
      await launchSignedIn();
      await pressButtons('Memo');
      await enterText('Note', 'First smile');
      await pressHardwareBack();
      await pressHardwareBack();
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('First smile');
    });

    test('goes from a tab to Home', async () => {
      await launchSignedIn();
      await openTab('Monitor');
      await pressHardwareBack();
      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    });

    test('leaves the app from Home', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      await launchSignedIn();
      await pressHardwareBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}

describe('a crash in one screen', () => {
  async function openCrashingScreen() {
    const crash = new Error('PrivacyScreen failed to render');
    const screenSpy = jest.spyOn(privacyScreenModule, 'PrivacyScreen').mockImplementation(() => {
      throw crash;
    });
    const errorSpy = jest.mocked(console.error).mockImplementation();
    await pressButtons('Settings', 'Privacy');
    screenSpy.mockRestore();
    errorSpy.mockClear();
  }

  test('shows a way back', async () => {
    await launchSignedIn();
    await openCrashingScreen();
    expectTexts('This screen ran into a problem');
    await pressButtons('Go back');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('keeps the stopwatch', async () => {
    const { advanceTime } = await launchSignedIn();
    await longPressButton('Sleep');
    await openCrashingScreen();
    await advanceTime(5 * SECOND_MS);
    await pressButtons('Go back', 'Back');
    expect(screen.getByLabelText('Stopwatch')).toHaveTextContent(/0:05/);
  });

  test('keeps the queue', async () => {
    const { setOnline, listServerEvents, advanceTime } = await launchSignedIn();
    const initialEventCount = listServerEvents().length;
    await runAndFlush(() => setOnline(false));
    await logDiaper();
    await openCrashingScreen();
    expect(listServerEvents()).toHaveLength(initialEventCount);
    await runAndFlush(() => setOnline(true));
    await advanceTime(MINUTE_MS);
    expect(listServerEvents()).toHaveLength(initialEventCount + 1);
  });
});

describe('storage', () => {
  test('is reported when it is full', async () => {
    const { ports } = await launchSignedIn();
    ports.keyValueStorage.isFull = true;
    await logDiaper();
    expectTexts('This phone’s storage is full');
  });

  test.each(['session', 'families', 'edit-queue'])(
    'is reported at launch when its %s document is damaged',
    async (documentName) => {
      const { ports } = await launchSignedIn();
      await logDiaper();
      screen.unmount();
      const { items } = ports.keyValueStorage;
      const [key] = [...items.keys()].filter((itemKey) => itemKey.endsWith(`/${documentName}`));
      items.set(key, '{"version":1,"da');
      await renderApp(ports);
      expectTexts('Some saved data could not be read');
    },
  );
});

describe('the release entry', () => {
  test('offers no recording without a SoundStore and a PushGateway', async () => {
    await launchSignedIn();
    await openTab('Sounds');
    expectTexts('Sleep sounds');
    expect(screen.queryByText(/record/i)).toBeNull();
  });

  test('names the missing Firebase settings', async () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../../index');
    const [[, getRootComponent]] = registerComponent.mock.calls;
    const RootComponent = getRootComponent();
    render(<RootComponent />);
    await runAndFlush();
    expectTexts('Firebase settings are missing', /FIREBASE_API_KEY/);
  });
});
