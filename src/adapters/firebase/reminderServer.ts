import { doc, type DocumentReference, runTransaction } from 'firebase/firestore';

import { getMembershipId } from '../../domain/family/membership';
import { COLLECTIONS } from '../../domain/server/collections';
import { addSchemaVersion, type ReminderSettingsDocument } from '../../domain/server/documents';
import type { ReminderServer, ServerSettings } from '../../ports/reminderServer';
import type { BackendContext } from './backendContext';
import { observeDocument } from './confirmedAccess';

function toServerSettings(document?: ReminderSettingsDocument | null): ServerSettings | null {
  if (!document) return null;
  const { feedOn, feedLeadMin, feedMethod, medOn, mutedMedicines, pushToken, updatedAt } = document;
  return {
    settings: { feedOn, feedLeadMin, feedMethod, medOn, mutedMedicines },
    pushToken,
    updatedAt,
  };
}

export function createReminderServer({ userId, getFirestore }: BackendContext): ReminderServer {
  function getReference(babyId: string): DocumentReference {
    return doc(getFirestore(), COLLECTIONS.reminderSettings, getMembershipId(babyId, userId));
  }

  function toDocument(
    babyId: string,
    { settings, pushToken, updatedAt }: ServerSettings,
  ): ReminderSettingsDocument {
    return addSchemaVersion({ ...settings, userId, babyId, pushToken, updatedAt });
  }

  return {
    subscribeToSettings: (babyId, { onValue, onError }) =>
      observeDocument<ReminderSettingsDocument>(getReference(babyId), {
        onValue: (document) => onValue(toServerSettings(document)),
        onError,
      }),
    updateSettings: (babyId, getNext) =>
      runTransaction(getFirestore(), async (transaction) => {
        const snapshot = await transaction.get(getReference(babyId));
        const stored = toServerSettings(snapshot.data() as ReminderSettingsDocument | undefined);
        const next = getNext(stored);
        transaction.set(snapshot.ref, toDocument(babyId, next));
        return next;
      }),
  };
}
