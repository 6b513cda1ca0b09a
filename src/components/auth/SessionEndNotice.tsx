import type { ReactElement } from 'react';

import type { SessionEnd } from '../../services/account/session';
import { Notice } from '../../ui/Notice';

export function SessionEndNotice({ reason }: Pick<SessionEnd, 'reason'>): ReactElement {
  return reason === 'deleted' ? (
    <Notice
      icon="checkmark-circle-outline"
      title="Your account was deleted"
      message="Its records and recordings are gone from this phone."
    />
  ) : (
    <Notice
      title="Please sign in again"
      message="Your sign-in has expired. Everything you logged is still on this phone and will sync once you are back."
    />
  );
}
