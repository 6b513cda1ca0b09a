import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Volume1 from 'lucide-react-native/icons/volume-1';
import type { ReactElement } from 'react';

import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

export function SleepAssociationTips(): ReactElement {
  return (
    <RowGroup title="Building a sleep association">
      <ListRow
        leading={<Badge icon={Repeat} tone="sleep" />}
        title="The same sound every time"
        subtitle="Play it for naps and at night. In time it becomes a cue to settle."
      />
      <ListRow
        leading={<Badge icon={Volume1} tone="sleep" />}
        title="Keep the volume low"
        subtitle="You should be able to talk softly over it."
      />
      <ListRow
        leading={<Badge icon={Ruler} tone="sleep" />}
        title="At least 2 m from the crib"
        subtitle="That’s about 7 feet. For a whole night, leave the phone charging."
      />
    </RowGroup>
  );
}
