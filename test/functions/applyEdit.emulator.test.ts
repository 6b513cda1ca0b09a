import { randomUUID } from 'node:crypto';

import type { CareEvent } from '../../src/domain/events/careEvent';
import type { CallableResponses } from '../../src/domain/server/callables';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import type { StoredEvent } from '../../functions/src/database';
import { EVENT_LIMITS } from '../../src/domain/events/eventLimits';
import { buildEvent } from '../support/buildEvent';
import {
  applyOverrides,
  buildPauses,
  FIXTURE_CONTENT,
  INVALID_EVENT_FIXTURES,
  VALID_EVENT_FIXTURES,
} from '../support/eventFixtures';
import { createTestServer, expectRefusal } from './testServer';

const server = createTestServer();
let babyId: string;
let ownerId: string;
let memberId: string;

beforeAll(async () => {
  ({ babyId, ownerId } = await server.createFamily());
  memberId = await server.addMember(babyId);
});
afterAll(server.close);

function buildMemberEvent(fields: Partial<CareEvent> = {}): CareEvent {
  return buildEvent({ ...FIXTURE_CONTENT, babyId, createdBy: memberId, ...fields });
}

async function storeOwnerEvent(updatedAt = Date.now() - MINUTE_MS): Promise<CareEvent> {
  const event = buildEvent({
    ...FIXTURE_CONTENT,
    babyId,
    createdBy: ownerId,
    updatedAt,
    opId: 'm',
  });
  await server.storeEvents([event], Date.now() - MINUTE_MS);
  return event;
}

function editEvent(event: CareEvent, fields: Partial<CareEvent> = {}): CareEvent {
  return {
    ...event,
    note: 'Edited',
    updatedAt: event.updatedAt + 1,
    opId: randomUUID(),
    ...fields,
  };
}

function sendEdit(
  operation: 'create' | 'update',
  event: object,
  callerId = memberId,
): Promise<CallableResponses['applyEdit']> {
  return server.callAs(callerId, 'applyEdit', { operation, event });
}

async function readEvent({ id }: CareEvent): Promise<StoredEvent | undefined> {
  return (await server.database.getEvents(babyId).doc(id).get()).data();
}

describe('the fixtures shared with the rules', () => {
  test.each(VALID_EVENT_FIXTURES)('accepts an event with %s', async (_description, overrides) => {
    const event = applyOverrides(buildMemberEvent(), overrides);
    expect(await sendEdit('create', event)).toMatchObject({ outcome: 'applied', event });
  });

  test.each(INVALID_EVENT_FIXTURES)('refuses an event with %s', async (_description, overrides) => {
    await expectRefusal(
      sendEdit('create', applyOverrides(buildMemberEvent(), overrides)),
      'invalid-request',
    );
  });
});

test('stores an event with more pauses than the rules can check', async () => {
  const event = buildMemberEvent({ pauses: buildPauses(EVENT_LIMITS.maxPauseCount) });
  await sendEdit('create', event);
  expect(await readEvent(event)).toMatchObject(event);
});

describe("a member's edit of the owner's event", () => {
  test('is stored with its author', async () => {
    const edit = editEvent(await storeOwnerEvent());
    await sendEdit('update', edit);
    expect(await readEvent(edit)).toMatchObject({ ...edit, updatedBy: memberId, schemaVersion: 1 });
  });

  test('advances syncedAt, so that other devices receive it', async () => {
    const edit = editEvent(await storeOwnerEvent());
    const { serverTime } = await sendEdit('update', edit);
    expect((await readEvent(edit))?.syncedAt.toMillis()).toBeGreaterThanOrEqual(serverTime);
  });

  test('can soft-delete it', async () => {
    const edit = editEvent(await storeOwnerEvent(), { deleted: true });
    await sendEdit('update', edit);
    expect(await readEvent(edit)).toMatchObject({ deleted: true });
  });

  test.each(['create', 'update'] as const)('cannot change createdBy with %s', async (operation) => {
    const edit = editEvent(await storeOwnerEvent(), { createdBy: memberId });
    await sendEdit(operation, edit);
    expect(await readEvent(edit)).toMatchObject({ createdBy: ownerId });
  });
});

