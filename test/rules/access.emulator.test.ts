import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { COLLECTIONS } from '../../src/domain/server/collections';
import {
  buildBabyDocument,
  buildDeletionRequestDocument,
  buildInviteDocument,
  buildMembershipDocument,
  buildSettingsDocument,
  buildUserDocument,
} from '../support/buildDocuments';
import {
  BABY_ID,
  buildEventDocument,
  type Caller,
  CALLERS,
  type Client,
  createRulesEnvironment,
  EVENTS_PATH,
  isAllowed,
  type RulesEnvironment,
} from './rulesEnvironment';

const OPERATION_NAMES = ['get', 'list', 'create', 'update', 'delete'] as const;
type OperationName = (typeof OPERATION_NAMES)[number];

interface AccessCase {
  path: string;
  data: object;
  /** A change that is valid in itself, so that only the caller's identity decides. */
  change: object;
  /** An operation that is absent is denied to every caller. */
  allowed: Partial<Record<OperationName, Caller[]>>;
}

const OPERATIONS: Record<
  OperationName,
  (client: Client, accessCase: AccessCase) => Promise<unknown>
> = {
  get: (client, { path }) => getDocFromServer(doc(client, path)),
  list: (client, { path }) => getDocsFromServer(doc(client, path).parent),
  create: (client, { path, data }) => setDoc(doc(client, path), data),
  update: (client, { path, change }) => updateDoc(doc(client, path), change),
  delete: (client, { path }) => deleteDoc(doc(client, path)),
};

const FAMILY: Caller[] = ['owner', 'member'];

function buildEventCase(creator: Caller, writers: Caller[]): AccessCase {
  const id = `by-${creator}`;
  return {
    path: `${EVENTS_PATH}/${id}`,
    data: buildEventDocument(id, creator),
    change: buildEventDocument(id, creator, { updatedAt: Date.now() }),
    allowed: { get: FAMILY, list: FAMILY, create: writers, update: writers },
  };
}

function buildSettingsCase(user: Caller, writers: Caller[]): AccessCase {
  return {
    path: `reminderSettings/baby_${user}`,
    data: buildSettingsDocument(BABY_ID, user),
    change: { feedOn: false },
    allowed: { get: [user], create: writers, update: writers },
  };
}

const ACCESS_CASES: AccessCase[] = [
  {
    path: 'users/member',
    data: buildUserDocument('member'),
    change: { displayName: 'Alex' },
    allowed: { get: ['member'], create: ['member'], update: ['member'] },
  },
  {
    path: 'babies/baby',
    data: buildBabyDocument(BABY_ID, 'owner'),
    change: { name: 'Nora' },
    allowed: { get: FAMILY, update: ['owner'] },
  },
  buildEventCase('owner', ['owner']),
  buildEventCase('member', ['member']),
  buildEventCase('removed', []),
  {
    path: 'memberships/baby_member',
    data: buildMembershipDocument(BABY_ID, 'member', 'member'),
    change: { role: 'owner' },
    allowed: { get: FAMILY },
  },
  {
    path: 'invites/ABC234',
    data: buildInviteDocument('ABC234', BABY_ID, 'owner'),
    change: { usedBy: 'nonMember' },
    allowed: { get: ['owner'] },
  },
  buildSettingsCase('member', ['member']),
  buildSettingsCase('removed', []),
  {
    path: 'deletionRequests/removed',
    data: buildDeletionRequestDocument('removed'),
    change: { status: 'done' },
    allowed: { get: ['removed'] },
  },
  {
    path: 'rateLimits/member',
    data: { failureCount: 10 },
    change: { failureCount: 0 },
    allowed: {},
  },
  { path: 'babyDeletions/baby', data: { requestedAt: 1 }, change: { requestedAt: 2 }, allowed: {} },
  { path: 'purgeLogs/baby', data: { eventIds: ['event'] }, change: { eventIds: [] }, allowed: {} },
  { path: 'plans/owner', data: { plan: 'free' }, change: { plan: 'premium' }, allowed: {} },
];

let rules: RulesEnvironment;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.close());

async function findAllowedCallers(
  runOperation: (client: Client) => Promise<unknown>,
): Promise<Caller[]> {
  const allowedCallers: Caller[] = [];
  for (const caller of CALLERS) {
    if (await isAllowed(runOperation(rules.getClient(caller)))) allowedCallers.push(caller);
  }
  return allowedCallers;
}

test('the access cases cover every collection', () => {
  const coveredCollections = ACCESS_CASES.map(({ path }) => path.split('/').at(-2));
  expect(coveredCollections).toEqual(expect.arrayContaining(Object.values(COLLECTIONS)));
});

describe.each(ACCESS_CASES)('$path', (accessCase) => {
  const { path, data, allowed } = accessCase;
  const expectations = OPERATION_NAMES.map((name) => [name, allowed[name] ?? []] as const);
  afterAll(() => rules.seedDocuments({ [path]: data }));

  test.each(expectations)('%s is allowed for %j', async (name, expectedCallers) => {
    const initialState = { [path]: name === 'create' ? null : data };
    await rules.seedDocuments(initialState);

    const allowedCallers = await findAllowedCallers(async (client) => {
      await OPERATIONS[name](client, accessCase);
      await rules.seedDocuments(initialState);
    });

    expect(allowedCallers).toEqual(expectedCallers);
  });
});

describe('membership reads', () => {
  test.each([
    ['babyId', BABY_ID, FAMILY],
    ['userId', 'member', ['member']],
    ['userId', 'removed', ['removed']],
    ['role', 'owner', []],
  ])('a query for %s == %s is allowed for %j', async (field, value, expectedCallers) => {
    const allowedCallers = await findAllowedCallers((client) =>
      getDocsFromServer(query(collection(client, 'memberships'), where(field, '==', value))),
    );
    expect(allowedCallers).toEqual(expectedCallers);
  });

  test('a removed member can confirm that their membership is gone', async () => {
    const snapshot = await getDocFromServer(
      doc(rules.getClient('removed'), 'memberships/baby_removed'),
    );
    expect(snapshot.exists()).toBe(false);
  });
});

test.each(['removed', 'nonMember'])('no caller can create a membership for %s', async (userId) => {
  const membership = buildMembershipDocument(BABY_ID, userId, 'owner');
  const allowedCallers = await findAllowedCallers((client) =>
    setDoc(doc(client, 'memberships', membership.id), membership),
  );
  expect(allowedCallers).toEqual([]);
});

test('no caller can query the events of all babies', async () => {
  const allowedCallers = await findAllowedCallers((client) =>
    getDocsFromServer(collectionGroup(client, 'careEvents')),
  );
  expect(allowedCallers).toEqual([]);
});
