import type { ReminderServer, ServerSettings } from '../../src/ports/reminderServer';
import { createEmitter } from './fakeDevice';

/** One user's reminder settings, by baby id. Each device has a connection of its own. */
export function createFakeReminderServer() {
  const documents = new Map<string, ServerSettings>();
  const writes: ServerSettings[] = [];
  const changes = createEmitter<void>();

  function connectDevice() {
    let isOnline = true;
    const port: ReminderServer = {
      subscribeToSettings(babyId, { onValue }) {
        function deliverValue() {
          if (isOnline) onValue(documents.get(babyId) ?? null);
        }
        void Promise.resolve().then(deliverValue);
        return changes.subscribe(deliverValue);
      },
      async updateSettings(babyId, getNext) {
        if (!isOnline) throw new Error('The device is offline');
        const next = getNext(documents.get(babyId) ?? null);
        documents.set(babyId, next);
        writes.push(next);
        changes.emit();
        return next;
      },
    };
    return {
      ...port,
      setOnline(nextValue: boolean) {
        isOnline = nextValue;
        changes.emit();
      },
    };
  }

  return { documents, writes, connectDevice };
}
