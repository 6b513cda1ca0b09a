import {
  applyServerVersion,
  mergeIntoServerVersion,
} from '../../domain/reminders/settingsVersions';
import { MINUTE_MS } from '../../domain/time/units';
import type { Clock } from '../../ports/clock';
import type { ReminderServer, ServerSettings } from '../../ports/reminderServer';
import type { Unsubscribe } from '../../ports/subscription';
import { subscribeWithRetry } from '../subscribeWithRetry';
import { runInBackground } from '../background';
import { createSerialQueue } from '../serialQueue';
import type { ReadonlyStore } from '../store';
import { combineCleanups, subscribeToAll } from '../subscriptions';
import type { SettingsStore } from './settingsStore';

const RETRY_DELAY_MS = MINUTE_MS;

interface MirrorDependencies {
  babyId: string;
  clock: Clock;
  server: ReminderServer;
  settingsStore: SettingsStore;
  pushToken: ReadonlyStore<string | null>;
}

/** Keeps one baby's settings equal on the device and the server until it is unsubscribed. */
export function startSettingsMirror({
  babyId,
  clock,
  server,
  settingsStore,
  pushToken,
}: MirrorDependencies): Unsubscribe {
  const enqueue = createSerialQueue();
  /** Every token that the server has held since launch. */
  const storedTokens = new Set<string | null>();
  let cancelRetry: Unsubscribe | undefined;
  let isStopped = false;

  async function receiveSettings(stored: ServerSettings): Promise<void> {
    if (isStopped) return;
    storedTokens.add(stored.pushToken);
    await settingsStore.update(babyId, (local) => applyServerVersion(local, stored));
  }

  // The token is stored once per launch, or two devices would overwrite each other in a loop.
  function needsUpload(): boolean {
    const token = pushToken.getState();
    const isTokenUnsent = token !== null && storedTokens.size > 0 && !storedTokens.has(token);
    return isTokenUnsent || settingsStore.get(babyId).unsentChanges !== null;
  }

  async function uploadSettings(): Promise<void> {
    cancelRetry?.();
    if (isStopped || !needsUpload()) return;
    const local = settingsStore.get(babyId);
    const uploaded = await server
      .updateSettings(babyId, (stored) => ({
        ...mergeIntoServerVersion(local, stored),
        pushToken: pushToken.getState() ?? stored?.pushToken ?? null,
      }))
      .catch(scheduleRetry);
    if (uploaded) await receiveSettings(uploaded);
  }

  // Failure is routine offline, and the change is already stored and in effect on this device.
  function scheduleRetry(): void {
    if (!isStopped) cancelRetry = clock.setTimer(requestUpload, RETRY_DELAY_MS);
  }

  function requestUpload(): void {
    runInBackground('upload the reminder settings', enqueue(uploadSettings));
  }

  // The listener also reports after each reconnection, which is when unsent changes can go out.
  function handleServerValue(stored: ServerSettings | null): void {
    if (stored) runInBackground('store the reminder settings', receiveSettings(stored));
    requestUpload();
  }

  return combineCleanups([
    subscribeWithRetry<ServerSettings | null>(
      clock,
      (observer) => server.subscribeToSettings(babyId, observer),
      handleServerValue,
    ),
    subscribeToAll([settingsStore, pushToken], requestUpload),
    () => {
      isStopped = true;
      cancelRetry?.();
    },
  ]);
}
