import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/Button';
import { useStopwatchControls } from '../stopwatch/useStopwatchControls';
import type { SectionProps } from './sectionProps';

export function EditorFooter({
  editor: { source },
  timing,
  onSave,
}: SectionProps & { onSave: () => void }): ReactElement {
  const { pauseTiming, stopTiming } = useStopwatchControls();
  const { state, endAt, runStopwatch } = timing;
  const canStart = state === 'idle' && source.stopwatchKind !== null && endAt === null;
  // A sleep cannot be saved without an end, and nursing is nearly always timed.
  const isStartMain = canStart && (source.kind === 'sleep' || source.kind === 'nursing');
  const resumeButton = (
    <Button icon="play" label="Resume" className="flex-1" onPress={() => runStopwatch()} />
  );

  return (
    <>
      {(state === 'running' || state === 'paused') && (
        <View className="flex-row gap-2">
          {state === 'running' ? (
            <Button icon="pause" label="Pause" className="flex-1" onPress={pauseTiming} />
          ) : (
            resumeButton
          )}
          <Button icon="stop" label="Stop" className="flex-1" onPress={stopTiming} />
        </View>
      )}
      {state === 'stopped' && <View className="flex-row">{resumeButton}</View>}
      {canStart && (
        <Button
          variant={isStartMain ? 'filled' : 'outlined'}
          icon="play"
          label="Start"
          onPress={() => runStopwatch()}
        />
      )}
      <Button variant={isStartMain ? 'outlined' : 'filled'} label="Save" onPress={onSave} />
    </>
  );
}
