import { createFakePermission, flushPromises } from '../../../../test/support/fakeDevice';
import { openPlaybackFixture } from '../../../../test/support/playbackFixture';
import { SECOND_MS } from '../../../domain/time/units';
import { createRecorderSession } from '../recorderSession';

async function openFixture(microphonePermission = createFakePermission()) {
  const fixture = await openPlaybackFixture();
  return { ...fixture, session: createRecorderSession({ ...fixture, microphonePermission }) };
}

async function openRecordingFixture(durationMs: number) {
  const fixture = await openFixture();
  await fixture.session.startRecording();
  await fixture.clock.advance(durationMs);
  return fixture;
}

async function openReviewFixture() {
  const fixture = await openRecordingFixture(10 * SECOND_MS);
  await fixture.session.stopRecording();
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

describe('recording', () => {
  it('publishes the duration and the live level', async () => {
    const { session } = await openRecordingFixture(300);
    expect(session.state.getState()).toEqual({
      phase: 'recording',
      durationMs: 300,
      levelsDb: [-20, -20, -20],
    });
  });

  it('stops by itself at 120 s', async () => {
    const { session, voiceRecorder } = await openRecordingFixture(120 * SECOND_MS);
    expect(session.state.getState()).toMatchObject({
      take: { durationMs: 120_000, endedBy: 'limit' },
    });
    expect(voiceRecorder.isMicrophoneOpen).toBe(false);
  });

  it('does not open the microphone without permission', async () => {
    const { session, voiceRecorder } = await openFixture(
      createFakePermission('undetermined', 'denied'),
    );
    await session.startRecording();
    expect(session.state.getState()).toEqual({ phase: 'idle', problem: 'permissionDenied' });
    expect(voiceRecorder.isMicrophoneOpen).toBe(false);
  });

  it('reports a microphone that cannot be opened', async () => {
    const { session, voiceRecorder } = await openFixture();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(voiceRecorder, 'start').mockRejectedValue(new Error('The microphone is in use'));
    await session.startRecording();
    expect(session.state.getState()).toEqual({ phase: 'idle', problem: 'recordingFailed' });
  });

  it('silences the player before it opens the microphone', async () => {
    const { session, playback, soundLibrary, audioOutput, voiceRecorder, clock } =
      await openFixture();
    await playback.playWithTimer(soundLibrary.getSound('rain'));
    await clock.advance(SECOND_MS);
    void session.startRecording();
    await clock.advance(100);
    expect([audioOutput.isPlaying, voiceRecorder.isMicrophoneOpen]).toEqual([true, false]);
    await clock.advance(SECOND_MS);
    expect([audioOutput.isPlaying, voiceRecorder.isMicrophoneOpen]).toEqual([false, true]);
  });

  it('keeps the take when the app leaves the foreground', async () => {
    const { session, lifecycle } = await openRecordingFixture(5 * SECOND_MS);
    lifecycle.setForeground(false);
    await flushPromises();
    expect(session.state.getState()).toMatchObject({
      take: { durationMs: 5000, endedBy: 'interruption' },
    });
  });

  it('keeps the take when a call interrupts it', async () => {
    const { session, voiceRecorder, clock } = await openRecordingFixture(5 * SECOND_MS);
    voiceRecorder.isInterrupted = true;
    await clock.advance(SECOND_MS);
    expect(session.state.getState()).toMatchObject({ take: { endedBy: 'interruption' } });
  });

  it('deletes a take shorter than a second', async () => {
    const { session, voiceRecorder } = await openRecordingFixture(400);
    await session.stopRecording();
    expect(session.state.getState()).toEqual({ phase: 'idle', problem: 'tooShort' });
    expect(voiceRecorder.takeUris.size).toBe(0);
  });

  it('releases the microphone when discarded while it is still opening', async () => {
    const { session, voiceRecorder } = await openFixture();
    void session.startRecording();
    await session.discardTake();
    expect([voiceRecorder.isMicrophoneOpen, voiceRecorder.takeUris.size]).toEqual([false, 0]);
  });
});

describe('review', () => {
  it('previews the take without looping', async () => {
    const { session, audioOutput, voiceRecorder } = await openReviewFixture();
    await session.previewTake();
    const [uri] = voiceRecorder.takeUris;
    expect(audioOutput).toMatchObject({
      isPlaying: true,
      track: { source: { uri }, isLooping: false },
    });
  });

  it('stores one recording when Save is tapped three times', async () => {
    const { session, soundStore } = await openReviewFixture();
    await Promise.all([session.saveTake('Dad'), session.saveTake('Dad'), session.saveTake('Dad')]);
    expect(await soundStore.list()).toMatchObject([{ name: 'Dad' }]);
  });

  it('keeps the take when the disk is full', async () => {
    const { session, soundStore, voiceRecorder } = await openReviewFixture();
    soundStore.isFull = true;
    await expect(session.saveTake('Dad')).rejects.toThrow('No space left');
    expect([session.state.getState().phase, voiceRecorder.takeUris.size]).toEqual(['review', 1]);
  });

  it.each(['saveTake', 'discardTake'] as const)(
    'leaves no temporary file after %s',
    async (command) => {
      const { session, voiceRecorder } = await openReviewFixture();
      await session[command]('Dad');
      expect(voiceRecorder.takeUris.size).toBe(0);
    },
  );
});
