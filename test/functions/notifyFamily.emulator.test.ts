import { Query } from 'firebase-admin/firestore';

import { createLocalPushGateway, type LocalPushGateway } from '../../dev/push/localPushGateway';
import { createFunctions } from '../../functions/src/createFunctions';
import type { EventChange } from '../../functions/src/events/notifyFamily';
import { getMembershipId } from '../../src/domain/family/membership';
import { DAY_MS } from '../../src/domain/time/units';
import type { PushGateway } from '../../src/ports/pushGateway';
import { createTestServer } from './testServer';

const server = createTestServer();
let babyId: string;
let ownerId: string;
let memberId: string;

beforeEach(async () => {
  ({ babyId, ownerId } = await server.createFamily());
  memberId = await server.addMember(babyId);
});
afterAll(server.close);

async function runTrigger(
  { before, after }: EventChange,
  pushGateway?: PushGateway,
): Promise<void> {
  const { notifyFamily } = createFunctions({ app: server.app, pushGateway });
  const data = { before: { data: () => before }, after: { data: () => after } };
  await notifyFamily.run({ data } as unknown as Parameters<typeof notifyFamily.run>[0]);
}

async function recordPushCalls(change: EventChange): Promise<LocalPushGateway['calls']> {
  const pushGateway = createLocalPushGateway();
  await runTrigger(change, pushGateway);
  return pushGateway.calls;
}

function buildOwnerWrite(ageDays: number): EventChange['after'] {
  return { babyId, updatedBy: ownerId, startAt: Date.now() - ageDays * DAY_MS };
}

test('notifies the devices of the other members only', async () => {
  expect(await recordPushCalls({ after: buildOwnerWrite(0) })).toEqual([
    { babyId, pushTokens: [`token-${memberId}`] },
  ]);
});

test('notifies when a recent event is moved into the past', async () => {
  expect(
    await recordPushCalls({ before: buildOwnerWrite(0), after: buildOwnerWrite(20) }),
  ).toHaveLength(1);
});

test('skips a member without a push token', async () => {
  await server.database.reminderSettings
    .doc(getMembershipId(babyId, memberId))
    .update({ pushToken: null });
  expect(await recordPushCalls({ after: buildOwnerWrite(0) })).toEqual([]);
});

test('skips a member who has left', async () => {
  await server.callAs(memberId, 'leaveBaby', { babyId });
  expect(await recordPushCalls({ after: buildOwnerWrite(0) })).toEqual([]);
});

test('ignores a hard delete', async () => {
  expect(await recordPushCalls({ before: buildOwnerWrite(0) })).toEqual([]);
});

describe('runs no query', () => {
  afterEach(() => jest.restoreAllMocks());

  test('for an old, imported event', async () => {
    const runQuery = jest.spyOn(Query.prototype, 'get');
    await runTrigger({ after: buildOwnerWrite(20) }, createLocalPushGateway());
    expect(runQuery).not.toHaveBeenCalled();
  });

  test('without a gateway', async () => {
    const runQuery = jest.spyOn(Query.prototype, 'get');
    await runTrigger({ after: buildOwnerWrite(0) });
    expect(runQuery).not.toHaveBeenCalled();
  });
});
