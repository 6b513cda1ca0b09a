import type { ReactElement } from 'react';

import { BREAST_SIDE_LABELS } from '../../domain/editor/choiceLabels';
import type { NursingSide } from '../../domain/events/careEvent';
import { getCurrentSide, type Stopwatch } from '../../domain/stopwatch/stopwatch';
import { formatTimer } from '../../domain/time/duration';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ElapsedTime } from './ElapsedTime';
import { useStopwatchControls } from './useStopwatchControls';

/** Larger text would not fit the disc. */
const MAX_TEXT_SCALE = 1.3;

const SHAPE_CLASSES = {
  disc: 'h-28 w-28 border-2',
  pill: 'min-h-touch flex-1 flex-row gap-1.5 border',
};

interface SideButtonProps {
  side: NursingSide;
  shape: 'disc' | 'pill';
  stopwatch: Stopwatch | null;
  onRun: (side: NursingSide) => void;
}

/** Shows the time of one nursing side. A press runs that side, or pauses it if it is running. */
export function SideButton({ side, shape, stopwatch, onRun }: SideButtonProps): ReactElement {
  const { pauseTiming } = useStopwatchControls();
  const isRunning = stopwatch?.state === 'running' && getCurrentSide(stopwatch) === side;
  const colorClasses = isRunning ? 'border-accent bg-accent/10' : 'border-outline bg-transparent';
  return (
    <Touchable
      role="switch"
      aria-checked={isRunning}
      className={`items-center justify-center rounded-full ${SHAPE_CLASSES[shape]} ${colorClasses}`}
      onPress={isRunning ? pauseTiming : () => onRun(side)}
    >
      <Icon
        name={isRunning ? 'pause' : 'play'}
        size={shape === 'disc' ? 22 : 14}
        tone={isRunning ? 'accent' : 'ink'}
      />
      <AppText
        variant={shape === 'disc' ? 'label' : 'small'}
        weight="bold"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {BREAST_SIDE_LABELS[side]}
      </AppText>
      <AppText
        variant={shape === 'disc' ? 'body' : 'small'}
        tone="muted"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className="tabular-nums"
      >
        {stopwatch ? <ElapsedTime stopwatch={stopwatch} side={side} /> : formatTimer(0)}
      </AppText>
    </Touchable>
  );
}
