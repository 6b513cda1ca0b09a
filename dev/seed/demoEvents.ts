import {
  createEventContent,
  type EventContent,
  type EventType,
} from '../../src/domain/events/careEvent';
import { createRandom } from '../../src/domain/math/random';
import { roundDecimal } from '../../src/domain/text/decimal';
import { getDayStart, toDayKey } from '../../src/domain/time/calendarDay';
import type { TimeInterval } from '../../src/domain/time/interval';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { SeedEvent } from './seedFamily';

/** One feed, the waking time after it, and the sleep that follows. */
interface Cycle {
  startAt: number;
  ageDays: number;
  pickInteger: (minimum: number, maximum: number) => number;
}

interface DemoOptions {
  interval: TimeInterval;
  birthDate: string;
  authorIds: readonly string[];
}

function createCycleEvent(
  { startAt }: Cycle,
  type: EventType,
  [startMinute, endMinute]: [number, number?],
  fields: Partial<EventContent> = {},
): EventContent {
  const endAt = endMinute === undefined ? null : startAt + endMinute * MINUTE_MS;
  return createEventContent({ type, startAt: startAt + startMinute * MINUTE_MS, endAt, ...fields });
}

function createFeed(cycle: Cycle): EventContent {
  const { pickInteger } = cycle;
  if (pickInteger(1, 5) > 2) {
    const type = pickInteger(1, 4) === 1 ? 'breastMilk' : 'formula';
    return createCycleEvent(cycle, type, [0], { amountMl: pickInteger(10, 15) * 10 });
  }
  const [leftMinutes, rightMinutes] = [pickInteger(6, 11), pickInteger(5, 10)];
  return createCycleEvent(cycle, 'breastMilk', [0, leftMinutes + rightMinutes], {
    breastSide: 'both',
    leftMs: leftMinutes * MINUTE_MS,
    rightMs: rightMinutes * MINUTE_MS,
    lastSide: pickInteger(0, 1) === 0 ? 'left' : 'right',
  });
}

function createMorningEvents(cycle: Cycle): EventContent[] {
  const maturity = 1 - Math.exp(-cycle.ageDays / 240);
  const growth = {
    weightKg: roundDecimal(3.3 + 7.6 * maturity, 2),
    lengthCm: roundDecimal(50 + 30 * maturity, 1),
    headCm: roundDecimal(34.5 + 14 * maturity, 1),
  };
  return [
    createCycleEvent(cycle, 'medication', [28], { medicineName: 'Vitamin D', dose: '1 drop' }),
    createCycleEvent(cycle, 'tummyTime', [40, cycle.pickInteger(45, 52)]),
    createCycleEvent(cycle, 'pumping', [95, 112], { amountMl: cycle.pickInteger(8, 14) * 10 }),
    ...(cycle.ageDays % 7 === 0 ? [createCycleEvent(cycle, 'development', [55], growth)] : []),
  ];
}

function createCycleEvents(cycle: Cycle): EventContent[] {
  const { startAt, pickInteger } = cycle;
  const hour = new Date(startAt).getHours();
  const isNight = hour >= 20 || hour < 6;
  const isBedtime = hour >= 17 && !isNight;
  const awakeMinutes = isNight ? pickInteger(30, 45) : pickInteger(80, 110);
  const sleepMinutes = hour >= 18 || hour < 4 ? pickInteger(170, 280) : pickInteger(60, 100);
  const diaperKind = (['wet', 'wet', 'wet', 'wet', 'dirty', 'mixed'] as const)[pickInteger(0, 5)];
  return [
    createFeed(cycle),
    createCycleEvent(cycle, 'diaper', [pickInteger(22, 27)], { diaperKind }),
    ...(hour >= 13 && hour < 16
      ? [createCycleEvent(cycle, 'play', [40, pickInteger(55, 70)])]
      : []),
    ...(isBedtime && cycle.ageDays % 2 === 0 ? [createCycleEvent(cycle, 'bath', [50, 62])] : []),
    createCycleEvent(cycle, 'sleep', [awakeMinutes, awakeMinutes + sleepMinutes]),
  ];
}

/** Generates a plausible log of a young baby that lies wholly inside `interval`. */
export function generateDemoEvents({ interval, birthDate, authorIds }: DemoOptions): SeedEvent[] {
  const random = createRandom(interval.startAt);
  const pickInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(random() * (maximum - minimum + 1));
  const events: SeedEvent[] = [];
  let lastMorningDay = toDayKey(interval.startAt);

  for (let startAt = interval.startAt; startAt < interval.endAt;) {
    const cycle = {
      startAt,
      pickInteger,
      ageDays: Math.floor((startAt - getDayStart(birthDate)) / DAY_MS),
    };
    const contents = createCycleEvents(cycle);
    if (toDayKey(startAt) !== lastMorningDay && new Date(startAt).getHours() >= 7) {
      lastMorningDay = toDayKey(startAt);
      contents.push(...createMorningEvents(cycle));
    }
    const authorId = authorIds[pickInteger(0, authorIds.length - 1)];
    events.push(
      ...contents.map((content) => ({
        ...content,
        createdBy: content.breastSide || content.type === 'pumping' ? authorIds[0] : authorId,
      })),
    );
    startAt = Math.max(...contents.map(({ endAt }) => endAt ?? 0)) + pickInteger(2, 9) * MINUTE_MS;
  }
  return events.filter(({ startAt, endAt }) => (endAt ?? startAt) <= interval.endAt);
}
