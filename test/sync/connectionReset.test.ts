import { disableNetwork, type Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import { createEventServer } from '../../src/adapters/firebase/eventServer';
import { HOUR_MS } from '../../src/domain/time/units';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));
jest.mock('firebase/functions', () => ({}));

const createServer = () =>
  createEventServer({
    userId: 'mom',
    getFirestore: () => ({}) as Firestore,
    getFunctions: () => ({}) as Functions,
  });

beforeEach(() => jest.clearAllMocks());

test('twins that reconnect together share one reset', async () => {
  const server = createServer();
  await Promise.all([server.resetConnection(0), server.resetConnection(0)]);
  expect(disableNetwork).toHaveBeenCalledTimes(1);
});

test("one twin's periodic reset does not interrupt the other's attempt", async () => {
  const server = createServer();
  await server.resetConnection(HOUR_MS);
  await server.resetConnection(HOUR_MS);
  expect(disableNetwork).toHaveBeenCalledTimes(1);
});

test('a reconnect resets even directly after a periodic reset', async () => {
  const server = createServer();
  await server.resetConnection(HOUR_MS);
  await server.resetConnection(0);
  expect(disableNetwork).toHaveBeenCalledTimes(2);
});
