import type { AccountServer } from './accountServer';
import type { EventServer } from './eventServer';
import type { FamilyServer } from './familyServer';
import type { ReminderServer } from './reminderServer';

/** The server as one signed-in account sees it. */
export interface Backend {
  account: AccountServer;
  family: FamilyServer;
  events: EventServer;
  reminders: ReminderServer;
  /** Ends all requests and drops the client's memory cache, which the next account must not read. */
  close(): Promise<void>;
}
