import { shallow } from 'zustand/vanilla/shallow';

import {
  getStatus,
  type MonitorState,
  type MonitorStatus,
  needsAlert,
} from '../../domain/monitor/monitorState';
import { describeStatus } from '../../domain/monitor/statusText';
import { createDateFormatter } from '../../domain/time/dateFormatter';
import { SECOND_MS } from '../../domain/time/units';
import type { AppNotification } from '../../ports/notifier';
import { runInBackground } from '../background';
import type { AccountScope } from '../scope';
import { createSerialQueue } from '../serialQueue';

export const NOTIFICATION_IDS = {
  status: 'monitor-status',
  alert: 'monitor-alert',
  watchdog: 'monitor-watchdog',
};

const WATCHDOG_RENEWAL_MS = 30 * SECOND_MS;
const WATCHDOG_DELAY_MS = 3 * WATCHDOG_RENEWAL_MS;

type NotificationKind = keyof typeof NOTIFICATION_IDS;
type NotificationText = Pick<AppNotification, 'title' | 'body'>;

const WATCHDOG_TEXT = {
  title: 'The cry monitor has stopped',
  body: 'Hushwren was closed. Open it and start the monitor again.',
};
const LULLABY_FAILURE_TEXT = { title: 'Crying detected', body: 'The lullaby could not play.' };

export type NotificationDependencies = Pick<AccountScope, 'notifier' | 'getLocale'>;

interface MonitorNotifications {
  /** Cheap enough to call on every state change: only differences reach the notifier. */
  update(state: MonitorState): void;
  /** Removes all of the monitor's notifications, including those of an earlier process. */
  clear(): void;
}

function buildNotification(kind: NotificationKind, text: NotificationText): AppNotification {
  const channel = kind === 'status' ? 'status' : 'alerts';
  return { ...text, id: NOTIFICATION_IDS[kind], channel, target: { screen: 'monitor' } };
}

function hasLullabyFailed({ session }: MonitorState): boolean {
  return session.state === 'cooldown' && session.cries.at(-1)?.hasPlaybackFailed === true;
}

export function createMonitorNotifications({
  notifier,
  getLocale,
}: NotificationDependencies): MonitorNotifications {
  const enqueue = createSerialQueue();
  let shownStatus: MonitorStatus | null = null;
  let statusText: NotificationText | null = null;
  let alertText: NotificationText | null = null;
  let watchdogRenewedAt: number | null = null;

  function setNotification(kind: NotificationKind, text: NotificationText | null): void {
    const task = enqueue(() =>
      text ? notifier.show(buildNotification(kind, text)) : notifier.cancel(NOTIFICATION_IDS[kind]),
    );
    runInBackground(`update the monitor's ${kind} notification`, task);
  }

  function updateStatus(status: MonitorStatus): void {
    if (shallow(status, shownStatus)) return;
    const { title, detail } = describeStatus(status, createDateFormatter(getLocale()).formatTime);
    shownStatus = status;
    statusText = { title: `Cry monitor: ${title}`, body: detail };
    setNotification('status', statusText);
  }

  function updateAlert(state: MonitorState): void {
    const failureText = hasLullabyFailed(state) ? LULLABY_FAILURE_TEXT : null;
    const text = needsAlert(state) ? statusText : failureText;
    if (text === alertText) return;
    alertText = text;
    setNotification('alert', text);
  }

  /**
   * A killed process cannot notify, so a running one keeps postponing a scheduled alert. In the
   * background it cannot postpone, and the pause has been announced already.
   */
  function updateWatchdog({ conditions, session: { updatedAt: now } }: MonitorState): void {
    if (!conditions.isForeground) {
      if (watchdogRenewedAt !== null) setNotification('watchdog', null);
      watchdogRenewedAt = null;
    } else if (
      watchdogRenewedAt === null ||
      Math.abs(now - watchdogRenewedAt) >= WATCHDOG_RENEWAL_MS
    ) {
      watchdogRenewedAt = now;
      // Cancelling also removes an alert that fired because the clock jumped forward.
      setNotification('watchdog', null);
      const task = enqueue(() =>
        notifier.schedule(buildNotification('watchdog', WATCHDOG_TEXT), now + WATCHDOG_DELAY_MS),
      );
      runInBackground("schedule the monitor's watchdog", task);
    }
  }

  return {
    update(state) {
      updateStatus(getStatus(state));
      updateAlert(state);
      updateWatchdog(state);
    },
    clear() {
      shownStatus = null;
      alertText = null;
      watchdogRenewedAt = null;
      setNotification('status', null);
      setNotification('alert', null);
      setNotification('watchdog', null);
    },
  };
}
