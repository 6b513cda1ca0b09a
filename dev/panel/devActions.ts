import { httpsCallable } from 'firebase/functions';

import type { FirebaseClientFactory } from '../../src/adapters/firebase/clients';
import type { AuthGateway } from '../../src/ports/authGateway';
import { DEMO_LOGINS, type TestLogin } from '../seed/testLogins';

export interface DevAction {
  label: string;
  run: () => Promise<void> | void;
}

interface DevDependencies {
  auth: AuthGateway;
  clientFactory: FirebaseClientFactory;
  injectCry: () => void;
}

export function listDevActions({ auth, clientFactory, injectCry }: DevDependencies): DevAction[] {
  async function signInToDemoFamily(login: TestLogin): Promise<void> {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    await httpsCallable(clientFactory.createFunctions(), 'seedDemoFamily')({ timeZone });
    await auth.signInWithPassword(login);
  }

  return [
    ...DEMO_LOGINS.map((login) => ({
      label: `Demo family: sign in as ${login.displayName}`,
      run: () => signInToDemoFamily(login),
    })),
    { label: 'Play a cry into the running monitor', run: injectCry },
  ];
}
