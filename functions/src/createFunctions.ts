import type { App } from 'firebase-admin/app';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import type { CallableName } from '../../src/domain/server/callables';
import { COLLECTIONS, getEventsPath } from '../../src/domain/server/collections';
import type { PushGateway } from '../../src/ports/pushGateway';
import { type Callable, createCallable } from './callable';
import { createServerContext } from './context';
import type { StoredEvent } from './database';
import { requestDeletion } from './deletion/requestDeletion';
import { applyEdit } from './events/applyEdit';
import { notifyFamily } from './events/notifyFamily';
import { copyDisplayName } from './family/copyDisplayName';
import { createBaby } from './family/createBaby';
import { createInvite } from './family/createInvite';
import { deleteBaby } from './family/deleteBaby';
import { joinWithInvite } from './family/joinWithInvite';
import { leaveBaby } from './family/leaveBaby';
import { removeMember } from './family/removeMember';
import { purgeExpiredData } from './purge/purgeExpiredData';

interface FunctionDependencies {
  app: App;
  /** Without a gateway, devices recompute their reminders on their next sync. */
  pushGateway?: PushGateway;
}

type CloudFunctions = { [Name in CallableName]: Callable<Name> } & {
  notifyFamily: ReturnType<typeof onDocumentWritten<string>>;
  copyDisplayName: ReturnType<typeof onDocumentUpdated<string>>;
  purgeExpiredData: ScheduleFunction;
};

export function createFunctions({ app, pushGateway }: FunctionDependencies): CloudFunctions {
  return {
    createBaby: createCallable(app, 'createBaby', createBaby),
    createInvite: createCallable(app, 'createInvite', createInvite),
    joinWithInvite: createCallable(app, 'joinWithInvite', joinWithInvite),
    removeMember: createCallable(app, 'removeMember', removeMember),
    leaveBaby: createCallable(app, 'leaveBaby', leaveBaby),
    deleteBaby: createCallable(app, 'deleteBaby', deleteBaby),
    requestDeletion: createCallable(app, 'requestDeletion', requestDeletion),
    applyEdit: createCallable(app, 'applyEdit', applyEdit),

    notifyFamily: onDocumentWritten<string>(
      `${getEventsPath('{babyId}')}/{eventId}`,
      async ({ data }) => {
        if (!pushGateway) return;
        await notifyFamily(createServerContext(app), pushGateway, {
          before: data?.before.data() as StoredEvent | undefined,
          after: data?.after.data() as StoredEvent | undefined,
        });
      },
    ),

    copyDisplayName: onDocumentUpdated<string>(
      { document: `${COLLECTIONS.users}/{userId}`, retry: true },
      ({ params }) => copyDisplayName(createServerContext(app), params.userId),
    ),

    purgeExpiredData: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      purgeExpiredData(createServerContext(app)),
    ),
  };
}
