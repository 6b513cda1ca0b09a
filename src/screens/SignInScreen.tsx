import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { BrandHeader } from '../components/auth/BrandHeader';
import { EmailField } from '../components/auth/EmailField';
import { PasswordField } from '../components/auth/PasswordField';
import { SessionEndNotice } from '../components/auth/SessionEndNotice';
import { SocialSignInButtons } from '../components/auth/SocialSignInButtons';
import { Screen } from '../components/common/Screen';
import { OfflineNotice } from '../components/request/OfflineNotice';
import { RequestButton } from '../components/request/RequestButton';
import { useServerAction } from '../components/request/useServerAction';
import { APP_NAME } from '../constants/branding';
import { useSession, useSessionState } from '../context/session';
import { signInFormSchema } from '../domain/account/accountForms';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const sessionState = useSessionState();
  const end = sessionState.status === 'signedOut' ? sessionState.end : null;
  const action = useServerAction();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: valibotResolver(signInFormSchema),
    defaultValues: { email: end?.reason === 'expired' ? (end.email ?? '') : '', password: '' },
  });
  const submitForm = handleSubmit((credentials) =>
    action.runRequest(() => session.signInWithPassword(credentials)),
  );

  return (
    <Screen>
      <View className="grow justify-center gap-3">
        <BrandHeader title={APP_NAME} subtitle="Shared baby care. Quieter nights." />
        {end && <SessionEndNotice end={end} />}
        <OfflineNotice purpose="sign in" />
        <Card padding="horizontal" className="pb-1 pt-4">
          <View className="gap-3">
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
              autoComplete="current-password"
              className="pb-1"
              onSubmitEditing={() => void submitForm()}
            />
            <RequestButton action={action} label="Sign in" onPress={submitForm} />
          </View>
          <Button
            variant="link"
            label="Forgot your password?"
            onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
          />
        </Card>
        <Button
          variant="tinted"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
        <SocialSignInButtons />
      </View>
    </Screen>
  );
}
