import { format } from 'date-fns/format';

import { buildEvent } from '../../../../test/support/buildEvent';
import type { CareEvent } from '../../events/careEvent';
import { type PlanInput, planReminders, type Reminder } from '../reminderPlan';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '../reminderSettings';

/** Parses "05-10 09:00" as a local time in 2024. */
export const parseTime = (text: string) => new Date(`2024-${text.replace(' ', 'T')}`).getTime();

export const formatFireTime = ({ fireAt }: Pick<Reminder, 'fireAt'>) =>
  format(fireAt, 'MM-dd HH:mm');

export const buildDoses = (times: string[], medicineName = 'Vitamin D') =>
  times.map((time) => buildEvent({ type: 'medication', medicineName, startAt: parseTime(time) }));

export const buildFeeds = (times: string[], fields: Partial<CareEvent> = {}) =>
  times.map((time) =>
    buildEvent({ type: 'formula', amountMl: 120, startAt: parseTime(time), ...fields }),
  );

/** Plans for Mina with both reminders on. */
export function createPlan(
  events: CareEvent[],
  time: string,
  settings: Partial<ReminderSettings> = {},
  input: Partial<PlanInput> = {},
) {
  return planReminders({
    baby: { id: 'mina', name: 'Mina' },
    events: [...events].sort((first, second) => first.startAt - second.startAt),
    settings: { ...DEFAULT_REMINDER_SETTINGS, feedOn: true, medOn: true, ...settings },
    isFeeding: false,
    now: parseTime(time),
    formatTime: (instant) => format(instant, 'HH:mm'),
    ...input,
  });
}

export const listFireTimes = (...parameters: Parameters<typeof createPlan>) =>
  createPlan(...parameters).map(formatFireTime);
