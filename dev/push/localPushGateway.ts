import type { PushGateway } from '../../src/ports/pushGateway';

const LOCAL_PUSH_TOKEN = 'local-device';

interface RecomputeCall {
  babyId: string;
  pushTokens: readonly string[];
}

export interface LocalPushGateway extends PushGateway {
  /** Every `notifyRecompute` call, oldest first. */
  readonly calls: readonly RecomputeCall[];
}

/** Records calls in memory and runs the recompute handlers of its own process. */
export function createLocalPushGateway(): LocalPushGateway {
  const calls: RecomputeCall[] = [];
  const handlers = new Set<(babyId: string) => void>();

  return {
    calls,
    registerDevice: async () => LOCAL_PUSH_TOKEN,
    notifyRecompute: async (babyId, pushTokens = []) => {
      calls.push({ babyId, pushTokens });
      handlers.forEach((handler) => handler(babyId));
    },
    subscribeToRecompute: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
