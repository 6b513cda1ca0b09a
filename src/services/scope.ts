import type { Backend } from '../ports/backend';
import type { Ports } from '../ports/ports';
import type { DocumentStorage } from './storage/documentStorage';

/** What the services of one signed-in account can depend on. Each factory picks what it needs. */
export interface AccountScope extends Ports {
  userId: string;
  /** Scoped to `userId`. */
  storage: DocumentStorage;
  backend: Backend;
}

/** The same for one baby of that account; `storage` is scoped to `userId` and `babyId`. */
export interface BabyScope extends AccountScope {
  babyId: string;
}
