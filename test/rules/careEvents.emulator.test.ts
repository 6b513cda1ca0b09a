import { randomUUID } from 'node:crypto';

import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  type QueryConstraint,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import type { CareEvent } from '../../src/domain/events/careEvent';
import { EVENT_LIMITS } from '../../src/domain/events/eventLimits';
import { MAX_CLOCK_LEAD_MS } from '../../src/domain/events/eventVersion';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import {
  applyOverrides,
  buildPauses,
  INVALID_EVENT_FIXTURES,
  LARGEST_CONTENT,
  VALID_EVENT_FIXTURES,
} from '../support/eventFixtures';
import {
  buildEventDocument,
  createRulesEnvironment,
  EVENTS_PATH,
  isAllowed,
  type RulesEnvironment,
} from './rulesEnvironment';

let rules: RulesEnvironment;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.close());

function canCreate(overrides: Record<string, unknown>): Promise<boolean> {
  const data = applyOverrides(buildEventDocument(randomUUID(), 'member'), overrides);
  return isAllowed(setDoc(doc(rules.getClient('member'), EVENTS_PATH, String(data.id)), data));
}

describe('the fixtures shared with applyEdit', () => {
  test.each(VALID_EVENT_FIXTURES)('accepts an event with %s', async (_description, overrides) => {
    expect(await canCreate(overrides)).toBe(true);
  });

  test.each(INVALID_EVENT_FIXTURES)('denies an event with %s', async (_description, overrides) => {
    expect(await canCreate(overrides)).toBe(false);
  });
});

describe('create', () => {
  test.each([
    ['a syncedAt from the device', { syncedAt: Timestamp.now() }],
    ['no syncedAt', { syncedAt: undefined }],
    ['a forged updatedBy', { updatedBy: 'owner' }],
    ['the id of another baby', { babyId: 'other' }],
    ['an unknown schemaVersion', { schemaVersion: 2 }],
    ['more pauses than the rules can check', { pauses: buildPauses(9) }],
  ])('denies a document with %s', async (_description, overrides) => {
    expect(await canCreate(overrides)).toBe(false);
  });

  test('denies an id that differs from the document id', async () => {
    const reference = doc(rules.getClient('member'), EVENTS_PATH, 'first');
    expect(await isAllowed(setDoc(reference, buildEventDocument('second', 'member')))).toBe(false);
  });

  test.each([
    ['90 s fast', 90 * SECOND_MS],
    ['fast by the maximum lead', MAX_CLOCK_LEAD_MS],
    ['a day slow', -DAY_MS],
  ])('accepts a version from a clock that is %s', async (_description, offsetMs) => {
    expect(await canCreate({ updatedAt: Date.now() + offsetMs })).toBe(true);
  });

  test('denies a version beyond the maximum clock lead', async () => {
    expect(await canCreate({ updatedAt: Date.now() + MAX_CLOCK_LEAD_MS + MINUTE_MS })).toBe(false);
  });
});

describe('a create that was queued for 31 days', () => {
  const updatedAt = Date.now() - 31 * DAY_MS;
  beforeAll(() => rules.seedDocuments({ 'purgeLogs/baby': { eventIds: ['purged'] } }));

  test('is denied when the event has been purged', async () => {
    expect(await canCreate({ id: 'purged', updatedAt })).toBe(false);
  });

  test('is accepted when the server never had the event', async () => {
    expect(await canCreate({ id: 'never-sent', updatedAt })).toBe(true);
  });
});

describe('update', () => {
  const storedAt = Date.now() - MINUTE_MS;
  const newerVersion = { updatedAt: storedAt + 1, opId: 'a' };

  async function canMemberUpdate(creatorId: string, fields: Partial<CareEvent>): Promise<boolean> {
    const id = randomUUID();
    const path = `${EVENTS_PATH}/${id}`;
    await rules.seedDocuments({
      [path]: buildEventDocument(id, creatorId, { updatedAt: storedAt, opId: 'm' }),
    });
    return isAllowed(
      updateDoc(doc(rules.getClient('member'), path), buildEventDocument(id, 'member', fields)),
    );
  }

  test.each([
    ['a newer version', newerVersion],
    ['a tie with a higher opId', { updatedAt: storedAt, opId: 'z' }],
    ['a soft delete', { ...newerVersion, deleted: true }],
    ['the largest event', { ...newerVersion, ...LARGEST_CONTENT }],
  ])('accepts %s from the creator', async (_description, fields) => {
    expect(await canMemberUpdate('member', fields)).toBe(true);
  });

  test.each([
    ['a stale version', { updatedAt: storedAt - 1, opId: 'z' }],
    ['a replay', { updatedAt: storedAt, opId: 'm' }],
    ['a tie with a lower opId', { updatedAt: storedAt, opId: 'a' }],
    ['a changed createdBy', { ...newerVersion, createdBy: 'owner' }],
    ['an out-of-range value', { ...newerVersion, amountMl: 501 }],
  ])('denies %s from the creator', async (_description, fields) => {
    expect(await canMemberUpdate('member', fields)).toBe(false);
  });

  test.each(['owner', 'member'])(
    "denies a write to another member's event with createdBy %s",
    async (createdBy) => {
      expect(await canMemberUpdate('owner', { ...newerVersion, createdBy })).toBe(false);
    },
  );
});

describe('an import batch', () => {
  function canCreateBatch(events: (Partial<CareEvent> & { id: string })[]): Promise<boolean> {
    const client = rules.getClient('member');
    const batch = writeBatch(client);
    for (const event of events) {
      const fields = { ...event, updatedAt: EVENT_LIMITS.minInstant };
      batch.set(doc(client, EVENTS_PATH, event.id), buildEventDocument(event.id, 'member', fields));
    }
    return isAllowed(batch.commit());
  }

  test('of 300 events stays within the lookup and expression limits', async () => {
    const events = Array.from({ length: 299 }, () => ({ id: randomUUID() }));
    expect(await canCreateBatch([...events, { ...LARGEST_CONTENT, id: 'largest' }])).toBe(true);
  });

  test('writes nothing when one of its events is refused', async () => {
    await canCreateBatch([{ id: 'valid' }, { id: 'invalid', amountMl: 0 }]);
    const snapshot = await getDocFromServer(doc(rules.getClient('owner'), EVENTS_PATH, 'valid'));
    expect(snapshot.exists()).toBe(false);
  });
});

test.each<[string, QueryConstraint[]]>([
  [
    'sync cursor',
    [
      where('syncedAt', '>', Timestamp.fromMillis(Date.now() + DAY_MS)),
      orderBy('syncedAt'),
      orderBy(documentId()),
    ],
  ],
  [
    'start range',
    [
      where('startAt', '>=', Date.now() - DAY_MS),
      where('startAt', '<', Date.now()),
      orderBy('startAt', 'desc'),
    ],
  ],
  ['type', [where('type', '==', 'development')]],
])('a member can query events by %s', async (_description, constraints) => {
  const events = collection(rules.getClient('member'), EVENTS_PATH);
  expect(await isAllowed(getDocsFromServer(query(events, ...constraints)))).toBe(true);
});
