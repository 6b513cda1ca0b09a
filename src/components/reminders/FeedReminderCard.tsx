import { type ReactElement, useMemo } from 'react';

import { useDateFormatter } from '../../context/dateFormat';
import { useRecentEvents } from '../../context/events';
import { useReminderSettings } from '../../context/reminders';
import { useNow } from '../../context/time';
import { estimateNextFeed } from '../../domain/estimates/nextFeed';
import { toRhythmHistory } from '../../domain/estimates/rhythmHistory';
import { MAX_FEED_LEAD_MIN } from '../../domain/reminders/reminderSettings';
import { RowGroup } from '../../ui/Card';
import { SliderRow } from '../../ui/SliderRow';
import { FeedMethodPicker } from './FeedMethodPicker';
import { ReminderSwitch } from './ReminderSwitch';
import { useUpdateReminderSettings } from './useUpdateReminderSettings';

const LEAD_STEP_MIN = 5;

export function FeedReminderCard(): ReactElement {
  const { feedLeadMin, feedMethod } = useReminderSettings();
  const updateSettings = useUpdateReminderSettings();
  const { formatTime } = useDateFormatter();
  const events = useRecentEvents();
  const history = useMemo(() => toRhythmHistory(events), [events]);
  const estimate = estimateNextFeed(feedMethod, history, useNow());

  return (
    <RowGroup title="Feeds">
      <ReminderSwitch
        setting="feedOn"
        label="Next-feed reminder"
        hint={
          estimate
            ? `Next feed around ${formatTime(estimate.expectedAt)}`
            : 'Not enough data: log three feeds'
        }
      />
      <SliderRow
        label="Lead time"
        valueText={feedLeadMin === 0 ? 'When it is due' : `${feedLeadMin} min before`}
        minimumValue={0}
        maximumValue={MAX_FEED_LEAD_MIN}
        step={LEAD_STEP_MIN}
        value={feedLeadMin}
        onValueChange={(minutes) => updateSettings({ feedLeadMin: Math.round(minutes) })}
      />
      <FeedMethodPicker history={history} />
    </RowGroup>
  );
}
