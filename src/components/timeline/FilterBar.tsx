import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { EVENT_KIND_LABELS } from '../../domain/events/eventKinds';
import type { TimelineEntry } from '../../domain/timeline/dayTimeline';
import {
  type FilterGroup,
  listFilterKinds,
  type TimelineFilter,
} from '../../domain/timeline/timelineFilter';
import { Chip } from '../../ui/Chip';
import { SegmentedControl } from '../../ui/SegmentedControl';

const GROUP_OPTIONS: { value: FilterGroup; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'feed', label: 'Feeds' },
  { value: 'sleep', label: 'Sleep' },
  { value: 'diaper', label: 'Diapers' },
  { value: 'other', label: 'More' },
];

interface FilterBarProps {
  entries: readonly TimelineEntry[];
  filter: TimelineFilter;
  onChange: (filter: TimelineFilter) => void;
}

const GroupControl = memo(function GroupControl({
  group,
  onChange,
}: { group: FilterGroup } & Pick<FilterBarProps, 'onChange'>): ReactElement {
  return (
    <SegmentedControl
      label="Show"
      options={GROUP_OPTIONS}
      value={group}
      onChange={(value) => onChange({ group: value, kind: null })}
    />
  );
});

export function FilterBar({ entries, filter, onChange }: FilterBarProps): ReactElement {
  const kinds = listFilterKinds(entries, filter);
  return (
    <View className="gap-2">
      <GroupControl group={filter.group} onChange={onChange} />
      {kinds.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label="Show only" className="flex-row gap-2">
            {kinds.map((kind) => (
              <Chip
                key={kind}
                label={EVENT_KIND_LABELS[kind]}
                isSelected={kind === filter.kind}
                onPress={() => onChange({ ...filter, kind: kind === filter.kind ? null : kind })}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
