import type { BabyScope } from '../scope';
import type { Service } from '../service';
import { openStopwatchService, type StopwatchService } from '../stopwatch/stopwatchService';
import type { CacheBudget } from '../sync/cacheBudget';
import type { EventLog } from '../sync/eventLog';
import { openEventLog } from '../sync/openEventLog';
import { combineServices } from './combineServices';

export interface BabyServices extends Service {
  eventLog: EventLog;
  stopwatch: StopwatchService;
}

export async function openBabyServices(
  scope: BabyScope & { getBabyName: () => string; cacheBudget: CacheBudget },
): Promise<BabyServices> {
  const eventLog = await openEventLog(scope);
  const stopwatch = await openStopwatchService({ ...scope, eventLog });
  return { eventLog, stopwatch, ...combineServices([eventLog, stopwatch]) };
}
