import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAuthorNames } from '../../context/activeBaby';
import { useDisplayFormat } from '../../context/displayFormat';
import { getEventKind } from '../../domain/events/eventKinds';
import type { TimelineEntry } from '../../domain/timeline/dayTimeline';
import { describeEntry } from '../../domain/timeline/entryText';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { EventBadge } from '../events/EventBadge';

/** A longer note is cut short here and read in the editor. */
const MAX_LINE_COUNT = 3;

interface TimelineRowProps {
  entry: TimelineEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** Each row draws its own slice of the card, because a virtualised list has no common parent. */
export const TimelineRow = memo(function TimelineRow({
  entry,
  isFirst,
  isLast,
}: TimelineRowProps): ReactElement {
  const navigation = useNavigation();
  const getAuthorName = useAuthorNames();
  const { title, time, details, context } = describeEntry(entry, useDisplayFormat());
  const { event } = entry;
  const [firstLine, ...otherLines] = [details, context, event.note].filter(Boolean);

  return (
    <View
      className={`border-x border-line bg-card px-4 ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      <Touchable
        testID="timeline-row"
        onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
        className={`flex-row items-center gap-3 border-line py-2.5 ${isLast ? '' : 'border-b'}`}
      >
        <EventBadge kind={getEventKind(event)} size={36} />
        <View className="flex-1">
          <View className="flex-row items-baseline gap-2">
            <AppText variant="label" className="flex-1">
              {title}
            </AppText>
            <AppText variant="small">{time}</AppText>
          </View>
          <View className="flex-row gap-2">
            <AppText variant="hint" numberOfLines={MAX_LINE_COUNT} className="flex-1">
              {firstLine}
            </AppText>
            <AppText variant="hint" numberOfLines={1} className="max-w-[40%]">
              by {getAuthorName(event.createdBy)}
            </AppText>
          </View>
          {otherLines.length > 0 && (
            <AppText variant="hint" numberOfLines={MAX_LINE_COUNT}>
              {otherLines.join('\n')}
            </AppText>
          )}
          {entry.overlapsOtherSleep && (
            <AppText variant="hint" tone="accent">
              Overlaps another sleep, counted once
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
});
