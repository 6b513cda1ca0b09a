import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { recordingNameSchema } from '../../domain/sounds/recordingRules';
import { FormTextField } from '../common/FormTextField';

const formSchema = v.object({ name: recordingNameSchema });

type RecordingNameValues = v.InferOutput<typeof formSchema>;

export function useRecordingNameForm(initialName: string): UseFormReturn<RecordingNameValues> {
  return useForm({ resolver: valibotResolver(formSchema), defaultValues: { name: initialName } });
}

interface RecordingNameFieldProps {
  control: Control<RecordingNameValues>;
  onSubmit: () => void;
}

export function RecordingNameField({ control, onSubmit }: RecordingNameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="name"
      label="Name"
      placeholder="For example, Dad humming"
      autoComplete="off"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
