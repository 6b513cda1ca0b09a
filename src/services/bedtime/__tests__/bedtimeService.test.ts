import { createStore } from 'zustand/vanilla';

import { CRY, openMonitorFixture, QUIET_ROOM } from '../../../../test/support/monitorFixture';
import { isBedtimeRunning } from '../../../domain/monitor/bedtime';
import { createStopwatch, stopStopwatch } from '../../../domain/stopwatch/stopwatch';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/units';
import type { BabiesState, OpenBaby } from '../../babies/openBaby';
import { openBedtimeService } from '../bedtimeService';

const buildSleepStopwatch = (eventId: string) =>
  createStopwatch({ eventId, kind: 'sleep', startAt: 0, side: null });

function buildSleepingBaby(id: string) {
  const store = createStore(() => buildSleepStopwatch(`${id}-sleep`));
  return { baby: { id }, services: { stopwatch: { store } } } as unknown as OpenBaby;
}

async function openBedtimeFixture() {
  const babies = {
    store: createStore<BabiesState>(() => ({
      isKnown: true,
      babies: ['mina', 'jun'].map(buildSleepingBaby),
      activeBabyId: 'mina',
    })),
  };
  const dependencies = { ...(await openMonitorFixture()), babies };
  return { ...dependencies, bedtime: await openBedtimeService(dependencies) };
}

let fixture: Awaited<ReturnType<typeof openBedtimeFixture>>;
beforeEach(async () => {
  fixture = await openBedtimeFixture();
  await fixture.bedtime.setPlayMinutes(5);
});

it("plays the baby's bedtime sound for the set time, with the microphone closed", async () => {
  await fixture.soundLibrary.setBedtimeSound('mina', 'rain');
  await fixture.bedtime.beginBedtime('mina', 'mina-sleep');
  expect(fixture.getStatus()).toEqual({
    kind: 'sound',
    title: 'Rain',
    endsAt: fixture.clock.getTime() + 5 * MINUTE_MS,
  });
  expect([fixture.audioOutput.isPlaying, fixture.microphone.openCount]).toEqual([true, 0]);
});

it('listens when the sound ends', async () => {
  await fixture.bedtime.beginBedtime('mina', 'mina-sleep');
  await fixture.clock.advance(5 * MINUTE_MS);
  await fixture.feedAudio(QUIET_ROOM, SECOND_MS);
  expect([fixture.audioOutput.isPlaying, fixture.getStatus()?.kind]).toEqual([false, 'listening']);
});

it('recognises a baby who is already crying when listening first begins', async () => {
  await fixture.bedtime.beginBedtime('mina', 'mina-sleep');
  await fixture.clock.advance(5 * MINUTE_MS);
  await fixture.feedAudio(CRY, 5 * SECOND_MS);
  expect(fixture.getSession()?.triggers).toBe(1);
});

it('plays the sound without microphone permission', async () => {
  fixture.microphonePermission.status = 'denied';
  await fixture.bedtime.beginBedtime('mina', 'mina-sleep');
  expect([fixture.audioOutput.isPlaying, fixture.getStatus()]).toEqual([true, null]);
});

it('stops the sound and the monitor when it ends', async () => {
  await fixture.bedtime.beginBedtime('mina', 'mina-sleep');
  fixture.bedtime.endBedtime('mina');
  await fixture.clock.advance(SECOND_MS);
  expect([fixture.audioOutput.isPlaying, fixture.getStatus()]).toEqual([false, null]);
});

it('keeps monitoring for a twin who is still asleep', async () => {
  await fixture.bedtime.beginBedtime('mina', 'mina-sleep');
  await Promise.all([
    fixture.bedtime.beginBedtime('jun', 'jun-sleep'),
    fixture.clock.advance(SECOND_MS),
  ]);
  fixture.bedtime.endBedtime('mina');
  expect(fixture.getStatus()?.kind).toBe('sound');
});

it('stops the monitor when the account loses its last baby', async () => {
  fixture.bedtime.start();
  await fixture.startListening();
  fixture.babies.store.setState({ babies: [], activeBabyId: null });
  expect(fixture.getStatus()).toBeNull();
});

it('runs, also after a relaunch, only while its own sleep is being timed', async () => {
  await fixture.bedtime.beginBedtime('mina', 'mina-sleep');
  const state = (await openBedtimeService(fixture)).store.getState();
  const ownStopwatch = buildSleepStopwatch('mina-sleep');
  const stopwatches = [
    ownStopwatch,
    stopStopwatch(ownStopwatch, 1),
    buildSleepStopwatch('later-nap'),
    null,
  ];
  expect(stopwatches.map((stopwatch) => isBedtimeRunning(state, 'mina', stopwatch))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

describe("the monitor's default sound", () => {
  const getMonitorSoundId = () => fixture.monitor.settings.getState().soundId;

  beforeEach(() => fixture.bedtime.start());

  it('is the bedtime sound', async () => {
    await fixture.soundLibrary.setBedtimeSound('mina', 'rain');
    await fixture.startLullaby();
    expect(fixture.getStatus()).toMatchObject({ kind: 'playing', title: 'Rain' });
  });

  it('follows a change of the bedtime sound', async () => {
    await fixture.soundLibrary.setBedtimeSound('mina', 'rain');
    await fixture.soundLibrary.setBedtimeSound('mina', 'womb');
    expect(getMonitorSoundId()).toBe('womb');
  });

  it('follows the active baby', async () => {
    await fixture.soundLibrary.setBedtimeSound('jun', 'ocean');
    await fixture.soundLibrary.setBedtimeSound('mina', 'rain');
    fixture.babies.store.setState({ activeBabyId: 'jun' });
    expect(getMonitorSoundId()).toBe('ocean');
  });

  it('does not replace a sound that was selected for the monitor', async () => {
    fixture.monitor.updateSettings({ soundId: 'wren-song' });
    await fixture.soundLibrary.setBedtimeSound('mina', 'rain');
    expect(getMonitorSoundId()).toBe('wren-song');
  });
});
