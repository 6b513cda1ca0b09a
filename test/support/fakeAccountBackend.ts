import { RequestError } from '../../src/domain/account/requestError';
import { deriveDisplayName, type User } from '../../src/domain/account/user';
import type { BabyProfile } from '../../src/domain/family/baby';
import type { Family } from '../../src/domain/family/family';
import { INVITE_LIFETIME_MS } from '../../src/domain/family/inviteCode';
import { getMembershipId, type Role } from '../../src/domain/family/membership';
import { findSuccessor } from '../../src/domain/family/succession';
import { RefusalError } from '../../src/domain/server/refusal';
import type { AccountRecord, AccountServer } from '../../src/ports/accountServer';
import type { AuthGateway } from '../../src/ports/authGateway';
import type { FamilyServer } from '../../src/ports/familyServer';
import type { ServerObserver } from '../../src/ports/serverObserver';
import { createEmitter } from './fakeDevice';

export const FAKE_PASSWORD = 'correct horse';
const DEFAULT_PROFILE: BabyProfile = { name: 'Mina', birthDate: '2024-01-31', sex: null };

/** One server's accounts and families. Each `connectDevice()` has its own sign-in and link. */
export function createFakeAccountBackend(getTime: () => number = Date.now) {
  const logins = new Map<string, { user: User; password: string }>();
  const records = new Map<string, AccountRecord>();
  const families = new Map<string, Family>();
  const invites = new Map<string, { babyId: string; expiresAt: number; isUsed: boolean }>();
  const changes = createEmitter<void>();

  function addUser(
    displayName: string,
    email = `${displayName.toLowerCase()}@example.com`,
    password = FAKE_PASSWORD,
  ) {
    const user = {
      id: `user-${email.split('@')[0]}`,
      email,
      displayName,
      signInMethod: 'password' as const,
    };
    logins.set(email, { user, password });
    return user;
  }

  function addMember(
    babyId: string,
    { id: userId, displayName }: Pick<User, 'id' | 'displayName'>,
    role: Role = 'member',
  ) {
    const { baby, members } = families.get(babyId)!;
    const member = {
      id: getMembershipId(babyId, userId),
      babyId,
      userId,
      role,
      displayName,
      joinedAt: getTime() + members.length,
    };
    families.set(babyId, { baby, members: [...members, member] });
    changes.emit();
    return { baby, members: [member] };
  }

  function addBaby(
    babyId: string,
    owner: Pick<User, 'id' | 'displayName'>,
    profile: Partial<BabyProfile> = {},
  ) {
    const baby = {
      ...DEFAULT_PROFILE,
      ...profile,
      id: babyId,
      ownerId: owner.id,
      createdAt: getTime() + families.size,
    };
    families.set(babyId, { baby, members: [] });
    return addMember(babyId, owner, 'owner');
  }

  function updateBaby(babyId: string, profile: Partial<BabyProfile>) {
    const { baby, members } = families.get(babyId)!;
    families.set(babyId, { baby: { ...baby, ...profile }, members });
    changes.emit();
  }

  function removeMember(babyId: string, userId: string) {
    const { baby, members } = families.get(babyId)!;
    const successor = baby.ownerId === userId ? findSuccessor(members, userId) : null;
    families.set(babyId, {
      baby: { ...baby, ownerId: successor?.userId ?? baby.ownerId },
      members: members
        .filter((member) => member.userId !== userId)
        .map((member) => (member === successor ? { ...member, role: 'owner' } : member)),
    });
    changes.emit();
  }

  function deleteBaby(babyId: string) {
    families.delete(babyId);
    changes.emit();
  }

  function setRecord(userId: string, record: AccountRecord) {
    records.set(userId, record);
    changes.emit();
  }

  function deleteUser(userId: string) {
    setRecord(userId, { status: 'deleted' });
    for (const babyId of families.keys()) removeMember(babyId, userId);
  }

  function listBabyIds(userId: string) {
    return [...families.values()]
      .filter(({ members }) => members.some((member) => member.userId === userId))
      .map(({ baby }) => baby.id);
  }

  function connectDevice(initialUser: User | null = null) {
    const authChanges = createEmitter<void>();
    let currentUser = initialUser;
    let isOnline = true;
    let areSnapshotsPaused = false;

    function setCurrentUser<Value extends User | null>(user: Value) {
      currentUser = user;
      authChanges.emit();
      return user;
    }

    async function sendRequest<Result>(handleRequest: () => Result) {
      if (!isOnline) throw new RequestError('unreachable');
      return handleRequest();
    }

    /** `readValue` returns undefined where the rules would deny the read. */
    function observeValue<Value>(
      observer: ServerObserver<Value>,
      readValue: () => Value | undefined,
    ) {
      let isActive = true;
      let lastJson: string | undefined;
      function deliverValue() {
        // Firestore confirms an unchanged value again after a reconnect.
        if (!isOnline) lastJson = undefined;
        if (!isActive || !isOnline || areSnapshotsPaused) return;
        const json = JSON.stringify(readValue());
        if (json === undefined) {
          isActive = false;
          observer.onError(new Error('permission-denied'));
        } else if (json !== lastJson) {
          lastJson = json;
          observer.onValue(JSON.parse(json));
        }
      }
      const scheduleDelivery = () => void Promise.resolve().then(deliverValue);
      const unsubscribe = changes.subscribe(scheduleDelivery);
      scheduleDelivery();
      return () => {
        isActive = false;
        unsubscribe();
      };
    }

    const auth: AuthGateway = {
      subscribe(listener) {
        void Promise.resolve().then(listener);
        return authChanges.subscribe(listener);
      },
      getCurrentUser: () => currentUser,
      signInWithPassword: ({ email, password }) =>
        sendRequest(() => {
          const login = logins.get(email);
          if (login?.password !== password) throw new RequestError('wrong-credentials');
          return setCurrentUser(login.user);
        }),
      signInWithToken: ({ method, idToken, displayName = null }) =>
        sendRequest(() =>
          setCurrentUser({
            id: idToken,
            email: null,
            displayName: deriveDisplayName(displayName),
            signInMethod: method,
          }),
        ),
      async signUp({ email, password, displayName }) {
        const user = await sendRequest(() => {
          if (logins.has(email)) throw new RequestError('email-in-use');
          return addUser(displayName, email, password);
        });
        // Like Firebase, Auth reports the new user before the name is stored.
        setCurrentUser({ ...user, displayName: deriveDisplayName(null) });
        await Promise.resolve();
        currentUser = user;
        return user;
      },
      sendPasswordReset: () => sendRequest(() => undefined),
      isAppleLinked: () => currentUser?.signInMethod === 'apple',
      revokeAppleToken: () => sendRequest(() => undefined),
      signOut: async () => void setCurrentUser(null),
    };

    const createAccountServer = (userId: string): AccountServer => ({
      subscribeToAccount: (observer) =>
        observeValue<AccountRecord>(observer, () => records.get(userId) ?? { status: 'missing' }),
      createProfile: (displayName) =>
        sendRequest(() =>
          setRecord(userId, records.get(userId) ?? { status: 'active', displayName }),
        ),
      updateDisplayName: (displayName) =>
        sendRequest(() => setRecord(userId, { status: 'active', displayName })),
      requestDeletion: () => sendRequest(() => deleteUser(userId)),
    });

    const createFamilyServer = (userId: string): FamilyServer => ({
      subscribeToBabyIds: (observer) => observeValue(observer, () => listBabyIds(userId)),
      subscribeToFamily: (babyId, observer) =>
        observeValue(observer, () =>
          listBabyIds(userId).includes(babyId) ? families.get(babyId) : undefined,
        ),
      subscribeToInvite: (code, observer) =>
        observeValue(observer, () => ({ isUnused: invites.get(code)?.isUsed === false })),
      createBaby: (babyId, profile, displayName) =>
        sendRequest(
          () => families.get(babyId) ?? addBaby(babyId, { id: userId, displayName }, profile),
        ),
      updateBaby: (babyId, profile) => sendRequest(() => updateBaby(babyId, profile)),
      createInvite: (babyId) =>
        sendRequest(() => {
          const invite = {
            code: `WREN2${invites.size + 2}`,
            expiresAt: getTime() + INVITE_LIFETIME_MS,
          };
          invites.set(invite.code, { babyId, expiresAt: invite.expiresAt, isUsed: false });
          return invite;
        }),
      joinWithInvite: (code, displayName) =>
        sendRequest(() => {
          const invite = invites.get(code);
          if (!invite) throw new RefusalError('code-unknown');
          if (invite.isUsed) throw new RefusalError('code-used');
          if (invite.expiresAt <= getTime()) throw new RefusalError('code-expired');
          invite.isUsed = true;
          return addMember(invite.babyId, { id: userId, displayName });
        }),
      removeMember: (babyId, memberUserId) => sendRequest(() => removeMember(babyId, memberUserId)),
      leaveBaby: (babyId) =>
        sendRequest(() => {
          if (families.get(babyId)?.baby.ownerId === userId) throw new RefusalError('last-owner');
          removeMember(babyId, userId);
        }),
      deleteBaby: (babyId) =>
        sendRequest(() => {
          const family = families.get(babyId);
          if (family && family.baby.ownerId !== userId) throw new RefusalError('not-owner');
          deleteBaby(babyId);
        }),
    });

    return {
      auth,
      /** Add `events` to get a whole `Backend`. */
      openBackend: (userId: string) => ({
        account: createAccountServer(userId),
        family: createFamilyServer(userId),
        close: async () => undefined,
      }),
      setOnline(nextValue: boolean) {
        isOnline = nextValue;
        changes.emit();
      },
      /** Requests still succeed, as when only the listen stream is in backoff. */
      setSnapshotsPaused(nextValue: boolean) {
        areSnapshotsPaused = nextValue;
        changes.emit();
      },
      revokeSignIn: () => void setCurrentUser(null),
    };
  }

  return {
    records,
    families,
    addUser,
    addBaby,
    addMember,
    updateBaby,
    removeMember,
    deleteBaby,
    setRecord,
    deleteUser,
    connectDevice,
  };
}
