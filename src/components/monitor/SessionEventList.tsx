import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import type { MonitorSession } from '../../domain/monitor/monitorSession';
import { listSessionEntries, type SessionEntry } from '../../domain/monitor/sessionSummary';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { type Appearance, STATUS_APPEARANCES } from './statusAppearance';

const ENTRY_APPEARANCES: Record<SessionEntry['kind'], Appearance> = {
  cry: STATUS_APPEARANCES.playing,
  pause: STATUS_APPEARANCES.paused,
  sound: STATUS_APPEARANCES.sound,
};

interface SessionEventListProps {
  title: string;
  session: Pick<MonitorSession, 'cries' | 'gaps'>;
}

export function SessionEventList({ title, session }: SessionEventListProps): ReactElement {
  const { formatTime } = useDateFormatter();
  const entries = listSessionEntries(session);
  return (
    // The list has no control, so it takes the focus itself to let a keyboard scroll it.
    <View tabIndex={0}>
      <RowGroup title={title}>
        {entries.length === 0 && (
          <AppText tone="muted" className="pb-3 pt-1">
            No crying heard
          </AppText>
        )}
        {entries.map((entry) => (
          <ListRow
            key={`${entry.kind}-${entry.occurredAt}`}
            leading={<Badge {...ENTRY_APPEARANCES[entry.kind]} />}
            title={entry.title}
            subtitle={entry.detail}
            detail={formatTime(entry.occurredAt)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
