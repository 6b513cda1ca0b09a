import type { ReactElement } from 'react';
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

export function FilterBar({ entries, filter, onChange }: FilterBarProps): ReactElement {
  const kinds = listFilterKinds(entries, filter);
  return (
    <View className="gap-2">
      <SegmentedControl
        label="Show"
        options={GROUP_OPTIONS}
        value={filter.group}
        onChange={(group) => onChange({ group, kind: null })}
      />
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
