import { isDeepStrictEqual } from 'node:util';

import { MAX_CLOCK_LEAD_MS } from '../../src/domain/events/eventVersion';
import { createRandom } from '../../src/domain/math/random';
import { ALL_TIME } from '../../src/domain/sync/chunks';
import { isFirstEventCandidate, compareByStart } from '../../src/domain/sync/eventIndex';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { createCacheBudget } from '../../src/services/sync/cacheBudget';
import { buildMemo, createTestFamily, NOW, type TestDevice } from './support/testDevice';

const RUN_COUNT = 1000;
const RUNS_PER_TEST = 100;
const ACTION_COUNT = 40;
const CLOCK_SKEWS_MS = [0, 0, 0, 90 * SECOND_MS, -90 * SECOND_MS, DAY_MS, -DAY_MS];
const LATENCIES_MS = [0, 0, 1, 5, 20, 400];
/** The small capacity holds a few events, so eviction is constant. */
const CACHE_CAPACITIES = [600, 1_000_000];

async function createSimulation(seed: number) {
  const random = createRandom(seed);
  const pickInteger = (limit: number) => Math.floor(random() * limit);
  const pickItem = <Item>(items: readonly Item[]) => items[pickInteger(items.length)];
  const family = createTestFamily({
    getLatencyMs: () => pickItem(LATENCIES_MS),
    maxPageSize: pickItem([5, 200]),
  });
  const devices: TestDevice[] = [];
  for (const userId of ['owner', 'owner', 'member']) {
    const cacheBudget = createCacheBudget(pickItem(CACHE_CAPACITIES));
    devices.push(
      await family.addDevice({ userId, clockSkewMs: pickItem(CLOCK_SKEWS_MS), cacheBudget }),
    );
  }

  /** What the users were told is saved. */
  const saved = {
    eventIds: new Set<string>(),
    /** `eventId/opId` of each version that a saved edit replaced. */
    replacedVersions: new Set<string>(),
  };
  const deletionAttempts = new Set<string>();
  /** A repeated edit from a fast clock is restamped, and so can win against its own successor. */
  const fastClockEventIds = new Set<string>();
  let editCount = 0;

  const createContent = () =>
    buildMemo(`edit ${++editCount}`, {
      type: pickItem(['memo', 'memo', 'development'] as const),
      startAt: NOW - pickItem([0, 0, 1, 10, 30, 60, 90]) * DAY_MS,
    });

  function changeVisibleEvent(device: TestDevice, change: (eventId: string) => Promise<void>) {
    const { events } = device.log.queryRange(ALL_TIME).getState();
    if (events.length === 0) return;
    const { id, opId } = pickItem(events.slice(-pickItem([2, 100])));
    void change(id).then(() => saved.replacedVersions.add(`${id}/${opId}`), ignoreDisposal);
    recordClockSkew(device, id);
  }

  function recordClockSkew(device: TestDevice, eventId: string) {
    if (device.settings.clockSkewMs > MAX_CLOCK_LEAD_MS) fastClockEventIds.add(eventId);
  }

  function createEvent(device: TestDevice) {
    const content = createContent();
    const eventId = `event-${editCount}`;
    void device.log
      .saveEvent(eventId, content)
      .then(() => saved.eventIds.add(eventId), ignoreDisposal);
    recordClockSkew(device, eventId);
  }

  const editEvent = (device: TestDevice) =>
    changeVisibleEvent(device, (id) => device.log.saveEvent(id, createContent()));

  const deleteEvent = (device: TestDevice) =>
    changeVisibleEvent(device, (id) => {
      deletionAttempts.add(id);
      return device.log.deleteEvent(id);
    });

  function importEvents(device: TestDevice) {
    const firstIndex = pickInteger(4);
    const records = [0, 1, 2, 3].map((offset) => ({
      id: `imported-${firstIndex + offset}`,
      content: buildMemo('imported', { startAt: NOW - (firstIndex + offset) * 9 * DAY_MS }),
    }));
    void device.log
      .importEvents(records)
      .then(() => records.forEach(({ id }) => saved.eventIds.add(id)), ignoreDisposal);
  }

  async function killDevice(device: TestDevice) {
    let remainingWrites = pickInteger(5);
    device.freezeBefore(() => remainingWrites-- === 0);
    pickItem([createEvent, editEvent])(pickItem(devices));
    await family.clock.advance(pickItem([0, 30, 1000]));
    device.kill();
    if (random() < 0.2) device.settings.clockSkewMs = pickItem([...CLOCK_SKEWS_MS, -30 * DAY_MS]);
    await device.restart();
  }

  const cutLink = (device: TestDevice) =>
    device.setLink(pickItem(['down', 'send-only'] as const), { isReported: random() < 0.5 });
  const restoreLink = (device: TestDevice) => device.setLink('up', { isReported: random() < 0.7 });
  const browseHistory = (device: TestDevice) => device.loadRange(ALL_TIME, pickItem([0, 500]));

  const actions = [
    createEvent,
    createEvent,
    editEvent,
    editEvent,
    editEvent,
    deleteEvent,
    importEvents,
    killDevice,
    killDevice,
    cutLink,
    restoreLink,
    restoreLink,
    browseHistory,
  ];

  async function runRandomAction() {
    await pickItem(actions)(pickItem(devices));
    await family.clock.advance(pickItem([0, 0, 10, 100, 2000]));
  }

  return { family, devices, saved, deletionAttempts, fastClockEventIds, runRandomAction };
}

