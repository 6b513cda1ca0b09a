import type { ReactElement } from 'react';

import type { ScreenLayoutProps } from '../../ui/ScreenLayout';
import { Screen } from '../common/Screen';

/** The frame that all steps of an import share. */
export function ImportFrame(
  layoutProps: Pick<ScreenLayoutProps, 'footer' | 'isScrollable' | 'children'>,
): ReactElement {
  return <Screen title="Import records" {...layoutProps} />;
}
