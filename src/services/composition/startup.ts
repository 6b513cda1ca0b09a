import { createStore } from 'zustand/vanilla';

import type { Ports } from '../../ports/ports';
import { createSerialQueue } from '../serialQueue';
import type { ReadonlyStore } from '../store';
import { type AppServices, openAppServices } from './appServices';

type StartupState =
  { status: 'opening' | 'failed' | 'superseded' } | { status: 'open'; services: AppServices };

interface Startup {
  store: ReadonlyStore<StartupState>;
  /** Never rejects: a failure becomes the `failed` state. */
  openServices: () => Promise<void>;
}

export function createStartup(ports: Ports): Startup {
  const store = createStore<StartupState>(() => ({ status: 'opening' }));
  const enqueue = createSerialQueue();

  async function closeServices(): Promise<void> {
    const state = store.getState();
    store.setState({ status: 'superseded' }, true);
    if (state.status === 'open') await state.services.session.dispose();
  }

  async function openServices(): Promise<void> {
    const { status } = store.getState();
    if (status === 'open') return;
    try {
      // After a failure, this instance still holds the lock.
      if (status !== 'failed') await ports.acquireStorageLock?.(() => enqueue(closeServices));
      store.setState({ status: 'open', services: await openAppServices(ports) }, true);
    } catch (error) {
      console.error('Failed to open the app services:', error);
      store.setState({ status: 'failed' }, true);
    }
  }

  return { store, openServices: () => enqueue(openServices) };
}
