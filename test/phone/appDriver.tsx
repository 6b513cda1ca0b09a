import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import type { Ports } from '../../src/ports/ports';
import { createApp } from '../../src/shell/createApp';
import { FAKE_PASSWORD } from '../support/fakeAccountBackend';
import { flushPromises } from '../support/fakeDevice';
import { createFakePorts } from '../support/fakePorts';

const NOW = new Date(2024, 3, 10, 14).getTime();
const FRAME_MS = 17;

type HostNode = { type: string; children: (HostNode | string)[] | null };

/** A browser draws a string that is outside a Text; a phone reports an error instead. */
function listStringsOutsideText({ type, children }: HostNode): string[] {
  return (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return listStringsOutsideText(child);
    return type === 'Text' ? [] : [child];
  });
}

/** Runs `action`, then the promises and the animation frame that it leaves pending. */
export async function runAndFlush(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(async () => {
    jest.advanceTimersByTime(FRAME_MS);
    await flushPromises();
  });
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await runAndFlush(() => fireEvent.press(getButton(name)));
}

export async function longPressButton(name: string) {
  const [detector] = screen
    .UNSAFE_getAllByType(GestureDetector)
    .filter((candidate) => within(candidate).queryByRole('button', { name }));
  await runAndFlush(() => fireGestureHandler(detector.props.gesture));
}

/** A screen reader offers only the actions that `element` declares. */
export async function performAccessibilityAction(
  element: ReturnType<typeof getButton>,
  actionName: string,
) {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  await runAndFlush(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export const openTab = (name: string) =>
  runAndFlush(() => fireEvent.press(screen.getByRole('tab', { name })));

export const enterText = (label: string, text: string) =>
  runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const pressHardwareBack = () =>
  runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

export async function renderApp(ports: Ports) {
  const App = createApp(ports);
  render(<App />);
  await runAndFlush();
}

export async function launchSignedOut(extraPorts: Partial<Ports> = {}) {
  const phone = createFakePorts(NOW);
  await renderApp({ ...phone.ports, ...extraPorts });
  return phone;
}

export async function launchSignedIn(
  role: 'owner' | 'member' | 'stranger' = 'owner',
  extraPorts: Partial<Ports> = {},
) {
  const phone = createFakePorts(NOW);
  const { email } = phone.users[role];
  await phone.ports.auth.signInWithPassword({ email, password: FAKE_PASSWORD });
  await renderApp({ ...phone.ports, ...extraPorts });
  const advanceTime = (durationMs: number) =>
    runAndFlush(() => phone.ports.clock.advance(durationMs));
  await advanceTime(0);
  return { ...phone, advanceTime };
}
