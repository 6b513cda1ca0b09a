import type { WriteResult } from '../../../src/ports/eventServer';
import { createSerialQueue } from '../../../src/services/serialQueue';

/** With `send-only`, requests reach the server and its responses are lost. */
export type LinkState = 'up' | 'down' | 'send-only';

interface StreamObserver {
  onRefresh: () => void;
  onInterrupted: () => void;
}

/**
 * One client's connection. After an outage, its listeners and writes stay in backoff until
 * `reset`, which is the worst case of the Firestore client.
 */
export function createFakeLink(waitForLatency: () => Promise<void>) {
  const streams = new Set<StreamObserver>();
  const enqueueWrite = createSerialQueue();
  let state: LinkState = 'up';
  let isBackingOff = false;
  let resumeWrite = () => {};

  async function refreshStream(stream: StreamObserver) {
    await waitForLatency();
    if (streams.has(stream) && state === 'up' && !isBackingOff) stream.onRefresh();
  }

  /** Like the Firestore client, sends a write again when its acknowledgement was lost. */
  async function deliverWrite(execute: () => Promise<WriteResult>) {
    for (;;) {
      await waitForLatency();
      const result = state === 'down' || isBackingOff ? null : await execute();
      if (result !== null && state === 'up') return result;
      isBackingOff = true;
      await new Promise<void>((resolve) => (resumeWrite = resolve));
    }
  }

  return {
    /** With `isSilent`, listeners do not notice the outage, as when a router drops packets. */
    setState(nextState: LinkState, { isSilent = false } = {}) {
      if (nextState === 'down' || state !== 'up') isBackingOff = true;
      state = nextState;
      if (state !== 'up' && !isSilent) streams.forEach((stream) => stream.onInterrupted());
    },
    reset() {
      isBackingOff = state === 'down';
      for (const stream of streams) {
        stream.onInterrupted();
        void refreshStream(stream);
      }
      resumeWrite();
    },
    async sendRequest<Result>(execute: () => Result) {
      await waitForLatency();
      if (state === 'down') throw new Error('unavailable');
      const result = execute();
      await waitForLatency();
      if (state !== 'up') throw new Error('unavailable');
      return result;
    },
    sendWrite: (execute: () => Promise<WriteResult>) => enqueueWrite(() => deliverWrite(execute)),
    openStream(stream: StreamObserver) {
      streams.add(stream);
      void refreshStream(stream);
      return {
        refresh: () => void refreshStream(stream),
        close: () => void streams.delete(stream),
      };
    },
  };
}
