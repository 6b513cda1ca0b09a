import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasSection } from '../../domain/editor/editorLayouts';
import { Button } from '../../ui/Button';
import { useStopwatchControls } from '../stopwatch/useStopwatchControls';
import type { SectionProps } from './sectionProps';

// Two equal buttons in a row, which wraps when large text no longer fits.
const ROW_CLASSES = 'flex-row flex-wrap gap-2';
const BUTTON_CLASSES = 'min-w-[48%] grow';

interface EditorFooterProps extends SectionProps {
  onSave: () => void;
  onDiscard: () => void;
}

/** Start, Pause and Resume share one position, and Save never moves. */
export function EditorFooter({
  editor: { source },
  timing,
  onSave,
  onDiscard,
}: EditorFooterProps): ReactElement {
  const { pauseTiming, stopTiming } = useStopwatchControls();
  const { state, endAt, runStopwatch } = timing;
  const canStart = state === 'idle' && source.stopwatchKind !== null && endAt === null;
  const isStartMain = canStart && !hasSection(source.kind, 'amount');

  return (
    <>
      {state !== 'idle' && (
        <View className={ROW_CLASSES}>
          <Button variant="link" label="Discard" className={BUTTON_CLASSES} onPress={onDiscard} />
          {state !== 'stopped' && (
            <Button icon="stop" label="Stop" className={BUTTON_CLASSES} onPress={stopTiming} />
          )}
        </View>
      )}
      <View className={ROW_CLASSES}>
        {canStart && (
          <Button
            variant={isStartMain ? 'filled' : 'outlined'}
            icon={isStartMain ? 'play' : 'stopwatch-outline'}
            label="Start"
            accessibilityHint="Starts the stopwatch"
            className={BUTTON_CLASSES}
            onPress={() => runStopwatch()}
          />
        )}
        {state === 'running' && (
          <Button icon="pause" label="Pause" className={BUTTON_CLASSES} onPress={pauseTiming} />
        )}
        {(state === 'paused' || state === 'stopped') && (
          <Button
            icon="play"
            label="Resume"
            className={BUTTON_CLASSES}
            onPress={() => runStopwatch()}
          />
        )}
        <Button
          variant={isStartMain ? 'outlined' : 'filled'}
          label="Save"
          className={BUTTON_CLASSES}
          onPress={onSave}
        />
      </View>
    </>
  );
}
