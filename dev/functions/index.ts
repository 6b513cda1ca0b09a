import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/src/createFunctions';
import { createLocalPushGateway } from '../push/localPushGateway';

export const {
  applyEdit,
  copyDisplayName,
  createBaby,
  createInvite,
  deleteBaby,
  joinWithInvite,
  leaveBaby,
  notifyFamily,
  purgeExpiredData,
  removeMember,
  requestDeletion,
} = createFunctions({ app: initializeApp(), pushGateway: createLocalPushGateway() });

export { seedDemoFamily } from './seedDemoFamily';
