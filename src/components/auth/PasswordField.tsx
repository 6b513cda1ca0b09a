import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '../../ui/Button';
import { FormTextField } from '../common/FormTextField';

export function PasswordField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Values, Output>>, 'label'>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <IconButton
          variant="link"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
