import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { confirmDiscard } from '../components/recorder/confirmDiscard';
import { RecordingStep } from '../components/recorder/RecordingStep';
import { ReviewStep } from '../components/recorder/ReviewStep';
import { useMonitorSuspension } from '../context/monitor';
import { useRecorderSession } from '../context/playback';
import { announceMessage } from '../ui/announce';

export function RecorderScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useRecorderSession();
  const state = useStore(session.state);
  useMonitorSuspension();

  usePreventRemove(state.phase !== 'idle', async ({ data }) => {
    // A save leaves the screen before the next render, so the phase is read from the store.
    const hasTake = session.state.getState().phase !== 'idle';
    if (hasTake && !(await confirmDiscard())) return;
    // The microphone must be released before unmounting lets the cry monitor reopen it.
    await session.discardTake();
    navigation.dispatch(data.action);
  });

  // The start is not announced, because the screen reader's voice would be recorded.
  useEffect(() => {
    if (state.phase === 'review') announceMessage('Recording stopped');
  }, [state.phase]);

  return state.phase === 'review' ? (
    <ReviewStep session={session} take={state.take} />
  ) : (
    <RecordingStep session={session} state={state} />
  );
}
