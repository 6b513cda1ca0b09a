import { screen } from '@testing-library/react-native';

import {
  getButton,
  launchSignedIn,
  openTab,
  pressButtons,
  runAndFlush,
} from '../../../../test/phone/appDriver';
import { CRY, QUIET_ROOM } from '../../../../test/support/monitorFixture';
import { SECOND_MS } from '../../../domain/time/units';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] });

async function launchMonitorTab() {
  const phone = await launchSignedIn();
  await openTab('Monitor');
  const emitAudio = (samples: Float32Array) =>
    runAndFlush(() => phone.ports.microphone.emitBuffer(samples));
  return { ...phone, emitAudio };
}

it('keeps monitoring when Stop is not confirmed', async () => {
  const { ports } = await launchMonitorTab();
  await pressButtons('Start monitor', 'Stop', 'Keep monitoring');
  expect(ports.microphone.isOpen()).toBe(true);
});

it('dims an untouched screen only once it is no longer paused', async () => {
  const { advanceTime, emitAudio } = await launchMonitorTab();
  await pressButtons('Start monitor');
  await advanceTime(31 * SECOND_MS);
  expect(screen.getByText('Paused')).toBeTruthy();
  expect(screen.queryByLabelText('Brighten the screen')).toBeNull();
  await emitAudio(QUIET_ROOM);
  expect(getButton('Brighten the screen')).toBeTruthy();
});

it('leads to the system settings when the microphone is denied', async () => {
  const { ports } = await launchMonitorTab();
  ports.microphonePermission.status = 'denied';
  ports.openSystemSettings.mockResolvedValue(undefined);
  await pressButtons('Start monitor', 'Open settings');
  expect(ports.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('confirms the placement once the room test has heard a sound', async () => {
  const { emitAudio } = await launchMonitorTab();
  await pressButtons(/Test the room/);
  await emitAudio(QUIET_ROOM);
  expect(screen.queryByText(/^Heard it/)).toBeNull();
  await emitAudio(CRY);
  expect(screen.getByText(/^Heard it/)).toBeTruthy();
});

it('ends bedtime from the monitor screen', async () => {
  const { advanceTime } = await launchSignedIn();
  await pressButtons('Bedtime');
  await advanceTime(20 * SECOND_MS);
  await pressButtons('Awake', 'Save the sleep');
  expect(screen.getByText('Monitor stopped')).toBeTruthy();
  expect(screen.getByText(/^Sleep saved/)).toBeTruthy();
});
