import fc from 'fast-check';
import * as v from 'valibot';

import { BREAST_SIDES, createEventContent } from '../../events/careEvent';
import { EVENT_KINDS } from '../../events/eventKinds';
import { careEventSchema } from '../../events/eventSchema';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/units';
import { needsDurationConfirmation } from '../timeRules';
import { buildContext, NOW, submitForm } from './submitForm';
import { buildEvent } from '../../../../test/support/buildEvent';

describe('times', () => {
  test.each([-MINUTE_MS, 0])('refuses an end %i ms after the start', (offsetMs) => {
    const startAt = NOW - HOUR_MS;
    expect(submitForm('sleep', { startAt, endAt: startAt + offsetMs }).errors).toEqual({
      endAt: 'The end must be after the start.',
    });
  });

  test('refuses an end in the future', () => {
    expect(submitForm('play', { endAt: NOW + MINUTE_MS }).errors.endAt).toMatch(/future/);
  });

  test('refuses a span over seven days', () => {
    expect(submitForm('sleep', { startAt: NOW - 8 * DAY_MS, endAt: NOW }).errors.endAt).toMatch(
      /7 days/,
    );
  });

  test('refuses a mistyped year', () => {
    expect(submitForm('bath', { startAt: Date.UTC(1926, 0) }).errors.startAt).toMatch(/year/);
  });

  test('only sleep needs an end', () => {
    expect(EVENT_KINDS.filter((kind) => submitForm(kind, {}).errors.endAt)).toEqual(['sleep']);
  });

  test('only a doctor’s appointment may start in the future', () => {
    const kinds = EVENT_KINDS.filter(
      (kind) => !submitForm(kind, { startAt: NOW + DAY_MS }).errors.startAt,
    );
    expect(kinds).toEqual(['doctor']);
  });

  test('a record from a phone whose clock is 90 s fast can be edited', () => {
    const saved = { startAt: NOW + SECOND_MS, endAt: NOW + 90 * SECOND_MS };
    expect(submitForm('sleep', { note: 'Calm' }, { saved }).errors).toEqual({});
  });

  test('a bottle with no end saves', () => {
    expect(submitForm('formula', { amount: '120' }).content).toMatchObject({
      amountMl: 120,
      endAt: null,
    });
  });

  test('an earlier end clips the pauses', () => {
    const startAt = NOW - 4 * HOUR_MS;
    const saved = {
      startAt,
      endAt: NOW,
      pauses: [{ startAt: startAt + HOUR_MS, endAt: NOW - HOUR_MS }],
    };
    const endAt = NOW - 2 * HOUR_MS;
    expect(submitForm('sleep', { endAt }, { saved }).content?.pauses).toEqual([
      { startAt: startAt + HOUR_MS, endAt },
    ]);
  });
});

describe('duration confirmation', () => {
  test.each([
    ['sleep', DAY_MS, false],
    ['sleep', DAY_MS + MINUTE_MS, true],
    ['bath', HOUR_MS, false],
    ['bath', 9 * HOUR_MS, true],
  ] as const)('%s of %i ms needs it: %s', (kind, durationMs, expected) => {
    const content = createEventContent({ type: kind, startAt: NOW - durationMs, endAt: NOW });
    expect(needsDurationConfirmation(content, buildContext(kind))).toBe(expected);
  });

  test('is not repeated for a saved event whose times are unchanged', () => {
    const context = buildContext('sleep', { saved: { startAt: NOW - 2 * DAY_MS, endAt: NOW } });
    expect(needsDurationConfirmation(context.base, context)).toBe(false);
  });
});

