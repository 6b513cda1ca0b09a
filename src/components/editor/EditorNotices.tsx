import type { ReactElement } from 'react';

import { useAccount, usePreferences } from '../../context/account';
import { useAuthorNames } from '../../context/activeBaby';
import { useDateFormatter } from '../../context/dateFormat';
import { useRecentEvents } from '../../context/events';
import { useNow } from '../../context/time';
import { findPossibleDuplicate } from '../../domain/editor/possibleDuplicate';
import { formatMainValue } from '../../domain/editor/savedMessage';
import type { EventType } from '../../domain/events/careEvent';
import { EVENT_KIND_LABELS, getEventKind } from '../../domain/events/eventKinds';
import { isForgotten } from '../../domain/stopwatch/plausibleDuration';
import type { Stopwatch } from '../../domain/stopwatch/stopwatch';
import { joinDetails } from '../../domain/totals/displayFormat';
import { Notice } from '../../ui/Notice';
import { DateTimeRow } from '../common/DateTimeRow';
import type { EditorTiming } from './useEditorTiming';

export function DuplicateNotice({ type }: { type: EventType }): ReactElement | null {
  const { userId } = useAccount();
  const { volumeUnit } = usePreferences();
  const { formatDayAndTime } = useDateFormatter();
  const getAuthorName = useAuthorNames();
  const now = useNow();
  const event = findPossibleDuplicate(useRecentEvents(), { type, userId, now });
  if (!event) return null;
  const details = [
    EVENT_KIND_LABELS[getEventKind(event)],
    formatMainValue(event, volumeUnit),
    formatDayAndTime(event.startAt, now),
  ];

  return (
    <Notice
      severity="warning"
      icon="people-outline"
      title={`Just logged by ${getAuthorName(event.createdBy)}`}
      message={`${joinDetails(details)}. Save yours if it is a different one.`}
    />
  );
}

interface ForgottenNoticeProps {
  stopwatch: Stopwatch;
  timing: EditorTiming;
}

export function ForgottenNotice({ stopwatch, timing }: ForgottenNoticeProps): ReactElement | null {
  const now = useNow();
  if (timing.hasPickedEnd || !isForgotten(stopwatch, now)) return null;
  return (
    <Notice
      severity="warning"
      icon="time-outline"
      title="When did it really end?"
      message="This stopwatch seems to have been left running."
    >
      <DateTimeRow
        label="Real end"
        mode="datetime"
        value={null}
        initialPickerValue={timing.startAt}
        placeholder="Choose a time"
        onChange={(pickedAt) => timing.pickEnd(pickedAt, timing.startAt)}
      />
    </Notice>
  );
}
