import fc from 'fast-check';

import { buildEvent } from '../../../../test/support/buildEvent';
import { runInTimeZone } from '../../../../test/support/timeZone';
import { getDayStart, shiftDay } from '../../time/calendarDay';
import { HOUR_MS, MINUTE_MS } from '../../time/units';
import { listRecurringMedicines } from '../expectedDoses';
import { getUsualMinute } from '../usualTime';
import { buildDoses, createPlan, listFireTimes, parseTime } from './planFixtures';

const DOSES = buildDoses(['05-08 09:00', '05-09 09:00']);
const NOW = '05-10 08:00';

describe('recurrence', () => {
  test('doses on the last two days give reminders today and tomorrow', () => {
    expect(listFireTimes(DOSES, NOW)).toEqual(['05-10 09:30', '05-11 09:30']);
  });

  test('the third day back counts', () => {
    expect(listFireTimes(buildDoses(['05-07 09:00', '05-09 09:00']), NOW)).toEqual(['05-10 09:30']);
  });

  test('the fourth day back does not count', () => {
    expect(createPlan(buildDoses(['05-06 09:00', '05-09 09:00']), NOW)).toEqual([]);
  });

  test('two doses on one day do not recur', () => {
    expect(createPlan(buildDoses(['05-09 09:00', '05-09 15:00']), NOW)).toEqual([]);
  });

  test('doses yesterday and today recur from tomorrow', () => {
    const doses = buildDoses(['05-09 07:00', '05-10 07:00']);
    expect(listFireTimes(doses, NOW)).toEqual(['05-11 07:30', '05-12 07:30']);
  });

  test('names match regardless of case and spacing', () => {
    const doses = [...buildDoses(['05-08 09:00'], 'vitamin  d'), ...buildDoses(['05-09 09:00'])];
    expect(listRecurringMedicines(doses, parseTime(NOW))).toMatchObject([
      { medicineName: 'Vitamin D', usualAt: parseTime('05-10 09:00') },
    ]);
  });
});

describe('the reminder', () => {
  test('names the baby and the medicine', () => {
    expect(createPlan(DOSES, '05-10 09:31')[0]).toMatchObject({
      title: 'Medicine for Mina',
      body: "Today's dose of Vitamin D not logged yet.",
      subject: { babyId: 'mina', kind: 'medication', medicineName: 'Vitamin D' },
    });
  });

  test.each(['00:05', '09:29', '23:55'])('is cancelled by a dose at %s', (time) => {
    const doses = [...DOSES, ...buildDoses([`05-10 ${time}`], 'VITAMIN D')];
    expect(listFireTimes(doses, `05-10 ${time}`)[0]).toBe('05-11 09:30');
  });

  test('is not cancelled by another medicine', () => {
    const doses = [...DOSES, ...buildDoses(['05-10 07:00'], 'Iron')];
    expect(listFireTimes(doses, NOW)[0]).toBe('05-10 09:30');
  });

  test('stays due until the end of its day', () => {
    expect(listFireTimes(DOSES, '05-10 23:59')[0]).toBe('05-10 09:30');
    expect(listFireTimes(DOSES, '05-11 00:00')[0]).toBe('05-11 09:30');
  });

  test('keeps its id when an edit moves the usual time', () => {
    const edited = buildDoses(['05-08 11:00', '05-09 11:00'], 'vitamin d');
    expect(createPlan(edited, NOW)[0].id).toBe(createPlan(DOSES, NOW)[0].id);
  });

  test('is left out for a muted medicine only', () => {
    const doses = [...DOSES, ...buildDoses(['05-07 18:00', '05-09 18:00'], 'Iron')];
    expect(listFireTimes(doses, NOW, { mutedMedicines: ['vitamin d'] })).toEqual(['05-10 18:30']);
  });

  test('is left out with medOn: false', () => {
    expect(createPlan(DOSES, NOW, { medOn: false })).toEqual([]);
  });
});

test.each([
  [['08:00', '09:00', '15:00'], 9],
  [['08:00', '09:00'], 8.5],
  [['11:50', '12:10'], 12],
  [['23:50', '00:10'], 0],
  [['22:00', '23:00', '00:30'], 23],
  [['07:50', '20:10', '07:50', '20:10'], 14],
])('the usual time of %j is hour %d', (times, expectedHour) => {
  expect(getUsualMinute(times.map((time) => parseTime(`05-09 ${time}`)))).toBe(expectedHour * 60);
});

