import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from './createFunctions';

// To send push messages, pass a `pushGateway` here.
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
} = createFunctions({ app: initializeApp() });
