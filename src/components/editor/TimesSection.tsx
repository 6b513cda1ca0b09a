import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '../../context/time';
import { EDITOR_LAYOUTS, hasSection } from '../../domain/editor/editorLayouts';
import { suggestEnd } from '../../domain/editor/pickedTime';
import { getActiveDuration } from '../../domain/events/careEvent';
import { isTimedKind } from '../../domain/events/eventKinds';
import { getStopwatchContent } from '../../domain/stopwatch/stopwatchContent';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { DateTimeRow } from '../common/DateTimeRow';
import { DurationDigits, StopwatchDigits } from '../stopwatch/DurationDigits';
import { NursingSides } from './NursingSides';
import type { SectionProps } from './sectionProps';
import { StartShiftChips } from './StartShiftChips';

const END_PLACEHOLDERS = {
  idle: 'Not set',
  running: 'Running',
  paused: 'Paused',
  stopped: undefined,
};

function DurationPanel({ editor, timing }: SectionProps): ReactElement {
  const { source, stopwatch } = editor;
  const { startAt, endAt, hasPickedEnd } = timing;
  const now = useNow();
  const { pauses } = stopwatch ? getStopwatchContent(stopwatch, now) : source.content;
  return (
    <>
      <View className="gap-3 py-3">
        {stopwatch && endAt === null ? (
          <StopwatchDigits stopwatch={stopwatch} />
        ) : (
          <DurationDigits durationMs={getActiveDuration({ startAt, endAt, pauses })} />
        )}
        {source.stopwatchKind === 'nursing' && !hasPickedEnd && (
          <NursingSides editor={editor} timing={timing} />
        )}
      </View>
      <Divider />
    </>
  );
}

function EndRow({ editor: { source, stopwatch }, timing }: SectionProps): ReactElement {
  const now = useNow();
  const shownAt = timing.endAt ?? suggestEnd(timing.startAt, now);
  const isRemovable = timing.endAt !== null && !stopwatch && source.kind !== 'sleep';
  return (
    <View className="flex-row">
      <View className="flex-1">
        <DateTimeRow
          label="Ended"
          mode="datetime"
          value={timing.endAt}
          initialPickerValue={shownAt}
          placeholder={END_PLACEHOLDERS[timing.state]}
          error={timing.endError}
          onChange={(pickedAt) => timing.pickEnd(pickedAt, shownAt)}
        />
      </View>
      {isRemovable && (
        <IconButton
          variant="link"
          icon="close"
          label="Remove the end"
          className="-mr-3"
          onPress={() => timing.changeEnd(null)}
        />
      )}
    </View>
  );
}

export function TimesSection({ editor, timing }: SectionProps): ReactElement {
  const { source, stopwatch, isSaved } = editor;
  const { mayStartInFuture } = EDITOR_LAYOUTS[source.kind];
  const hasEnd = isTimedKind(source.kind) || source.content.endAt !== null;
  // A bottle is mostly logged without timing it, so its digits appear only with a stopwatch.
  const hasDuration = source.stopwatchKind !== null || timing.endAt !== null;
  const hasDigits = stopwatch !== null || (hasDuration && !hasSection(source.kind, 'amount'));

  return (
    <Card padding="horizontal" className="py-1">
      {hasDigits && <DurationPanel editor={editor} timing={timing} />}
      <DateTimeRow
        label={hasEnd ? 'Started' : 'Time'}
        mode="datetime"
        value={timing.startAt}
        allowsFutureDays={mayStartInFuture}
        error={timing.startError}
        onChange={timing.pickStart}
      />
      {!isSaved && !mayStartInFuture && (
        <StartShiftChips startAt={timing.startAt} onChange={timing.changeStart} />
      )}
      {mayStartInFuture && (
        <AppText variant="hint" className="pb-3">
          An appointment with a later date shows on Home as upcoming.
        </AppText>
      )}
      {hasEnd && (
        <>
          <Divider />
          <EndRow editor={editor} timing={timing} />
        </>
      )}
    </Card>
  );
}
