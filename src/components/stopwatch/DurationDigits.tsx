import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Stopwatch } from '../../domain/stopwatch/stopwatch';
import { formatDuration, toTimerDigits } from '../../domain/time/duration';
import { AppText } from '../../ui/AppText';
import { useElapsedMs } from './ElapsedTime';

const CAPTIONS = ['Hours', 'Min', 'Sec'];

export function DurationDigits({ durationMs }: { durationMs: number }): ReactElement {
  return (
    <View
      accessible
      role="timer"
      aria-label={`Duration ${formatDuration(durationMs)}`}
      className="flex-row justify-center"
    >
      {toTimerDigits(durationMs).map((digits, index) => (
        <Fragment key={CAPTIONS[index]}>
          {index > 0 && (
            <AppText variant="digits" tone="muted" className="px-0.5">
              :
            </AppText>
          )}
          <View className="items-center">
            <AppText variant="digits">{digits}</AppText>
            <AppText variant="overline" maxFontSizeMultiplier={1.3} className="-mt-1">
              {CAPTIONS[index]}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

export function StopwatchDigits({ stopwatch }: { stopwatch: Stopwatch }): ReactElement {
  return <DurationDigits durationMs={useElapsedMs(stopwatch)} />;
}
