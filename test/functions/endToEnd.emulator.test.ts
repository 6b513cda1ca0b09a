import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  type Auth,
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  type DocumentReference,
  type Firestore,
  getFirestore,
  onSnapshot,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions, getFunctions } from 'firebase/functions';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulators';
import { callFunction } from '../../src/adapters/firebase/callFunction';
import { getMembershipId } from '../../src/domain/family/membership';
import { COLLECTIONS } from '../../src/domain/server/collections';
import { RefusalError } from '../../src/domain/server/refusal';
import { BABY_PROFILE, buildUserDocument } from '../support/buildDocuments';

interface Account {
  userId: string;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

async function createAccount(): Promise<Account> {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, EMULATOR_PORTS.functions);

  const { user } = await createUserWithEmailAndPassword(
    auth,
    `${randomUUID()}@example.com`,
    randomUUID(),
  );
  await setDoc(doc(firestore, COLLECTIONS.users, user.uid), buildUserDocument(user.uid));
  return { userId: user.uid, auth, firestore, functions };
}

function waitForNewDisplayName(
  membership: DocumentReference,
  previousName: string,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const unsubscribe = onSnapshot(
      membership,
      (snapshot) => {
        if (snapshot.get('displayName') === previousName) return;
        unsubscribe();
        resolve(snapshot.get('displayName'));
      },
      reject,
    );
  });
}

const babyId = randomUUID();
let owner: Account;

beforeAll(async () => {
  owner = await createAccount();
  await callFunction(owner.functions, 'createBaby', {
    babyId,
    profile: BABY_PROFILE,
    displayName: 'Sam',
  });
});
afterAll(() => Promise.all(getApps().map(deleteApp)));

test('a second account joins through the client SDK', async () => {
  const invitee = await createAccount();
  const { code } = await callFunction(owner.functions, 'createInvite', { babyId });

  const { membership } = await callFunction(invitee.functions, 'joinWithInvite', {
    code,
    displayName: 'Alex',
  });

  expect(membership).toMatchObject({ babyId, userId: invitee.userId, role: 'member' });
});

test('a refusal reaches the client as a RefusalError with its reason', async () => {
  const call = callFunction(owner.functions, 'leaveBaby', { babyId });
  await expect(call).rejects.toBeInstanceOf(RefusalError);
  await expect(call).rejects.toMatchObject({ reason: 'last-owner' });
});

test('a missing token stays an SDK error, so that the caller keeps its edit and retries', async () => {
  const { auth, functions } = await createAccount();
  await auth.signOut();
  await expect(callFunction(functions, 'leaveBaby', { babyId })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('the token of a deleted account cannot create a baby', async () => {
  const { functions } = await createAccount();
  await callFunction(functions, 'requestDeletion', {});

  const call = callFunction(functions, 'createBaby', {
    babyId: randomUUID(),
    profile: BABY_PROFILE,
    displayName: 'Sam',
  });

  await expect(call).rejects.toMatchObject({ reason: 'account-deleted' });
});

test("a changed display name reaches the user's memberships", async () => {
  const { firestore, userId } = owner;
  const membership = doc(firestore, COLLECTIONS.memberships, getMembershipId(babyId, userId));

  await updateDoc(doc(firestore, COLLECTIONS.users, userId), { displayName: 'Samira' });

  expect(await waitForNewDisplayName(membership, 'Sam')).toBe('Samira');
});
