/**
 * A model of expo-audio 57 and the phone beneath it, written from the library's Swift and Kotlin
 * sources. Install it with
 * `jest.mock('expo-audio', () => jest.requireActual('<path>/fakeExpoAudio').expoAudioModule)`
 * and call `resetFakeExpoAudio` before each test.
 */
import type { AudioMetadata, AudioMode, AudioPlayerOptions, AudioSource } from 'expo-audio';

const SESSION_DEACTIVATION_DELAY_MS = 100;
const ANDROID_BACKGROUND_LIMIT_MS = 180_000;

class FakeSharedObject {
  isReleased = false;
  private readonly listeners = new Set<{ name: string; listener: (event: never) => void }>();

  addListener(name: string, listener: (event: never) => void) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  emit(name: string, event: unknown) {
    for (const entry of [...this.listeners])
      if (entry.name === name) entry.listener(event as never);
  }

  release() {
    this.isReleased = true;
    this.listeners.clear();
  }
}

class FakeAudioPlayer extends FakeSharedObject {
  source: AudioSource = null;
  volume = 1;
  loop = false;
  playing = false;
  isLoaded = false;
  lockScreenMetadata: AudioMetadata | null = null;
  lockScreenActivationCount = 0;

  constructor(readonly options: AudioPlayerOptions) {
    super();
    device.players.push(this);
  }

  get currentStatus() {
    const { playing, isLoaded, loop } = this;
    const timeControlStatus = playing ? 'playing' : 'paused';
    return { playing, isLoaded, loop, timeControlStatus, didJustFinish: false, error: null };
  }

  /** Like a native event, the status is captured now and delivered later. */
  emitStatus(changes: object = {}) {
    const status = { ...this.currentStatus, ...changes };
    void Promise.resolve().then(() => this.emit('playbackStatusUpdate', status));
  }

  setPlaying(playing: boolean) {
    if (this.playing === playing) return;
    this.playing = playing;
    this.emitStatus();
  }

  replace(source: AudioSource) {
    this.source = source;
    this.isLoaded = false;
    this.emitStatus();
    void Promise.resolve().then(() => {
      if (this.source !== source) return;
      this.isLoaded = device.loadError === null;
      this.emitStatus({ error: device.loadError });
    });
  }

  play() {
    if (device.platform === 'ios' && device.isInCall) throw new Error('Session activation failed');
    device.isSessionActive = true;
    this.setPlaying(this.isLoaded);
  }

  pause() {
    this.setPlaying(false);
    if (device.platform === 'ios' && !this.options.keepAudioSessionActive) {
      device.sessionDeactivatesAt = device.uptimeMs + SESSION_DEACTIVATION_DELAY_MS;
    }
  }

  setActiveForLockScreen(isActive: boolean, metadata: AudioMetadata = {}) {
    this.lockScreenMetadata = isActive ? metadata : null;
    if (isActive) this.lockScreenActivationCount++;
  }

  updateLockScreenMetadata(metadata: AudioMetadata) {
    if (this.lockScreenMetadata) this.lockScreenMetadata = metadata;
  }
}

class FakeAudioStream extends FakeSharedObject {
  isStreaming = false;

  constructor(readonly options: { sampleRate: number; channels: number; encoding: string }) {
    super();
    device.streams.push(this);
  }

  async start() {
    if (device.permissionStatus !== 'granted') throw new Error('Recording permission is missing');
    if (device.platform === 'ios' && device.isInCall) throw new Error('Session activation failed');
    this.isStreaming = true;
    device.sessionCategory = 'record';
    device.isSessionActive = true;
  }

  stop() {
    if (this.isStreaming) device.isSessionActive = false;
    this.isStreaming = false;
  }

  override release() {
    this.stop();
    super.release();
  }
}

class FakeAudioRecorder extends FakeSharedObject {
  uri: string | null = null;
  isRecording = false;
  durationMillis = 0;

  constructor(readonly options: { isMeteringEnabled?: boolean }) {
    super();
    device.recorders.push(this);
  }

  async prepareToRecordAsync() {
    if (device.permissionStatus !== 'granted') throw new Error('Recording permission is missing');
    this.uri = device.createRecordingFile();
  }

  record() {
    if (device.isInCall) throw new Error('The microphone is in use');
    if (device.platform === 'ios' && !device.mode.allowsRecording)
      throw new Error('Recording is disabled');
    this.isRecording = true;
  }

  async stop() {
    this.isRecording = false;
    this.durationMillis = 0;
  }

  getStatus() {
    const metering = this.options.isMeteringEnabled ? device.inputLevelDb : undefined;
    return { isRecording: this.isRecording, durationMillis: this.durationMillis, metering };
  }
}

