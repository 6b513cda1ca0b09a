import type { ReactElement } from 'react';

import { type ButtonVariant, IconButton } from '../../ui/Button';
import { useStopwatchControls } from './useStopwatchControls';

interface PauseToggleProps {
  isRunning: boolean;
  variant?: ButtonVariant;
}

export function PauseToggle({ isRunning, variant }: PauseToggleProps): ReactElement {
  const { pauseTiming, resumeTiming } = useStopwatchControls();
  return isRunning ? (
    <IconButton variant={variant} icon="pause" label="Pause stopwatch" onPress={pauseTiming} />
  ) : (
    <IconButton
      variant={variant}
      icon="play"
      label="Resume stopwatch"
      onPress={() => resumeTiming()}
    />
  );
}
