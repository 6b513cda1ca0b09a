import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';

import { useActiveBaby } from '../../context/activeBaby';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon, type IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SyncStatusLine } from '../sync/SyncStatusLine';

const SOURCES: readonly { appName: string; hint: string; icon: IconName }[] = [
  { appName: 'Huckleberry', hint: 'One CSV file with everything', icon: 'document-text-outline' },
  {
    appName: 'Baby Tracker',
    hint: 'Several CSV files: choose them all',
    icon: 'documents-outline',
  },
  { appName: 'Glow Baby', hint: 'Several CSV files: choose them all', icon: 'documents-outline' },
  { appName: 'Hushwren', hint: 'The file from Export records', icon: 'document-text-outline' },
];

export function ImportStart(): ReactElement {
  const { baby } = useActiveBaby();
  return (
    <>
      <SyncStatusLine />
      <EmptyState
        icon={FileDown}
        title={`Bring ${baby.name}’s history along`}
        message="Export your records from your old app, then choose the files here. You see a preview first, and importing twice adds nothing."
      />
      <RowGroup title="Works with">
        {SOURCES.map(({ appName, hint, icon }) => (
          <ListRow
            key={appName}
            title={appName}
            subtitle={hint}
            leading={<Icon name={icon} tone="muted" />}
          />
        ))}
      </RowGroup>
    </>
  );
}
