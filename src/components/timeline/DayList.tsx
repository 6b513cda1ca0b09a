import {
  memo,
  type ReactElement,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, View } from 'react-native';

import { useFocusedEventRange } from '../../context/focusedEvents';
import {
  buildDayTimeline,
  getTimelineInterval,
  type TimelineEntry,
} from '../../domain/timeline/dayTimeline';
import { DEFAULT_FILTER, filterEntries } from '../../domain/timeline/timelineFilter';
import type { EventRange } from '../../services/sync/eventLog';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { AppointmentCard } from '../home/AppointmentCard';
import type { DaySelection } from './daySelection';
import { DaySummaryCard } from './DaySummaryCard';
import { EmptyDay } from './EmptyDay';
import { FilterBar } from './FilterBar';
import { MonthCalendar } from './MonthCalendar';
import { TimelineRow } from './TimelineRow';
import { WeekStrip } from './WeekStrip';

const FIRST_SCREEN_ROW_COUNT = 8;
const PARTIAL_DAY_NOTICES = {
  loading: { icon: 'cloud-download-outline', message: 'Loading the rest of this day…' },
  incomplete: {
    icon: 'cloud-offline-outline',
    message: 'Some of this day’s records may be missing until you are back online.',
  },
} as const;

interface DayListProps extends DaySelection {
  isMonthOpen: boolean;
}

function NoMatchCard({ onShowAll }: { onShowAll: () => void }): ReactElement {
  return (
    <Card className="gap-3">
      <AppText tone="muted" className="text-center">
        No records of this type for this day
      </AppText>
      <Button isCompact label="Show all" onPress={onShowAll} />
    </Card>
  );
}

const DayListContent = memo(function DayListContent({
  events,
  status,
  isMonthOpen,
  ...selection
}: DayListProps & EventRange): ReactElement {
  const day = selection.selectedDay;
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const { totals, entries } = useMemo(() => buildDayTimeline(events, day), [events, day]);
  const visibleEntries = filterEntries(entries, filter);
  // A change of day first draws only the rows on screen. They are keyed by index, to be reused.
  const isDayChanging = useDeferredValue(day) !== day;
  const hasEntries = entries.length > 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [day, isMonthOpen]);

  return (
    <FlatList
      ref={listRef}
      data={isDayChanging ? visibleEntries.slice(0, FIRST_SCREEN_ROW_COUNT) : visibleEntries}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <TimelineRow
          entry={item}
          isFirst={index === 0}
          isLast={index === visibleEntries.length - 1}
        />
      )}
      initialNumToRender={FIRST_SCREEN_ROW_COUNT}
      maxToRenderPerBatch={4}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="pb-3"
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {isMonthOpen ? <MonthCalendar key={day} {...selection} /> : <WeekStrip {...selection} />}
          {isMonthOpen && <AppointmentCard />}
          {hasEntries && status !== 'complete' && <Notice {...PARTIAL_DAY_NOTICES[status]} />}
          {hasEntries && day <= selection.today && <DaySummaryCard totals={totals} />}
          {hasEntries && <FilterBar entries={entries} filter={filter} onChange={setFilter} />}
        </View>
      }
      ListEmptyComponent={
        hasEntries ? (
          <NoMatchCard onShowAll={() => setFilter(DEFAULT_FILTER)} />
        ) : (
          <EmptyDay day={day} status={status} />
        )
      }
    />
  );
});

/** The calendar, totals and filters, followed by the selected day's records. */
export function DayList(props: DayListProps): ReactElement {
  const range = useFocusedEventRange(getTimelineInterval(props.selectedDay));
  return <DayListContent {...props} {...range} />;
}
