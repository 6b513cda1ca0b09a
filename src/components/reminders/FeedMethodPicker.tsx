import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { usePorts } from '../../context/app';
import { useReminderSettings } from '../../context/reminders';
import { measureFeedError } from '../../domain/estimates/feedAccuracy';
import { FEED_METHODS, type FeedMethod } from '../../domain/estimates/nextFeed';
import type { RhythmHistory } from '../../domain/estimates/rhythmHistory';
import { formatElapsed } from '../../domain/time/duration';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useUpdateReminderSettings } from './useUpdateReminderSettings';

const GROUP_LABEL = 'Estimate from';

const METHOD_TEXTS: Record<FeedMethod, { label: string; description: string }> = {
  recentFeeds: { label: 'Recent feeds', description: 'Average gap of the last 6 feeds' },
  dailyPattern: { label: 'Daily pattern', description: 'Usual gap at this time of day' },
};

function formatAccuracy(errorMs: number | null): string {
  if (errorMs === null) return 'Too few feeds to rate it yet';
  const error = formatElapsed(errorMs);
  return `Typically ${error === null ? 'on time' : `${error} off`} last week`;
}

interface MethodOptionProps {
  method: FeedMethod;
  history: RhythmHistory;
}

function MethodOption({ method, history }: MethodOptionProps): ReactElement {
  const { clock } = usePorts();
  const isSelected = useReminderSettings().feedMethod === method;
  const updateSettings = useUpdateReminderSettings();
  const errorMs = useMemo(
    () => measureFeedError(method, history, clock.getTime()),
    [method, history, clock],
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => updateSettings({ feedMethod: method })}
      className={`flex-row items-center gap-3 rounded-card border px-3 py-2 ${isSelected ? 'border-accent' : 'border-line'}`}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        tone={isSelected ? 'accent' : 'muted'}
      />
      <View className="flex-1">
        <AppText variant="label">{METHOD_TEXTS[method].label}</AppText>
        <AppText variant="hint">{METHOD_TEXTS[method].description}</AppText>
        <AppText variant="hint" tone={errorMs === null ? 'muted' : 'feed'}>
          {formatAccuracy(errorMs)}
        </AppText>
      </View>
    </Touchable>
  );
}

export function FeedMethodPicker({ history }: { history: RhythmHistory }): ReactElement {
  return (
    <View className="gap-2 py-3">
      <View>
        <AppText variant="label">{GROUP_LABEL}</AppText>
        <AppText variant="hint">Also sets the next feed on Home</AppText>
      </View>
      <View role="radiogroup" aria-label={GROUP_LABEL} className="gap-2">
        {FEED_METHODS.map((method) => (
          <MethodOption key={method} method={method} history={history} />
        ))}
      </View>
    </View>
  );
}
