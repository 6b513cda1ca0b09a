import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '../common/FormTextField';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Values, Output>>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="Your name"
      hint="Your family sees it on the records you log."
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="given-name"
      {...props}
    />
  );
}
