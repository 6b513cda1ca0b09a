import * as v from 'valibot';

import { DAY_MS, SECOND_MS } from '../time/units';
import { finiteNumberSchema } from '../validation/baseSchemas';
import type { Reminder } from './reminderPlan';

/** For each baby. iOS keeps 64 scheduled notifications for the whole app. */
const MAX_SCHEDULED_COUNT = 15;
/** How long the system gets to fire a scheduled notification before the app shows it instead. */
const SYSTEM_TIMEOUT_MS = 30 * SECOND_MS;
/** Longer than any reminder stays in the plan. */
const RETENTION_MS = 4 * DAY_MS;

const deliverySchema = v.object({
  id: v.string(),
  fireAt: finiteNumberSchema,
  /** A `withdrawn` reminder was delivered and has since left the plan. */
  state: v.picklist(['scheduled', 'delivered', 'withdrawn', 'dismissed']),
});
export const deliveriesSchema = v.array(deliverySchema);

/** What this device has done with one reminder. */
export type Delivery = v.InferOutput<typeof deliverySchema>;

interface DeliveryInput {
  plan: readonly Reminder[];
  deliveries: readonly Delivery[];
  /** The baby's reminders that the system has yet to fire. */
  pendingIds: readonly string[];
  /** Whether the system will display a scheduled notification. */
  canSchedule: boolean;
  /** False until an attempt to sync has ended, since stale records can make a reminder overdue. */
  canShow: boolean;
  now: number;
}

export interface DeliveryDecision {
  deliveries: Delivery[];
  idsToCancel: string[];
  toSchedule: Reminder[];
  toShow: Reminder[];
  /** True when an overdue reminder waits for `canShow`. */
  needsSync: boolean;
  /** Delivered, still in the plan and not dismissed. */
  due: Reminder[];
  upcoming: Reminder[];
}

function hasFired({ id, fireAt, state }: Delivery, { pendingIds, now }: DeliveryInput): boolean {
  return state !== 'scheduled' || (fireAt <= now && !pendingIds.includes(id));
}

/** Brings `delivery` up to date, or drops it when it is expired or open to rescheduling. */
function refreshDelivery(delivery: Delivery, input: DeliveryInput): Delivery[] {
  const reminder = input.plan.find(({ id }) => id === delivery.id);
  if (!hasFired(delivery, input)) return reminder && reminder.fireAt <= input.now ? [delivery] : [];
  if (input.now - delivery.fireAt > RETENTION_MS) return [];
  if (delivery.state === 'dismissed') return [delivery];
  return [{ ...delivery, state: reminder ? 'delivered' : 'withdrawn' }];
}

function listIds(deliveries: readonly Delivery[], state: Delivery['state']): string[] {
  return deliveries.filter((delivery) => delivery.state === state).map(({ id }) => id);
}

function listIdsToCancel(input: DeliveryInput, nextDeliveries: readonly Delivery[]): string[] {
  const scheduledIds = listIds(nextDeliveries, 'scheduled');
  const cancelledIds = listIds(input.deliveries, 'withdrawn');
  return [
    ...input.pendingIds.filter((id) => !scheduledIds.includes(id)),
    ...listIds(nextDeliveries, 'withdrawn').filter((id) => !cancelledIds.includes(id)),
  ];
}

/** Returns the changes that make the device's notifications match `plan`, repeating none. */
export function decideDeliveries(input: DeliveryInput): DeliveryDecision {
  const { plan, pendingIds, canSchedule, canShow, now } = input;
  const refreshed = input.deliveries.flatMap((delivery) => refreshDelivery(delivery, input));
  const firedIds = refreshed.filter(({ state }) => state !== 'scheduled').map(({ id }) => id);
  const unfired = plan.filter(({ id }) => !firedIds.includes(id));
  const upcoming = unfired.filter(({ fireAt }) => fireAt > now);
  const overdue = unfired.filter(
    ({ id, fireAt }) => now >= fireAt + (pendingIds.includes(id) ? SYSTEM_TIMEOUT_MS : 0),
  );
  const toSchedule = canSchedule ? upcoming.slice(0, MAX_SCHEDULED_COUNT) : [];
  const toShow = canShow ? overdue : [];

  const deliveries = [
    ...refreshed.filter((delivery) => !toShow.some(({ id }) => id === delivery.id)),
    ...toShow.map(({ id, fireAt }): Delivery => ({ id, fireAt, state: 'delivered' })),
    ...toSchedule.map(({ id, fireAt }): Delivery => ({ id, fireAt, state: 'scheduled' })),
  ];
  const deliveredIds = listIds(deliveries, 'delivered');

  return {
    deliveries,
    idsToCancel: listIdsToCancel(input, deliveries),
    toSchedule,
    toShow,
    needsSync: overdue.length > 0 && !canShow,
    due: plan.filter(({ id, fireAt }) => fireAt <= now && deliveredIds.includes(id)),
    upcoming,
  };
}
