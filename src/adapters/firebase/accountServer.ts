import { doc, type DocumentReference } from 'firebase/firestore';

import { COLLECTIONS } from '../../domain/server/collections';
import { addSchemaVersion, type UserDocument } from '../../domain/server/documents';
import type { AccountServer } from '../../ports/accountServer';
import type { BackendContext } from './backendContext';
import { callFunction } from './callFunction';
import { commitWhileOnline, observeDocument } from './confirmedAccess';
import { throwRequestError } from './requestErrors';

export function createAccountServer({
  userId,
  getFirestore,
  getFunctions,
}: BackendContext): AccountServer {
  function getProfileReference(): DocumentReference {
    return doc(getFirestore(), COLLECTIONS.users, userId);
  }

  function saveProfile(
    displayName: string,
    { shouldRename }: { shouldRename: boolean },
  ): Promise<void> {
    const reference = getProfileReference();
    const profile: UserDocument = addSchemaVersion({
      id: userId,
      authSubject: userId,
      displayName,
      createdAt: Date.now(),
    });
    return commitWhileOnline(getFirestore(), async (transaction) => {
      const stored = await transaction.get(reference);
      if (!stored.exists()) transaction.set(reference, profile);
      else if (shouldRename) transaction.update(reference, { displayName });
    });
  }

  return {
    subscribeToAccount({ onValue, onError }) {
      const subscriptions = [
        observeDocument(doc(getFirestore(), COLLECTIONS.deletionRequests, userId), {
          onValue(request) {
            if (request) onValue({ status: 'deleted' });
          },
          onError,
        }),
        observeDocument<UserDocument>(getProfileReference(), {
          onValue: (profile) =>
            onValue(
              profile
                ? { status: 'active', displayName: profile.displayName }
                : { status: 'missing' },
            ),
          onError,
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    createProfile: (displayName) => saveProfile(displayName, { shouldRename: false }),
    updateDisplayName: (displayName) => saveProfile(displayName, { shouldRename: true }),
    async requestDeletion() {
      await callFunction(getFunctions(), 'requestDeletion', {}).catch(throwRequestError);
    },
  };
}