describe('text', () => {
  test('lists what each kind requires', () => {
    const requiredFields = EVENT_KINDS.flatMap((kind) =>
      Object.keys(submitForm(kind, {}).errors).map((field) => `${kind}.${field}`),
    );
    expect(requiredFields).toEqual([
      'formula.amount',
      'pumpedMilk.amount',
      'sleep.endAt',
      'medication.medicineName',
      'development.note',
      'memo.note',
    ]);
  });

  test('spaces alone are not a medicine name', () => {
    expect(submitForm('medication', { medicineName: '   ' }).errors).toHaveProperty('medicineName');
  });

  test('removes stray spaces from the medicine and the dose', () => {
    const { content } = submitForm('medication', {
      medicineName: ' Vitamin   D ',
      dose: ' 1  drop',
    });
    expect(content).toMatchObject({ medicineName: 'Vitamin D', dose: '1 drop', note: null });
  });

  test.each(['a', '한', '한'.normalize('NFD'), '😴'])('a note holds 500 of %s', (character) => {
    expect(submitForm('memo', { note: character.repeat(500) }).errors).toEqual({});
  });

  test('refuses a note of 501 characters', () => {
    expect(submitForm('memo', { note: 'a'.repeat(501) }).errors.note).toBe(
      'Use 500 characters at most. This has 501.',
    );
  });

  test('an imported bottle without an amount can be edited', () => {
    expect(submitForm('formula', { note: 'Half asleep' }, { saved: {} }).errors).toEqual({});
  });
});

describe('nursing sides', () => {
  const startAt = NOW - 3 * HOUR_MS;
  const sides = {
    breastSide: 'both',
    leftMs: 10 * MINUTE_MS,
    rightMs: 170 * MINUTE_MS,
    lastSide: 'right',
  } as const;
  const saved = { startAt, endAt: NOW, ...sides };

  test('stay as they are when only the note changes', () => {
    expect(submitForm('nursing', { note: 'Dozed off' }, { saved }).content).toMatchObject(sides);
  });

  test('an earlier end shortens the last side', () => {
    const { content } = submitForm('nursing', { endAt: startAt + 25 * MINUTE_MS }, { saved });
    expect(content).toMatchObject({ ...sides, rightMs: 15 * MINUTE_MS });
  });

  test('an end before the switch leaves one side', () => {
    const { content } = submitForm('nursing', { endAt: startAt + 8 * MINUTE_MS }, { saved });
    expect(content).toMatchObject({
      breastSide: 'left',
      leftMs: 8 * MINUTE_MS,
      rightMs: 0,
      lastSide: 'left',
    });
  });

  test('choosing another side drops the side times', () => {
    const { content } = submitForm('nursing', { breastSide: 'left' }, { saved });
    expect(content).toMatchObject({
      breastSide: 'left',
      leftMs: null,
      rightMs: null,
      lastSide: null,
    });
  });
});

test('whatever the form accepts can be stored', () => {
  const instant = fc.integer({ min: NOW - 8 * DAY_MS, max: NOW + HOUR_MS });
  const text = fc.string({ unit: 'grapheme', maxLength: 45, size: 'max' });
  const numberText = fc.oneof(fc.constant(''), fc.stringMatching(/^\d{1,2}([.,]\d{1,3})?$/));
  const changes = fc.record(
    {
      startAt: instant,
      endAt: instant,
      amount: numberText,
      breastSide: fc.constantFrom(...BREAST_SIDES),
      medicineName: text,
      dose: text,
      note: text,
      weightKg: numberText,
      weightOunces: numberText,
      headCm: numberText,
    },
    { requiredKeys: [] },
  );
  const units = fc.record({
    volumeUnit: fc.constantFrom('ml', 'oz'),
    growthSystem: fc.constantFrom('metric', 'us'),
  });
  fc.assert(
    fc.property(fc.constantFrom(...EVENT_KINDS), changes, units, (kind, values, options) => {
      const { content } = submitForm(kind, values, options);
      fc.pre(content !== undefined);
      expect(v.safeParse(careEventSchema, buildEvent(content)).issues).toBeUndefined();
    }),
    { seed: 1, numRuns: 200 },
  );
});
