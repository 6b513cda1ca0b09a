import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getRecentBars } from '../../domain/sounds/waveform';
import type {
  RecorderProblem,
  RecorderSession,
  RecorderState,
} from '../../services/recorder/recorderSession';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../common/PermissionNotice';
import { Screen } from '../common/Screen';
import { CountdownRing } from './CountdownRing';
import { RecordButton } from './RecordButton';
import { Waveform } from './Waveform';

const BAR_COUNT = 40;

function ProblemNotice({ problem }: { problem: RecorderProblem }): ReactElement {
  switch (problem) {
    case 'permissionDenied':
      return (
        <PermissionNotice
          icon="mic-off-outline"
          title="Microphone access is off"
          message="Recording your voice needs the microphone. What you record stays on this phone."
        />
      );
    case 'recordingFailed':
      return (
        <Notice
          severity="error"
          title="Recording did not work"
          message="Another app or a call may be using the microphone, or the phone’s storage may be full."
        />
      );
    case 'tooShort':
      return <Notice message="That was too short to keep. Record for at least a second." />;
  }
}

interface RecordingStepProps {
  session: RecorderSession;
  state: Exclude<RecorderState, { phase: 'review' }>;
}

export function RecordingStep({ session, state }: RecordingStepProps): ReactElement {
  const isRecording = state.phase === 'recording';
  return (
    <Screen
      title="Record voice"
      subtitle="It stays on this phone"
      footer={
        <RecordButton
          isRecording={isRecording}
          onPress={isRecording ? session.stopRecording : session.startRecording}
        />
      }
    >
      {!isRecording && state.problem && <ProblemNotice problem={state.problem} />}
      <View className="grow justify-center gap-4">
        <CountdownRing elapsedMs={isRecording ? state.durationMs : 0} />
        <Waveform
          label="Microphone level"
          bars={getRecentBars(isRecording ? state.levelsDb : [], BAR_COUNT)}
        />
        <View className="gap-1">
          <AppText variant="heading" tone={isRecording ? 'accent' : 'ink'} className="text-center">
            {isRecording ? 'Recording' : 'Sing, hum or shush'}
          </AppText>
          <AppText tone="muted" className="text-center">
            Hold the phone close, and end softly: it will play in a loop.
          </AppText>
        </View>
      </View>
    </Screen>
  );
}
