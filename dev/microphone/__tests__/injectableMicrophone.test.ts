import { SECOND_MS } from '../../../src/domain/time/units';
import {
  createMonitorDevice,
  openMonitorFixture,
  QUIET_ROOM,
} from '../../../test/support/monitorFixture';
import { createInjectableMicrophone } from '../injectableMicrophone';

async function openInjectableFixture() {
  const device = createMonitorDevice();
  const { microphone, injectCry } = createInjectableMicrophone(device.microphone, device.clock);
  const fixture = await openMonitorFixture(device, {
    ...device,
    microphone,
    emitBuffer: device.microphone.emitBuffer,
  });
  return { ...fixture, injectCry };
}

it('starts the lullaby of a monitor that listens to a quiet room', async () => {
  const fixture = await openInjectableFixture();
  await fixture.startListening();
  fixture.injectCry();
  await fixture.feedAudio(QUIET_ROOM, 7 * SECOND_MS);
  expect(fixture.getStatus()?.kind).toBe('playing');
});

it('starts the lullaby when the real microphone delivers nothing', async () => {
  const fixture = await openInjectableFixture();
  await fixture.monitor.startSession();
  await fixture.clock.advance(8 * SECOND_MS);
  fixture.injectCry();
  await fixture.clock.advance(7 * SECOND_MS);
  expect(fixture.getStatus()?.kind).toBe('playing');
});

it('does not keep a cry for a later session', async () => {
  const fixture = await openInjectableFixture();
  fixture.injectCry();
  await fixture.startListening();
  expect(fixture.getSession()?.triggers).toBe(0);
});
