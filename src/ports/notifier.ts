import type { EventKind } from '../domain/events/eventKinds';
import type { Permission } from './permission';
import type { Unsubscribe } from './subscription';

/** The screen that opens when a notification is tapped. */
export type NotificationTarget =
  | { screen: 'editor'; babyId: string; kind: EventKind; medicineName?: string }
  | { screen: 'monitor' };

export interface AppNotification {
  /** `show` replaces a displayed notification with this id, and `schedule` a scheduled one. */
  id: string;
  /** `status` is silent and ongoing; `reminders` and `alerts` make a sound. */
  channel: 'status' | 'reminders' | 'alerts';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  permission: Permission;
  /** False in a browser, where a scheduled notification is lost when the page closes. */
  firesWhileClosed: boolean;
  /** Null except on Android 12 and later, which may delay a notification without this setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  /** Has no effect without permission. */
  show(notification: AppNotification): Promise<void>;
  /** Has no effect without permission. A `fireAt` that has passed fires within seconds. */
  schedule(notification: AppNotification, fireAt: number): Promise<void>;
  /** Lists the notifications that have yet to fire, including those that are late. */
  listScheduledIds(): Promise<string[]>;
  /** Removes the notification with `id`, scheduled or displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports taps on notifications, including the one that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
