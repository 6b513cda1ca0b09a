import type { ReactElement } from 'react';

import { PermissionNotice } from '../common/PermissionNotice';

export function MicrophoneNotice(): ReactElement {
  return (
    <PermissionNotice
      icon="mic-off-outline"
      title="The monitor needs the microphone"
      message="It cannot hear crying without it. Sound is checked on this phone and is never saved or sent."
    />
  );
}
