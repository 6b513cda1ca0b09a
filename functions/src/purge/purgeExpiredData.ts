import { DAY_MS } from '../../../src/domain/time/units';
import type { ServerContext } from '../context';
import { deleteQueryResults } from '../paging';
import { finishAccountDeletions, finishBabyDeletions } from './finishDeletions';
import { purgeTombstones } from './purgeTombstones';

/** While an expired invite is kept, its code is refused as expired instead of as unknown. */
const EXPIRED_INVITE_RETENTION_MS = 30 * DAY_MS;

function purgeInvites({ database, now }: ServerContext): Promise<void> {
  const cutoff = now - EXPIRED_INVITE_RETENTION_MS;
  return deleteQueryResults(database.invites.where('expiresAt', '<=', cutoff).orderBy('expiresAt'));
}

/** Runs every step even if an earlier one fails. The next run resumes whatever remains. */
export async function purgeExpiredData(context: ServerContext): Promise<void> {
  const errors: unknown[] = [];
  const steps = [finishAccountDeletions, finishBabyDeletions, purgeTombstones, purgeInvites];
  for (const runStep of steps) {
    await runStep(context).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} purge step(s) failed`);
}
