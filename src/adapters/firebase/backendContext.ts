import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The Firebase clients of one signed-in account. Getters keep the SDK out of the cold start. */
export interface BackendContext {
  userId: string;
  getFirestore: () => Firestore;
  getFunctions: () => Functions;
}
