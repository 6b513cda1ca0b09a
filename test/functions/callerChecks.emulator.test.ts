import { randomUUID } from 'node:crypto';

import type { CallableName, CallableRequests } from '../../src/domain/server/callables';
import { BABY_PROFILE } from '../support/buildDocuments';
import { buildEvent } from '../support/buildEvent';
import { FIXTURE_CONTENT } from '../support/eventFixtures';
import { createTestServer, expectRefusal } from './testServer';

const server = createTestServer();
let babyId: string;
let ownerId: string;

beforeEach(async () => {
  ({ babyId, ownerId } = await server.createFamily());
});
afterAll(server.close);

const ACTIVE_USER_CALLABLES: CallableName[] = [
  'createBaby',
  'createInvite',
  'joinWithInvite',
  'removeMember',
  'leaveBaby',
  'deleteBaby',
  'applyEdit',
];
const ALL_CALLABLES: CallableName[] = [...ACTIVE_USER_CALLABLES, 'requestDeletion'];

function buildRequests(): CallableRequests {
  return {
    createBaby: { babyId: randomUUID(), profile: BABY_PROFILE, displayName: 'Sam' },
    createInvite: { babyId },
    joinWithInvite: { code: 'ABC234', displayName: 'Sam' },
    removeMember: { babyId, userId: 'member' },
    leaveBaby: { babyId },
    deleteBaby: { babyId },
    requestDeletion: {},
    applyEdit: {
      operation: 'create',
      event: buildEvent({ ...FIXTURE_CONTENT, babyId, createdBy: ownerId }),
    },
  };
}

test.each(ACTIVE_USER_CALLABLES)("%s refuses a deleted user's unexpired token", async (name) => {
  await server.callAs(ownerId, 'requestDeletion', {});
  await expectRefusal(server.callAs(ownerId, name, buildRequests()[name]), 'account-deleted');
});

test.each(ALL_CALLABLES)('%s rejects a signed-out caller', async (name) => {
  await expect(server.callAs(null, name, buildRequests()[name])).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test.each(ALL_CALLABLES)('%s refuses an unknown field', async (name) => {
  const request = { ...buildRequests()[name], role: 'owner' };
  await expectRefusal(server.callAs(ownerId, name, request), 'invalid-request');
});

test.each([null, {}, { babyId: 7 }, { babyId: 'baby/careEvents/event' }, { babyId: 'baby_user' }])(
  'the malformed request %j is refused',
  async (request) => {
    await expectRefusal(server.callAs(ownerId, 'leaveBaby', request), 'invalid-request');
  },
);
