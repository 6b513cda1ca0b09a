import type { EventKind } from '../domain/events/eventKinds';
import type { Permission } from './permission';
import type { Unsubscribe } from './subscription';

/** The screen that opens when a notification is tapped. */
export type NotificationTarget =
  | { screen: 'editor'; babyId: string; kind: EventKind; medicineName?: string }
  | { screen: 'monitor' };

export interface AppNotification {
  /** Showing or scheduling an existing `id` replaces that notification. */
  id: string;
  /** `status` is silent and ongoing; `reminders` and `alerts` make a sound. */
  channel: 'status' | 'reminders' | 'alerts';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  permission: Permission;
  /** Has no effect without permission. */
  show(notification: AppNotification): Promise<void>;
  /** `fireAt` must be in the future. */
  schedule(notification: AppNotification, fireAt: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes the notification with `id`, scheduled or displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports taps on notifications, including the one that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
