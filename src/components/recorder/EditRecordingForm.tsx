import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import type { Sound } from '../../domain/sounds/sound';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/dialog';
import { Notice } from '../../ui/Notice';
import { RecordingNameField, useRecordingNameForm } from './RecordingNameField';

interface EditRecordingFormProps {
  sound: Sound;
  onDone: () => void;
}

export function EditRecordingForm({ sound, onDone }: EditRecordingFormProps): ReactElement {
  const { soundLibrary } = useAccount();
  const { control, handleSubmit, setError, formState } = useRecordingNameForm(sound.title);
  const errorMessage = formState.errors.root?.message;

  function finishEdit(edit: Promise<void>, failureMessage: string): Promise<void> {
    return edit.then(onDone, () => setError('root', { message: failureMessage }));
  }

  const saveName = handleSubmit(({ name }) =>
    finishEdit(
      soundLibrary.renameRecording(sound.id, name),
      'The name could not be saved. Please try again.',
    ),
  );

  async function deleteRecording(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${sound.title}”?`,
      message: 'It is kept only on this phone, so it cannot be brought back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await finishEdit(
      soundLibrary.removeRecording(sound.id),
      'The recording could not be deleted. Please try again.',
    );
  }

  return (
    <>
      <RecordingNameField control={control} onSubmit={saveName} />
      {errorMessage !== undefined && <Notice severity="error" message={errorMessage} />}
      <Button
        variant="filled"
        label="Save name"
        isBusy={formState.isSubmitting}
        onPress={saveName}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete recording"
        onPress={deleteRecording}
      />
    </>
  );
}
