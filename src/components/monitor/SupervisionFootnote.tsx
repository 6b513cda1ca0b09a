import type { ReactElement } from 'react';

import { Footnote } from '../../ui/Footnote';

export function SupervisionFootnote(): ReactElement {
  return (
    <Footnote icon="people-outline">A monitor does not replace an adult’s supervision.</Footnote>
  );
}
