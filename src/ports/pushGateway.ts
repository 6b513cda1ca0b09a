import type { Unsubscribe } from './subscription';

/** Silent push messages that tell a family's devices to recompute their reminders. */
export interface PushGateway {
  /** Resolves to the push token of this device. */
  registerDevice(): Promise<string>;
  /** Called by the server after an event changes; `pushTokens` are the other members' devices. */
  notifyRecompute(babyId: string, pushTokens?: readonly string[]): Promise<void>;
  /** Calls `handler` when a message reaches this device. */
  subscribeToRecompute(handler: (babyId: string) => void): Unsubscribe;
}