describe('doses round midnight', () => {
  test('23:50 and 00:10 give a reminder at 00:30', () => {
    const doses = buildDoses(['05-07 23:50', '05-09 00:10']);
    expect(listFireTimes(doses, '05-09 20:00')).toEqual(['05-10 00:30']);
  });

  test('a dose at 23:50 counts for that midnight', () => {
    const doses = buildDoses(['05-07 23:50', '05-09 00:10', '05-09 23:50']);
    expect(listFireTimes(doses, '05-10 00:31')[0]).toBe('05-11 00:20');
  });

  test('a dose at 23:50 counts for a usual time of 00:10', () => {
    const doses = buildDoses(['05-08 00:10', '05-09 00:10', '05-09 23:50']);
    expect(listFireTimes(doses, '05-10 00:41')[0]).toBe('05-11 00:40');
  });

  test('a usual time of 23:50 is still due after midnight', () => {
    const doses = buildDoses(['05-07 23:50', '05-08 23:50']);
    expect(listFireTimes(doses, '05-10 00:21')[0]).toBe('05-10 00:20');
  });

  test('a dose at 00:10 counts for the night before and not for the next', () => {
    const doses = buildDoses(['05-07 23:50', '05-08 23:50', '05-10 00:10']);
    expect(listFireTimes(doses, '05-10 00:15')[0]).toBe('05-11 00:20');
  });

  test('after any run of nightly doses, exactly one reminder follows by the next morning', () => {
    const getMidnight = (index: number) => getDayStart(shiftDay('2024-05-10', -index));
    const offsetsMin = fc.array(fc.integer({ min: -40, max: 40 }), { minLength: 3, maxLength: 6 });

    fc.assert(
      fc.property(
        offsetsMin,
        fc.constantFrom('05-10 00:45', '05-10 23:00', '05-11 01:15'),
        (offsets, time) => {
          const doses = offsets.map((offsetMin, index) =>
            buildEvent({
              type: 'medication',
              medicineName: 'Iron',
              startAt: getMidnight(index) + offsetMin * MINUTE_MS,
            }),
          );
          const distancesMs = createPlan(doses, time)
            .filter(({ fireAt }) => fireAt < parseTime('05-11 12:00'))
            .map(({ fireAt }) => Math.abs(fireAt - parseTime('05-11 00:30')));

          expect(distancesMs).toHaveLength(1);
          expect(distancesMs[0]).toBeLessThan(HOUR_MS);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('time zones', () => {
  test.each([
    ['America/New_York', ['03-08', '03-09', '03-10', '03-11']],
    ['America/New_York', ['11-01', '11-02', '11-03', '11-04']],
    ['Europe/Berlin', ['10-26', '10-27', '10-28', '10-29']],
    ['America/Santiago', ['09-06', '09-07', '09-08', '09-09']],
    ['Australia/Lord_Howe', ['10-04', '10-05', '10-06', '10-07']],
    ['Asia/Kathmandu', ['05-08', '05-09', '05-10', '05-11']],
  ])(
    'the reminder keeps its wall-clock time in %s over %j',
    (zone, [first, second, today, tomorrow]) => {
      const fireTimes = runInTimeZone(zone, () =>
        listFireTimes(buildDoses([`${first} 09:00`, `${second} 09:00`]), `${today} 08:00`),
      );
      expect(fireTimes).toEqual([`${today} 09:30`, `${tomorrow} 09:30`]);
    },
  );

  test('a usual time that the clocks skip fires an hour later', () => {
    const fireTimes = runInTimeZone('America/New_York', () =>
      listFireTimes(buildDoses(['03-08 02:15', '03-09 02:15']), '03-10 00:00'),
    );
    expect(fireTimes).toEqual(['03-10 03:45', '03-11 02:45']);
  });

  test('a usual time that the clocks repeat fires once', () => {
    const fireTimes = runInTimeZone('America/New_York', () =>
      listFireTimes(buildDoses(['11-01 01:15', '11-02 01:15']), '11-03 00:00'),
    );
    expect(fireTimes).toEqual(['11-03 01:45', '11-04 01:45']);
  });

  test('after travel, the reminder keeps the interval between doses', () => {
    const doses = runInTimeZone('Europe/London', () => buildDoses(['05-08 09:00', '05-09 09:00']));
    const fireTimes = runInTimeZone('Asia/Tokyo', () => listFireTimes(doses, NOW));
    expect(fireTimes[0]).toBe('05-10 17:30');
  });
});
