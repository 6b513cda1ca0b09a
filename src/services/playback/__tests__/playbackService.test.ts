import fc from 'fast-check';

import { flushPromises } from '../../../../test/support/fakeDevice';
import { openPlaybackFixture } from '../../../../test/support/playbackFixture';
import { getVolumeGain } from '../../../domain/sounds/gain';
import { DEFAULT_PLAYER_SETTINGS } from '../../../domain/sounds/playerSettings';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/units';

const DEFAULT_GAIN = getVolumeGain(DEFAULT_PLAYER_SETTINGS.volume);

async function openFixture() {
  const fixture = await openPlaybackFixture();
  const { playback, soundLibrary } = fixture;
  return {
    ...fixture,
    playSound: (soundId: string) => playback.playWithTimer(soundLibrary.getSound(soundId)),
    getCurrent: () => playback.state.getState().current,
  };
}

async function openPlayingFixture() {
  const fixture = await openFixture();
  await fixture.playSound('rain');
  await fixture.clock.advance(SECOND_MS);
  return fixture;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('starting and stopping', () => {
  it('loads no sound at start-up', async () => {
    expect((await openFixture()).audioOutput.track).toBeNull();
  });

  it('fades in to the chosen volume', async () => {
    const { audioOutput, clock, playSound } = await openFixture();
    await playSound('rain');
    expect(audioOutput.gain).toBeLessThan(DEFAULT_GAIN / 50);
    await clock.advance(SECOND_MS);
    expect(audioOutput.gain).toBe(DEFAULT_GAIN);
  });

  it('reports silence only after the fade-out', async () => {
    const { audioOutput, clock, playback, getCurrent } = await openPlayingFixture();
    void playback.stop();
    await clock.advance(125);
    expect(audioOutput.gain).toBeCloseTo(DEFAULT_GAIN / 2);
    expect(getCurrent()?.status).toBe('stopping');
    await clock.advance(200);
    expect([audioOutput.isPlaying, getCurrent()]).toEqual([false, null]);
  });

  it('fades one sound out before it loads the next', async () => {
    const { audioOutput, clock, playSound } = await openPlayingFixture();
    const gainsAtLoad: number[] = [];
    audioOutput.readFile = async () => void gainsAtLoad.push(audioOutput.gain);
    void playSound('ocean');
    await clock.advance(SECOND_MS);
    expect(gainsAtLoad).toEqual([0]);
  });

  it("leaves another owner's playback alone", async () => {
    const { playback, getCurrent } = await openPlayingFixture();
    await playback.stop('monitor');
    expect(getCurrent()?.status).toBe('playing');
  });

  it('loads nothing until the before-play hooks have resolved', async () => {
    const { audioOutput, clock, playback, playSound } = await openFixture();
    playback.addBeforePlayHook(() => new Promise((resolve) => clock.setTimer(resolve, 100)));
    void playSound('rain');
    await clock.advance(99);
    expect(audioOutput.track).toBeNull();
    await clock.advance(1);
    expect(audioOutput.isPlaying).toBe(true);
  });

  it('is silent at once after dispose', async () => {
    const { audioOutput, playback } = await openPlayingFixture();
    await playback.dispose();
    expect(audioOutput.isPlaying).toBe(false);
  });

  it('ends in the state of the last command after any burst of taps', async () => {
    const tapArbitrary = fc.record({
      soundId: fc.constantFrom('rain', 'ocean', 'womb', null),
      loadMs: fc.nat(400),
      pauseMs: fc.nat(400),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(tapArbitrary, { minLength: 1 }), async (taps) => {
        const { audioOutput, clock, playback, playSound, getCurrent } = await openFixture();
        for (const { soundId, loadMs, pauseMs } of taps) {
          audioOutput.readFile = () => new Promise((resolve) => clock.setTimer(resolve, loadMs));
          void (soundId ? playSound(soundId) : playback.stop());
          await clock.advance(pauseMs);
        }
        await clock.advance(2 * SECOND_MS);

        const id = taps[taps.length - 1].soundId;
        expect({ current: getCurrent(), ...audioOutput }).toMatchObject(
          id === null
            ? { current: null, isPlaying: false }
            : {
                current: { sound: { id }, status: 'playing' },
                track: { source: { id } },
                isPlaying: true,
                gain: DEFAULT_GAIN,
              },
        );
      }),
      { seed: 3 },
    );
  });
});

describe('failures', () => {
  it('reports a file that cannot be loaded', async () => {
    const { audioOutput, playback, playSound } = await openFixture();
    audioOutput.readFile = () => Promise.reject(new Error('Unsupported format'));
    expect(await playSound('rain')).toBe('failed');
    expect(playback.state.getState()).toMatchObject({
      current: null,
      failure: { sound: { id: 'rain' } },
    });
  });

  it('reports a load that never finishes', async () => {
    const { audioOutput, clock, playSound } = await openFixture();
    audioOutput.readFile = () => new Promise(() => undefined);
    const result = playSound('rain');
    await clock.advance(15 * SECOND_MS);
    expect(await result).toBe('failed');
  });

  it('reports an error during playback', async () => {
    const { audioOutput, playback } = await openPlayingFixture();
    audioOutput.emitStatus('failed');
    expect(playback.state.getState()).toMatchObject({
      current: null,
      failure: { sound: { id: 'rain' } },
    });
  });

  it('stops a recording that is deleted while it plays', async () => {
    const { audioOutput, clock, soundLibrary, playSound } = await openFixture();
    const { id } = await soundLibrary.saveRecording({
      title: 'Dad',
      tempUri: 'file:///take',
      durationSec: 10,
    });
    await playSound(id);
    await soundLibrary.removeRecording(id);
    await clock.advance(SECOND_MS);
    expect(audioOutput.isPlaying).toBe(false);
  });
});

describe('timer', () => {
  it.each([15, 30, 60] as const)('fades slowly and ends after %d minutes', async (timerMin) => {
    const { audioOutput, clock, playback, playSound } = await openFixture();
    playback.setTimer(timerMin);
    await playSound('rain');
    await clock.advance(timerMin * MINUTE_MS - 15 * SECOND_MS);
    expect(audioOutput.gain).toBeCloseTo(DEFAULT_GAIN / 2);
    await clock.advance(15 * SECOND_MS);
    expect(audioOutput.isPlaying).toBe(false);
  });

  it('plays all night when changed to continuous', async () => {
    const { audioOutput, clock, playback } = await openPlayingFixture();
    playback.setTimer(null);
    await clock.advance(12 * HOUR_MS);
    expect(audioOutput).toMatchObject({
      isPlaying: true,
      gain: DEFAULT_GAIN,
      track: { isLooping: true },
    });
  });

  it("does not change the deadline of the monitor's lullaby", async () => {
    const { clock, playback, soundLibrary, getCurrent } = await openFixture();
    const endsAt = clock.getTime() + 5 * MINUTE_MS;
    await playback.play({ sound: soundLibrary.getSound(null), owner: 'monitor', endsAt });
    playback.setTimer(null);
    expect(getCurrent()?.endsAt).toBe(endsAt);
  });

  it('keeps the remaining time when the clock is set back', async () => {
    const { audioOutput, clock } = await openPlayingFixture();
    clock.setTime(clock.getTime() - HOUR_MS);
    await clock.advance(30 * MINUTE_MS + SECOND_MS);
    expect(audioOutput.isPlaying).toBe(false);
  });

  it('keeps the deadline across a pause and a resume', async () => {
    const { audioOutput, clock, playback, getCurrent } = await openPlayingFixture();
    const endsAt = getCurrent()?.endsAt;
    audioOutput.emitStatus('paused');
    await clock.advance(MINUTE_MS);
    await playback.resume();
    expect(getCurrent()).toMatchObject({ status: 'playing', endsAt });
  });

  it('ends a paused playback whose deadline passed in the background', async () => {
    const { audioOutput, clock, lifecycle, getCurrent } = await openPlayingFixture();
    audioOutput.emitStatus('paused');
    clock.setTime(clock.getTime() + HOUR_MS);
    lifecycle.setForeground(true);
    expect(getCurrent()).toBeNull();
  });
});

describe('settings', () => {
  it('remembers the sound, volume and timer after a restart', async () => {
    const fixture = await openPlayingFixture();
    fixture.playback.setVolume(0.3);
    fixture.playback.setTimer(60);
    await flushPromises();
    const { playback } = await openPlaybackFixture(fixture);
    expect(playback.settings.getState()).toEqual({ soundId: 'rain', volume: 0.3, timerMin: 60 });
  });

  it('lowers the volume when the disk is full', async () => {
    const { audioOutput, keyValueStorage, playback } = await openPlayingFixture();
    keyValueStorage.isFull = true;
    playback.setVolume(0.1);
    await flushPromises();
    expect(audioOutput.gain).toBe(getVolumeGain(0.1));
  });
});
