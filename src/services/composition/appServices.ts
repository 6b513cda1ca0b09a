import { createStore } from 'zustand/vanilla';

import type { Ports } from '../../ports/ports';
import type { SessionService } from '../account/session';
import { openSessionService } from '../account/sessionService';
import { createDocumentStorage, type StorageProblem } from '../storage/documentStorage';
import type { ReadonlyStore } from '../store';
import { openAccountServices } from './accountServices';

export interface AppServices {
  ports: Ports;
  session: SessionService;
  storageProblem: ReadonlyStore<StorageProblem | null>;
  dismissStorageProblem: () => void;
  /** Idempotent, because Android can mount the root view again in the same process. */
  ensureStarted: () => void;
}

export async function openAppServices(ports: Ports): Promise<AppServices> {
  const storageProblem = createStore<StorageProblem | null>(() => null);
  const storage = createDocumentStorage({
    ...ports,
    reportProblem: (problem) => storageProblem.setState(problem),
  });
  const session = await openSessionService({ ...ports, storage, openAccountServices });
  let isStarted = false;

  return {
    ports,
    session,
    storageProblem,
    dismissStorageProblem: () => storageProblem.setState(null),
    ensureStarted() {
      if (!isStarted) session.start();
      isStarted = true;
    },
  };
}
