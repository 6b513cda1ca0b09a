import { runInTimeZone } from '../../../../test/support/timeZone';
import { formatAge } from '../age';

test.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Seoul'])(
  'born on 31 January is one month old on 28 February in %s',
  (zone) =>
    runInTimeZone(zone, () => {
      expect(formatAge('2026-01-31', '2026-02-28')).toBe('28 days · 4 weeks · 1 month');
    }),
);

test.each([
  ['2026-03-10', 'Born today'],
  ['2026-03-11', '1 day'],
  ['2026-03-17', '7 days · 1 week'],
  ['2026-04-09', '30 days · 4 weeks'],
  ['2026-04-10', '31 days · 4 weeks · 1 month'],
  ['2027-03-10', '365 days · 52 weeks · 12 months'],
])('born on 2026-03-10, the age on %s is "%s"', (today, expected) => {
  expect(formatAge('2026-03-10', today)).toBe(expected);
});
