import { type Firestore, terminate } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { Backend } from '../../ports/backend';
import type { ServerPorts } from '../../ports/ports';
import { createLazyGetter } from '../lazyGetter';
import { createAccountServer } from './accountServer';
import { createAuthGateway } from './authGateway';
import type { FirebaseClientFactory } from './clients';
import { createEventServer } from './eventServer';
import { createFamilyServer } from './familyServer';
import { createReminderServer } from './reminderServer';

export function createServerPorts(factory: FirebaseClientFactory): ServerPorts {
  // Auth must be initialised before the other clients, or their first requests carry no token.
  const getAuth = createLazyGetter(factory.createAuth);
  const getSharedFunctions = createLazyGetter(() => {
    getAuth();
    return factory.createFunctions();
  });

  function openBackend(userId: string): Backend {
    let firestore: Firestore | undefined;
    let isClosed = false;

    // The clients send the token of whoever is signed in, who can be the next account.
    function assertIsOpen(): void {
      if (isClosed) throw new Error(`The backend of user "${userId}" is closed`);
    }

    function getFunctions(): Functions {
      assertIsOpen();
      return getSharedFunctions();
    }

    function getFirestore(): Firestore {
      assertIsOpen();
      getAuth();
      return (firestore ??= factory.createFirestore());
    }

    const context = { userId, getFirestore, getFunctions };
    return {
      account: createAccountServer(context),
      family: createFamilyServer(context),
      events: createEventServer(context),
      reminders: createReminderServer(context),
      async close() {
        isClosed = true;
        if (firestore) await terminate(firestore);
      },
    };
  }

  return { auth: createAuthGateway(getAuth), openBackend };
}
