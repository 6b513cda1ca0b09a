import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../context/account';
import { Notice } from '../../ui/Notice';

export function PlaybackFailureNotice(): ReactElement | null {
  const { playback } = useAccount();
  const failure = useStore(playback.state, (state) => state.failure);
  if (!failure) return null;
  return (
    <Notice
      severity="error"
      message={`“${failure.sound.title}” could not be played. Please try again.`}
      onDismiss={playback.dismissFailure}
    />
  );
}
