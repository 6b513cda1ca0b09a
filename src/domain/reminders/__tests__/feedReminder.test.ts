import { runInTimeZone } from '../../../../test/support/timeZone';
import { buildFeeds, createPlan, listFireTimes } from './planFixtures';

const FEEDS = buildFeeds(['05-10 08:00', '05-10 11:00', '05-10 14:00']);
const NOW = '05-10 14:30';

test.each([
  [0, '05-10 17:00'],
  [10, '05-10 16:50'],
  [30, '05-10 16:30'],
])('a lead time of %d min fires at %s', (feedLeadMin, expected) => {
  expect(listFireTimes(FEEDS, NOW, { feedLeadMin })).toEqual([expected]);
});

test('the reminder names the baby and the estimate', () => {
  expect(createPlan(FEEDS, NOW)).toMatchObject([
    { title: 'Feed for Mina', body: 'Next feed is due around 17:00' },
  ]);
});

test('the reminder asks for the kind of the last feed', () => {
  const nursing = buildFeeds(['05-10 14:20'], { type: 'breastMilk', amountMl: null });
  const [reminder] = createPlan([...FEEDS, ...nursing], NOW);
  expect(reminder.subject).toEqual({ babyId: 'mina', kind: 'nursing' });
});

test('two feeds give no reminder', () => {
  expect(createPlan(FEEDS.slice(1), NOW)).toEqual([]);
});

test('pumping is not a third feed', () => {
  const pumping = buildFeeds(['05-10 08:00'], { type: 'pumping' });
  expect(createPlan([...pumping, ...FEEDS.slice(1)], NOW)).toEqual([]);
});

test('a feed over 48 hours old is not a third feed', () => {
  expect(createPlan([...buildFeeds(['05-08 14:29']), ...FEEDS.slice(1)], NOW)).toEqual([]);
});

test('a new feed moves the reminder', () => {
  const events = [...FEEDS, ...buildFeeds(['05-10 15:30'])];
  expect(listFireTimes(events, '05-10 15:35')).toEqual(['05-10 17:50']);
});

test('the daily pattern expects the long gap of the night', () => {
  const times = ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'];
  const days = ['05-07', '05-08', '05-09', '05-10'];
  const events = buildFeeds(days.flatMap((day) => times.map((time) => `${day} ${time}`)));

  expect(listFireTimes(events, '05-10 22:30')).toEqual(['05-11 00:50']);
  expect(listFireTimes(events, '05-10 22:30', { feedMethod: 'dailyPattern' })).toEqual([
    '05-11 06:50',
  ]);
});

test('feedOn: false gives no reminder', () => {
  expect(createPlan(FEEDS, NOW, { feedOn: false })).toEqual([]);
});

test('a feed in progress suspends the reminder', () => {
  expect(createPlan(FEEDS, NOW, {}, { isFeeding: true })).toEqual([]);
});

test('no reminder falls before the end of the last feed', () => {
  const events = buildFeeds(['05-10 13:20', '05-10 13:40', '05-10 14:00']);
  expect(createPlan(events, '05-10 14:00', { feedLeadMin: 30 })).toEqual([]);
});

test('the reminder expires two hours after the estimate', () => {
  expect(createPlan(FEEDS, '05-10 18:59')).toHaveLength(1);
  expect(createPlan(FEEDS, '05-10 19:00')).toEqual([]);
});

test('gaps are elapsed time on the night that the clocks go forward', () => {
  const fireTimes = runInTimeZone('Europe/Berlin', () =>
    listFireTimes(buildFeeds(['03-30 19:00', '03-30 22:00', '03-31 01:00']), '03-31 01:10'),
  );
  expect(fireTimes).toEqual(['03-31 04:50']);
});
