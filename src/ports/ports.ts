import type { LocaleSettings } from '../domain/time/dateFormatter';
import type { AppLifecycle } from './appLifecycle';
import type { AudioOutput } from './audioOutput';
import type { AuthGateway } from './authGateway';
import type { Backend } from './backend';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { FileExchange } from './fileExchange';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Microphone } from './microphone';
import type { Notifier } from './notifier';
import type { Permission } from './permission';
import type { Printer } from './printer';
import type { PushGateway } from './pushGateway';
import type { SocialTokenProvider } from './socialTokenProvider';
import type { SoundStore } from './soundStore';
import type { TextSharing } from './textSharing';
import type { VoiceRecorder } from './voiceRecorder';
import type { WakeLock } from './wakeLock';

/** What the phone or browser provides. Both entries use the same adapters for these. */
export interface DevicePorts {
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  haptics: Haptics;
  notifier: Notifier;
  textSharing: TextSharing;
  printer: Printer;
  fileExchange: FileExchange;
  audioOutput: AudioOutput;
  voiceRecorder: VoiceRecorder;
  microphone: Microphone;
  microphonePermission: Permission;
  wakeLock: WakeLock;
  /** Returns a random UUID. */
  createId: () => string;
  getLocale: () => LocaleSettings;
  /** Acquires the storage lock from any other instance of the app, whose `onLost` is then called. */
  acquireStorageLock: ((onLost: () => void) => Promise<void>) | null;
  /** Null where the app cannot open its own permission settings, as in a browser. */
  openSystemSettings: (() => Promise<void>) | null;
}

export interface ServerPorts {
  auth: AuthGateway;
  openBackend: (userId: string) => Backend;
}

/** Everything that an entry point hands to the app. */
export interface Ports extends DevicePorts, ServerPorts {
  socialTokenProviders: readonly SocialTokenProvider[];
  /** Without a store, the app offers no voice recording. */
  createSoundStore?: (userId: string) => SoundStore;
  /** Without a gateway, reminders are recomputed on sync only. */
  pushGateway?: PushGateway;
}
