import { buildEvent } from '../../../../test/support/buildEvent';
import type { CareEvent } from '../../events/careEvent';
import { createStopwatch, type Stopwatch } from '../../stopwatch/stopwatch';
import { shiftDay, toDayKey } from '../../time/calendarDay';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/units';
import { createNewEventSource, createSavedEventSource } from '../editorSource';
import type { NewEventRequest } from '../likelyContent';
import { findPossibleDuplicate } from '../possibleDuplicate';
import { listRecentNotes } from '../recentNotes';
import { NOW } from './submitForm';
import { createEventContent } from '../../events/careEvent';

const TODAY = toDayKey(NOW);
const YESTERDAY = shiftDay(TODAY, -1);

function openNewEvent(
  request: NewEventRequest,
  recentEvents: CareEvent[] = [],
  stopwatch: Stopwatch | null = null,
) {
  return createNewEventSource(request, { eventId: 'new', recentEvents, stopwatch, now: NOW });
}

describe('likely values', () => {
  test('a diaper is wet and changed now', () => {
    expect(openNewEvent({ kind: 'diaper' }).content).toMatchObject({
      startAt: NOW,
      diaperKind: 'wet',
    });
  });

  test('a bottle repeats the last amount of its own kind', () => {
    const events = [
      buildEvent({ type: 'formula', startAt: NOW - 3 * HOUR_MS, amountMl: 90 }),
      buildEvent({ type: 'formula', startAt: NOW - 2 * HOUR_MS, amountMl: 120 }),
      buildEvent({ type: 'breastMilk', startAt: NOW - HOUR_MS, amountMl: 60 }),
    ];
    expect(openNewEvent({ kind: 'formula' }, events).content.amountMl).toBe(120);
  });

  test('nursing alternates sides', () => {
    const events = [buildEvent({ type: 'breastMilk', startAt: NOW - HOUR_MS, breastSide: 'left' })];
    expect(openNewEvent({ kind: 'nursing' }, events).content.breastSide).toBe('right');
  });

  test('recent short snack notes are offered once each, newest first', () => {
    const notes = [
      'Pear',
      'Rice cake',
      'Pear',
      'Refused everything and fell asleep in the chair',
      null,
    ];
    const events = notes.map((note) => buildEvent({ type: 'snack', startAt: NOW, note }));
    expect(listRecentNotes(events, 'snack')).toEqual(['Pear', 'Rice cake']);
  });

  test('a dose is never filled in', () => {
    const events = [
      buildEvent({ type: 'medication', startAt: NOW - DAY_MS, medicineName: 'Iron', dose: '1 ml' }),
    ];
    expect(
      openNewEvent({ kind: 'medication', medicineName: 'Iron' }, events).content,
    ).toMatchObject({ medicineName: 'Iron', dose: null });
  });

  test('an event added from yesterday’s Timeline is dated yesterday', () => {
    expect(toDayKey(openNewEvent({ kind: 'diaper', day: YESTERDAY }).content.startAt)).toBe(
      YESTERDAY,
    );
  });
});

describe('the stopwatch', () => {
  const sleepStopwatch = createStopwatch({
    eventId: 'timed',
    kind: 'sleep',
    startAt: NOW,
    side: null,
  });

  test('shows in the editor of its kind', () => {
    expect(openNewEvent({ kind: 'sleep' }, [], sleepStopwatch).stopwatchKind).toBe('sleep');
  });

  test('is left alone by a missed nap that is added to today', () => {
    expect(
      openNewEvent({ kind: 'sleep', day: TODAY }, [], sleepStopwatch).stopwatchKind,
    ).toBeNull();
  });

  test('is not offered for an earlier day', () => {
    expect(openNewEvent({ kind: 'sleep', day: YESTERDAY }).stopwatchKind).toBeNull();
  });
});

test('the source of a saved event holds content that Undo can store', () => {
  const { content } = createSavedEventSource(buildEvent({ type: 'bath', startAt: NOW }));
  expect(content).toEqual(createEventContent({ type: 'bath', startAt: NOW }));
});

describe('possible duplicates', () => {
  test.each([
    ['another member, 4 min ago', {}, true],
    [
      'another member, logged now and dated earlier',
      { startAt: NOW - HOUR_MS, updatedAt: NOW },
      true,
    ],
    ['another member, 5 min ago', { startAt: NOW - 5 * MINUTE_MS }, false],
    ['the same user', { createdBy: 'mum' }, false],
    ['another type', { type: 'bath' }, false],
    ['an old event that was just corrected', { startAt: NOW - 3 * DAY_MS, updatedAt: NOW }, false],
  ] as const)('%s', (_description, fields, expected) => {
    const event = buildEvent({
      type: 'diaper',
      startAt: NOW - 4 * MINUTE_MS,
      createdBy: 'dad',
      ...fields,
    });
    expect(
      findPossibleDuplicate([event], { type: 'diaper', userId: 'mum', now: NOW }) === event,
    ).toBe(expected);
  });
});
