import { collection, doc, type Query, query, where } from 'firebase/firestore';

import { getErrorCode } from '../../domain/account/requestError';
import type { Baby } from '../../domain/family/baby';
import type { Membership } from '../../domain/family/membership';
import type {
  CallableName,
  CallableRequests,
  CallableResponses,
} from '../../domain/server/callables';
import { COLLECTIONS } from '../../domain/server/collections';
import type {
  BabyDocument,
  InviteDocument,
  MembershipDocument,
} from '../../domain/server/documents';
import type { FamilyServer } from '../../ports/familyServer';
import type { BackendContext } from './backendContext';
import { callFunction } from './callFunction';
import { commitWhileOnline, observeDocument, observeQuery } from './confirmedAccess';
import { throwRequestError } from './requestErrors';

function sortByJoinTime(memberships: readonly Membership[]): Membership[] {
  return [...memberships].sort((first, second) => first.joinedAt - second.joinedAt);
}

export function createFamilyServer({
  userId,
  getFirestore,
  getFunctions,
}: BackendContext): FamilyServer {
  function sendRequest<Name extends CallableName>(
    name: Name,
    request: CallableRequests[Name],
  ): Promise<CallableResponses[Name]> {
    return callFunction(getFunctions(), name, request).catch(throwRequestError);
  }

  function queryMemberships(field: 'userId' | 'babyId', id: string): Query {
    return query(collection(getFirestore(), COLLECTIONS.memberships), where(field, '==', id));
  }

  return {
    subscribeToBabyIds: ({ onValue, onError }) =>
      observeQuery<MembershipDocument>(queryMemberships('userId', userId), {
        onValue: (memberships) => onValue(sortByJoinTime(memberships).map(({ babyId }) => babyId)),
        onError,
      }),
    subscribeToFamily(babyId, { onValue, onError }) {
      let baby: Baby | null = null;
      let members: Membership[] | null = null;
      function emitFamily(): void {
        if (baby && members) onValue({ baby, members });
      }
      const subscriptions = [
        observeDocument<BabyDocument>(doc(getFirestore(), COLLECTIONS.babies, babyId), {
          onValue(document) {
            baby = document;
            emitFamily();
          },
          onError,
        }),
        observeQuery<MembershipDocument>(queryMemberships('babyId', babyId), {
          onValue(memberships) {
            members = sortByJoinTime(memberships);
            emitFamily();
          },
          onError,
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    subscribeToInvite: (code, { onValue, onError }) =>
      observeDocument<InviteDocument>(doc(getFirestore(), COLLECTIONS.invites, code), {
        onValue: (invite) => onValue({ isUnused: invite?.usedBy === null }),
        // The rules deny reading an invite that the server has deleted.
        onError: (error) =>
          getErrorCode(error) === 'permission-denied'
            ? onValue({ isUnused: false })
            : onError(error),
      }),
    async createBaby(babyId, profile, displayName) {
      const { baby, membership } = await sendRequest('createBaby', {
        babyId,
        profile,
        displayName,
      });
      return { baby, members: [membership] };
    },
    updateBaby: (babyId, profile) =>
      commitWhileOnline(getFirestore(), (transaction) =>
        transaction.update(doc(getFirestore(), COLLECTIONS.babies, babyId), profile),
      ),
    createInvite: (babyId) => sendRequest('createInvite', { babyId }),
    async joinWithInvite(code, displayName) {
      const { baby, membership } = await sendRequest('joinWithInvite', { code, displayName });
      return { baby, members: [membership] };
    },
    async removeMember(babyId, memberUserId) {
      await sendRequest('removeMember', { babyId, userId: memberUserId });
    },
    async leaveBaby(babyId) {
      await sendRequest('leaveBaby', { babyId });
    },
    async deleteBaby(babyId) {
      await sendRequest('deleteBaby', { babyId });
    },
  };
}
