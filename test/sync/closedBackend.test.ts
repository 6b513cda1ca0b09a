import type { FirebaseClientFactory } from '../../src/adapters/firebase/clients';
import { createServerPorts } from '../../src/adapters/firebase/serverPorts';

jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({ httpsCallable: () => async () => ({ data: null }) }));

const factory: FirebaseClientFactory = {
  createAuth: jest.fn(),
  createFunctions: jest.fn(),
  createFirestore: jest.fn(),
};

test("a closed backend calls no function, which would run with the next account's token", async () => {
  const backend = createServerPorts(factory).openBackend('mom');
  await backend.close();
  await expect(backend.account.requestDeletion()).rejects.toThrow('closed');
});
