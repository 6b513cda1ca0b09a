import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isNearlySilent } from '../../domain/sounds/waveform';
import type { RecorderSession, Take } from '../../services/recorder/recorderSession';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast';
import { Screen } from '../common/Screen';
import { PlaybackFailureNotice } from '../sounds/PlaybackFailureNotice';
import { confirmDiscard } from './confirmDiscard';
import { RecordingNameField, useRecordingNameForm } from './RecordingNameField';
import { TakePreview } from './TakePreview';

const SAVE_FAILURE_MESSAGE =
  'The phone’s storage may be full. Your recording is still here: free some space, then save again.';

const AUTOMATIC_STOP_MESSAGES = {
  limit: 'Recording stopped at the 2 minute limit.',
  interruption: 'Recording was interrupted. Everything up to then is here.',
};

interface ReviewStepProps {
  session: RecorderSession;
  take: Take;
}

export function ReviewStep({ session, take }: ReviewStepProps): ReactElement {
  const navigation = useNavigation();
  const { control, handleSubmit, setError, formState } = useRecordingNameForm('');
  const errorMessage = formState.errors.root?.message;

  const saveTake = handleSubmit(async ({ name }) => {
    try {
      await session.saveTake(name);
    } catch {
      setError('root', { message: SAVE_FAILURE_MESSAGE });
      return;
    }
    showToast({ message: `“${name}” was added to your sounds` });
    if (navigation.isFocused()) navigation.goBack();
  });

  async function discardTake(): Promise<void> {
    if (await confirmDiscard()) await session.discardTake();
  }

  return (
    <Screen
      title="Your recording"
      subtitle="Listen, then name it"
      footer={
        <View className="flex-row gap-3">
          <Button label="Discard" onPress={discardTake} className="flex-1" />
          <Button
            variant="filled"
            label="Save"
            isBusy={formState.isSubmitting}
            onPress={saveTake}
            className="flex-1"
          />
        </View>
      }
    >
      {errorMessage !== undefined && (
        <Notice severity="error" title="Could not save" message={errorMessage} />
      )}
      <PlaybackFailureNotice />
      <TakePreview take={take} onPlay={session.previewTake} />
      <RecordingNameField control={control} onSubmit={saveTake} />
      {take.endedBy !== 'user' && <Notice message={AUTOMATIC_STOP_MESSAGES[take.endedBy]} />}
      {isNearlySilent(take.levelsDb) && (
        <Notice
          severity="warning"
          message="The microphone picked up almost nothing. Listen before you save."
        />
      )}
    </Screen>
  );
}