function ignoreDisposal(error: Error) {
  if (!error.message.includes('disposed')) throw error;
}

async function findViolations(seed: number) {
  const simulation = await createSimulation(seed);
  const { family, devices, saved } = simulation;
  for (let index = 0; index < ACTION_COUNT; index++) await simulation.runRandomAction();
  devices.forEach((device) => device.setLink('up', { isReported: false }));
  await family.clock.advance(5 * MINUTE_MS);

  const violations: string[] = [];
  const stored = family.listServerEvents();
  const expected = stored.filter(({ deleted }) => !deleted).sort(compareByStart);
  for (const eventId of saved.eventIds) {
    if (!stored.some(({ id }) => id === eventId)) violations.push(`${eventId} was lost`);
  }
  for (const { id, opId, deleted } of stored) {
    if (deleted && !simulation.deletionAttempts.has(id))
      violations.push(`${id} was deleted by nobody`);
    const wasReplaced = saved.replacedVersions.has(`${id}/${opId}`);
    if (wasReplaced && !simulation.fastClockEventIds.has(id))
      violations.push(`an edit of ${id} was lost`);
  }

  async function compareWithServer(device: TestDevice, label: string) {
    const { log } = device;
    const { pendingEditCount, pendingImportCount, refusedEdits } = device.getStatus();
    if (pendingEditCount + pendingImportCount + refusedEdits.length > 0)
      violations.push(`${label} has unsent edits`);
    const growthEvents = expected.filter(({ type }) => type === 'development');
    if (!isDeepStrictEqual(log.growthEvents.getState(), growthEvents))
      violations.push(`${label} has other growth records`);
    if (log.firstEventAt.getState() !== (expected.find(isFirstEventCandidate)?.startAt ?? null))
      violations.push(`${label} has another first event`);
    const range = await device.loadRange(ALL_TIME, 20 * SECOND_MS);
    if (!isDeepStrictEqual(range, { events: expected, status: 'complete' }))
      violations.push(`${label} differs from the server`);
  }

  for (const [index, device] of devices.entries()) {
    await compareWithServer(device, `device ${index}`);
    await device.restart();
    await family.clock.advance(10 * SECOND_MS);
    await compareWithServer(device, `device ${index} after a restart`);
    device.kill();
  }
  return violations.map((violation) => `seed ${seed}: ${violation}`);
}

const firstSeeds = Array.from(
  { length: RUN_COUNT / RUNS_PER_TEST },
  (_, index) => index * RUNS_PER_TEST,
);

test.each(firstSeeds)(
  `three devices end the same and keep every saved record, in ${RUNS_PER_TEST} runs from seed %i`,
  async (firstSeed) => {
    const violations: string[] = [];
    for (let seed = firstSeed; seed < firstSeed + RUNS_PER_TEST; seed++) {
      violations.push(...(await findViolations(seed)));
    }
    expect(violations).toEqual([]);
  },
);