class FakeDevice {
  readonly players: FakeAudioPlayer[] = [];
  readonly streams: FakeAudioStream[] = [];
  readonly recorders: FakeAudioRecorder[] = [];
  mode: Partial<AudioMode> = {};
  /** The session fields have an effect on iOS only. */
  sessionCategory: 'ambient' | 'playback' | 'playAndRecord' | 'record' = 'ambient';
  isSessionActive = false;
  sessionDeactivatesAt = Infinity;
  permissionStatus: 'granted' | 'denied' | 'undetermined' = 'granted';
  permissionPromptAnswer: 'granted' | 'denied' = 'granted';
  isRingerOff = false;
  isInCall = false;
  /** The error with which every file fails to load. */
  loadError: string | null = null;
  inputLevelDb = -20;
  uptimeMs = 0;
  createRecordingFile = () => 'file:///cache/recording.m4a';
  private lockedAt: number | null = null;
  private interruptedPlayers: FakeAudioPlayer[] = [];

  constructor(readonly platform: string) {}

  private listPlayingPlayers() {
    return this.players.filter((player) => player.playing);
  }

  /** The summed gain of everything that reaches the speaker. */
  getAudibleGain() {
    if (this.isRingerOff && !this.mode.playsInSilentMode) return 0;
    if (this.platform === 'ios' && (!this.isSessionActive || this.sessionCategory === 'record'))
      return 0;
    return this.listPlayingPlayers().reduce((sum, player) => sum + player.volume, 0);
  }

  isMicrophoneOpen() {
    return (
      this.streams.some((stream) => stream.isStreaming) ||
      this.recorders.some((recorder) => recorder.isRecording)
    );
  }

  /** On iOS an open stream receives nothing once the session is inactive or for playback only. */
  emitMicrophoneBuffer(samples: Float32Array, sampleRate: number) {
    if (this.platform === 'ios' && (!this.isSessionActive || this.sessionCategory === 'playback'))
      return;
    const buffer = { data: samples.slice().buffer, sampleRate, channels: 1, timestamp: 0 };
    for (const stream of this.streams)
      if (stream.isStreaming) stream.emit('audioStreamBuffer', buffer);
  }

  /** Lets `durationMs` pass natively, then sends one periodic status event per playing player. */
  advance(durationMs: number) {
    this.uptimeMs += durationMs;
    if (this.uptimeMs >= this.sessionDeactivatesAt) {
      this.sessionDeactivatesAt = Infinity;
      this.isSessionActive = this.listPlayingPlayers().length > 0;
    }
    const isPastBackgroundLimit =
      this.platform === 'android' &&
      this.uptimeMs - (this.lockedAt ?? Infinity) > ANDROID_BACKGROUND_LIMIT_MS;
    for (const player of this.listPlayingPlayers()) {
      if (isPastBackgroundLimit && !player.lockScreenMetadata) player.setPlaying(false);
      else player.emitStatus();
    }
    for (const recorder of this.recorders)
      if (recorder.isRecording) recorder.durationMillis += durationMs;
  }

  lockScreen() {
    this.lockedAt = this.uptimeMs;
    if (!this.mode.shouldPlayInBackground) this.pausePlayers();
  }

  /** Unplugged headphones on iOS, or the lock screen's pause button. */
  pausePlayers() {
    this.players.forEach((player) => player.setPlaying(false));
  }

  pressLockScreenPlay() {
    this.players.find((player) => player.lockScreenMetadata)?.setPlaying(true);
  }

  beginCall() {
    this.isInCall = true;
    this.isSessionActive = false;
    this.interruptedPlayers = this.listPlayingPlayers();
    this.pausePlayers();
    this.recorders.forEach((recorder) => (recorder.isRecording = false));
  }

  /** Resumes the interrupted players even when the app has paused them since. */
  endCall() {
    this.isInCall = false;
    this.isSessionActive = true;
    this.interruptedPlayers.splice(0).forEach((player) => player.setPlaying(true));
  }
}

let device = new FakeDevice('ios');

export function resetFakeExpoAudio(platform: string) {
  device = new FakeDevice(platform);
  return device;
}

async function getRecordingPermissionsAsync() {
  const status = device.permissionStatus;
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

export const expoAudioModule = {
  AudioModule: { AudioStream: FakeAudioStream, AudioRecorder: FakeAudioRecorder },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', ios: {}, android: {} } },
  createAudioPlayer(source: AudioSource, options: AudioPlayerOptions = {}) {
    const player = new FakeAudioPlayer(options);
    if (source !== null) player.replace(source);
    return player;
  },
  /** Omitted fields are reset. */
  async setAudioModeAsync(mode: Partial<AudioMode>) {
    if (
      device.platform === 'ios' &&
      !mode.playsInSilentMode &&
      (mode.shouldPlayInBackground || mode.allowsRecording)
    ) {
      throw new Error('Background playback and recording require playsInSilentMode');
    }
    device.mode = mode;
    if (!mode.playsInSilentMode) device.sessionCategory = 'ambient';
    else device.sessionCategory = mode.allowsRecording ? 'playAndRecord' : 'playback';
  },
  getRecordingPermissionsAsync,
  async requestRecordingPermissionsAsync() {
    if (device.permissionStatus === 'undetermined')
      device.permissionStatus = device.permissionPromptAnswer;
    return getRecordingPermissionsAsync();
  },
};