describe('conflicts', () => {
  test('a replay is a duplicate', async () => {
    const edit = editEvent(await storeOwnerEvent());
    await sendEdit('update', edit);
    expect(await sendEdit('update', edit)).toMatchObject({ outcome: 'duplicate' });
  });

  test('a stale edit is superseded by the stored version', async () => {
    const event = await storeOwnerEvent();
    const response = await sendEdit('update', editEvent(event, { updatedAt: event.updatedAt - 1 }));
    expect(response).toMatchObject({ outcome: 'superseded', event });
  });

  test.each(['ab', 'ba'])(
    'of tied edits sent in the order %s, the higher opId wins',
    async (opIds) => {
      const event = await storeOwnerEvent();
      for (const opId of opIds) await sendEdit('update', editEvent(event, { opId }));
      expect(await readEvent(event)).toMatchObject({ opId: 'b' });
    },
  );

  test('an earlier edit does not undo a delete', async () => {
    const event = await storeOwnerEvent();
    await sendEdit('update', editEvent(event, { deleted: true, updatedAt: Date.now() }));
    await sendEdit('update', editEvent(event));
    expect(await readEvent(event)).toMatchObject({ deleted: true });
  });

  test('a later edit restores a deleted event', async () => {
    const event = await storeOwnerEvent();
    await sendEdit('update', editEvent(event, { deleted: true }));
    await sendEdit('update', editEvent(event, { updatedAt: Date.now() }));
    expect(await readEvent(event)).toMatchObject({ deleted: false });
  });
});

describe('a wrong device clock', () => {
  test.each([
    ['90 s fast', 90 * SECOND_MS],
    ['a day slow', -DAY_MS],
  ])('%s keeps its updatedAt', async (_description, offsetMs) => {
    const event = buildMemberEvent({ updatedAt: Date.now() + offsetMs });
    await sendEdit('create', event);
    expect(await readEvent(event)).toMatchObject(event);
  });

  test('a day fast has its updatedAt clamped to server time', async () => {
    const deviceTime = Date.now() + DAY_MS;
    const event = buildMemberEvent({ startAt: deviceTime, updatedAt: deviceTime });
    const { serverTime } = await sendEdit('create', event);
    expect(await readEvent(event)).toMatchObject({ ...event, updatedAt: serverTime });
  });

  test('a clamped edit still supersedes a version from a clock that is 90 s fast', async () => {
    const event = await storeOwnerEvent(Date.now() + 90 * SECOND_MS);
    const response = await sendEdit('update', editEvent(event, { updatedAt: Date.now() + DAY_MS }));
    expect(response.outcome).toBe('applied');
  });

  test('a replay of a clamped edit is a duplicate', async () => {
    const event = buildMemberEvent({ updatedAt: Date.now() + DAY_MS });
    await sendEdit('create', event);
    expect(await sendEdit('create', event)).toMatchObject({ outcome: 'duplicate' });
  });
});

describe('a device that was away for 31 days', () => {
  const queuedAt = Date.now() - 31 * DAY_MS;

  test.each(['create', 'update'] as const)(
    'cannot bring a purged event back with %s',
    async (operation) => {
      const event = buildMemberEvent({ updatedAt: queuedAt });
      await server.storeEvents([editEvent(event, { deleted: true })], queuedAt);
      await server.runPurge();

      expect(await sendEdit(operation, event)).toMatchObject({ outcome: 'gone' });
      expect(await readEvent(event)).toBeUndefined();
    },
  );

  test('delivers a create that the server never had', async () => {
    const response = await sendEdit('create', buildMemberEvent({ updatedAt: queuedAt }));
    expect(response.outcome).toBe('applied');
  });
});

describe('a caller outside the family', () => {
  test('who was removed cannot send a queued edit', async () => {
    const event = await storeOwnerEvent();
    const userId = await server.addMember(babyId);
    await server.callAs(ownerId, 'removeMember', { babyId, userId });

    expect(await sendEdit('update', editEvent(event), userId)).toMatchObject({
      outcome: 'not-member',
    });
    expect(await readEvent(event)).toMatchObject(event);
  });

  test('who owns another baby learns nothing about the event', async () => {
    const otherFamily = await server.createFamily();
    const response = await sendEdit('update', await storeOwnerEvent(), otherFamily.ownerId);
    expect(response).toMatchObject({ outcome: 'not-member', event: null });
  });
});

test('an edit keeps a field that a later release added to the event', async () => {
  const event = await storeOwnerEvent();
  const reference = server.database.getEvents(babyId).doc(event.id);
  await reference.update('temperatureC', 37.2);

  await sendEdit('update', editEvent(event));

  expect((await reference.get()).data()).toMatchObject({ note: 'Edited', temperatureC: 37.2 });
});
