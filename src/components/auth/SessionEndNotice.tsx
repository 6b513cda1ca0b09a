import type { ReactElement } from 'react';

import type { SessionEnd } from '../../services/account/session';
import { Notice } from '../../ui/Notice';

const DELETED_MESSAGE = 'Its records and recordings are gone from this phone.';
const APPLE_LINK_MESSAGE =
  'Hushwren could not be unlinked from your Apple Account. Remove it under Sign in with Apple, in your Apple Account settings.';

export function SessionEndNotice({ end }: { end: SessionEnd }): ReactElement {
  return end.reason === 'deleted' ? (
    <Notice
      icon="checkmark-circle-outline"
      title="Your account was deleted"
      message={
        end.hasAppleRevocationFailed ? `${DELETED_MESSAGE} ${APPLE_LINK_MESSAGE}` : DELETED_MESSAGE
      }
    />
  ) : (
    <Notice
      title="Please sign in again"
      message="Your sign-in has expired. Everything you logged is still on this phone and will sync once you are back."
    />
  );
}
