import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DisplayNameField } from '../components/auth/DisplayNameField';
import { EmailField } from '../components/auth/EmailField';
import { PasswordField } from '../components/auth/PasswordField';
import { Screen } from '../components/common/Screen';
import { OfflineNotice } from '../components/request/OfflineNotice';
import { RequestButton } from '../components/request/RequestButton';
import { useServerAction } from '../components/request/useServerAction';
import { useSession } from '../context/session';
import { MIN_PASSWORD_LENGTH, signUpFormSchema } from '../domain/account/accountForms';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';

export function SignUpScreen(): ReactElement {
  const session = useSession();
  const action = useServerAction();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(signUpFormSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = handleSubmit((details) => action.runRequest(() => session.signUp(details)));

  return (
    <Screen
      title="New account"
      footer={<RequestButton action={action} label="Create account" onPress={submitForm} />}
    >
      <OfflineNotice purpose="create an account" />
      <Card className="gap-3">
        <DisplayNameField
          control={control}
          name="displayName"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          onSubmitEditing={() => void submitForm()}
        />
      </Card>
      <Footnote icon="people-outline">
        Everyone in the family has their own account. If you were sent an invite code, you will
        enter it next.
      </Footnote>
    </Screen>
  );
}
