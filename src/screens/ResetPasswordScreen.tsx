import { valibotResolver } from '@hookform/resolvers/valibot';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { EmailField } from '../components/auth/EmailField';
import { Screen } from '../components/common/Screen';
import { OfflineNotice } from '../components/request/OfflineNotice';
import { RequestButton } from '../components/request/RequestButton';
import { useServerAction } from '../components/request/useServerAction';
import { useSession } from '../context/session';
import { resetPasswordFormSchema } from '../domain/account/accountForms';
import { announceMessage } from '../ui/announce';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

const TITLE = 'Reset password';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const action = useServerAction();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(resetPasswordFormSchema),
    defaultValues: route.params,
  });
  const submitForm = handleSubmit(({ email }) =>
    action.runRequest(async () => {
      await session.sendPasswordReset(email);
      setRecipient(email);
      announceMessage('Reset link requested');
    }),
  );

  if (recipient !== null) {
    return (
      <Screen
        title={TITLE}
        footer={
          <Button variant="filled" label="Back to sign in" onPress={() => navigation.goBack()} />
        }
      >
        <EmptyState
          icon={MailCheck}
          title="Check your inbox"
          message={`If ${recipient} has an account, a link to choose a new password is on its way. It may land in spam.`}
        >
          <Button variant="link" label="Use another address" onPress={() => setRecipient(null)} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={<RequestButton action={action} label="Send reset link" onPress={submitForm} />}
    >
      <OfflineNotice purpose="reset your password" />
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <Badge icon={KeyRound} tone="accent" size={48} />
          <AppText className="flex-1">We will email you a link to choose a new password.</AppText>
        </View>
        <EmailField
          control={control}
          name="email"
          enterKeyHint="send"
          onSubmitEditing={() => void submitForm()}
        />
      </Card>
    </Screen>
  );
}
