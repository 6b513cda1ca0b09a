import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { hasSection } from '../../domain/editor/editorLayouts';
import { Button } from '../../ui/Button';
import { useStopwatchControls } from '../stopwatch/useStopwatchControls';
import type { SectionProps } from './sectionProps';

const ROW_CLASSES = '-m-1 flex-row flex-wrap';

/** Takes half of a row, or all of it when large text no longer fits. */
function FooterButton(props: ComponentProps<typeof Button>): ReactElement {
  return (
    <View className="min-w-[49.9%] grow p-1">
      <Button className="grow" {...props} />
    </View>
  );
}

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
          <FooterButton variant="link" label="Discard" onPress={onDiscard} />
          {state !== 'stopped' && <FooterButton icon="stop" label="Stop" onPress={stopTiming} />}
        </View>
      )}
      <View className={ROW_CLASSES}>
        {canStart && (
          <FooterButton
            variant={isStartMain ? 'filled' : 'outlined'}
            icon={isStartMain ? 'play' : 'stopwatch-outline'}
            label="Start"
            accessibilityHint="Starts the stopwatch"
            onPress={() => runStopwatch()}
          />
        )}
        {state === 'running' && <FooterButton icon="pause" label="Pause" onPress={pauseTiming} />}
        {(state === 'paused' || state === 'stopped') && (
          <FooterButton icon="play" label="Resume" onPress={() => runStopwatch()} />
        )}
        <FooterButton variant={isStartMain ? 'outlined' : 'filled'} label="Save" onPress={onSave} />
      </View>
    </>
  );
}
