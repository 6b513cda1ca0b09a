import type { ReactElement } from 'react';

import { usePorts } from '../../context/app';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { reportFailure } from '../../ui/toast';

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a denied permission and leads to where it can be granted. */
export function PermissionNotice(noticeProps: PermissionNoticeProps): ReactElement {
  const { openSystemSettings } = usePorts();
  return (
    <Notice severity="warning" {...noticeProps}>
      {openSystemSettings ? (
        <Button
          isCompact
          label="Open settings"
          onPress={() => reportFailure(openSystemSettings(), 'Settings could not be opened.')}
        />
      ) : (
        <AppText variant="hint">
          Allow it in this site’s settings, from the icon beside the address bar.
        </AppText>
      )}
    </Notice>
  );
}
