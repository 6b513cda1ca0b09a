import type { CareEvent } from '../events/careEvent';
import { listDosesOfMedicine, isDoseEvent, listLastDoses } from '../medication/lastDoses';
import { type DayKey, getDayInterval, getDayStart, shiftDay, toDayKey } from '../time/calendarDay';
import { containsInstant, type TimeInterval } from '../time/interval';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { getDayOffsetMin, getUsualMinute, MIDNIGHT_MARGIN_MIN } from './usualTime';

const HISTORY_DAY_COUNT = 3;
const MIN_LOGGED_DAY_COUNT = 2;
/** Yesterday's dose can be due after midnight; no record so far makes a medicine recur on day 3. */
const DAY_OFFSETS = [-1, 0, 1, 2];
const MIDNIGHT_RANGE_MS = 2 * MIDNIGHT_MARGIN_MIN * MINUTE_MS;

interface DoseSlot {
  /** Unique among the slots of one medicine, and unaffected by a small move of `usualAt`. */
  slotId: string;
  usualAt: number;
  /** A dose that starts in this interval counts for the slot. */
  interval: TimeInterval;
}

export interface ExpectedDose extends DoseSlot {
  /** As it was last typed. */
  medicineName: string;
  isLogged: boolean;
}

function getWallClockInstant(day: DayKey, minutes: number): number {
  return new Date(getDayStart(day)).setHours(0, minutes);
}

function countDays(instants: readonly number[], dayOffsetMin: number): number {
  return new Set(instants.map((instant) => toDayKey(instant - dayOffsetMin * MINUTE_MS))).size;
}

/** Returns null unless the medicine was logged on at least 2 of the 3 days before `day`. */
function findUsualMinute(doseTimes: readonly number[], day: DayKey): number | null {
  const history = getDayInterval(shiftDay(day, -HISTORY_DAY_COUNT), shiftDay(day, -1));
  const times = doseTimes.filter((time) => containsInstant(history, time));
  if (times.length < MIN_LOGGED_DAY_COUNT) return null;
  const usualMinute = getUsualMinute(times);
  // Doses at 00:10 and 23:50 share a date but belong to two nights.
  const dayCount = Math.max(countDays(times, 0), countDays(times, getDayOffsetMin(usualMinute)));
  return dayCount >= MIN_LOGGED_DAY_COUNT ? usualMinute : null;
}

function createSlot(day: DayKey, usualMinute: number, slotId: string = day): DoseSlot {
  const dayOffsetMin = getDayOffsetMin(usualMinute);
  return {
    slotId,
    usualAt: getWallClockInstant(day, usualMinute),
    interval: {
      startAt: getWallClockInstant(day, dayOffsetMin),
      endAt: getWallClockInstant(shiftDay(day, 1), dayOffsetMin),
    },
  };
}

function listSlots(doseTimes: readonly number[], today: DayKey): DoseSlot[] {
  const slots: DoseSlot[] = [];
  let previous: DoseSlot | null = null;
  for (const day of DAY_OFFSETS.map((offset) => shiftDay(today, offset))) {
    const usualMinute = findUsualMinute(doseTimes, day);
    if (usualMinute === null) {
      previous = null;
      continue;
    }
    const slot = createSlot(day, usualMinute);
    const gapMs = previous ? slot.usualAt - previous.usualAt : DAY_MS;
    // A usual time that drifts across midnight would skip a night, or give one night two slots.
    if (gapMs > 2 * DAY_MS - MIDNIGHT_RANGE_MS) {
      slots.push(createSlot(shiftDay(day, -1), usualMinute, `before-${day}`));
    }
    if (gapMs > MIDNIGHT_RANGE_MS) slots.push(slot);
    previous = slot;
  }
  return slots;
}

/** Returns the current and coming doses of every recurring medicine, earliest first. */
export function listExpectedDoses(events: readonly CareEvent[], now: number): ExpectedDose[] {
  const today = toDayKey(now);
  const historyStartAt = getDayStart(shiftDay(today, DAY_OFFSETS[0] - HISTORY_DAY_COUNT));
  const doses = events.filter(isDoseEvent).filter((dose) => dose.startAt >= historyStartAt);

  return listLastDoses(doses)
    .flatMap(({ medicineName }) => {
      const doseTimes = listDosesOfMedicine(doses, medicineName).map((dose) => dose.startAt);
      return listSlots(doseTimes, today).map((slot) => ({
        ...slot,
        medicineName,
        isLogged: doseTimes.some((time) => containsInstant(slot.interval, time)),
      }));
    })
    .filter(({ interval }) => interval.endAt > now)
    .sort((first, second) => first.usualAt - second.usualAt);
}

/** Returns the first expected dose of each recurring medicine. */
export function listRecurringMedicines(events: readonly CareEvent[], now: number): ExpectedDose[] {
  const doses = listExpectedDoses(events, now);
  return doses.filter(
    (dose) => dose === doses.find(({ medicineName }) => medicineName === dose.medicineName),
  );
}
