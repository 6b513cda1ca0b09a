import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DisplayNameField } from '../components/auth/DisplayNameField';
import { Screen } from '../components/common/Screen';
import { useDiscardGuard } from '../components/common/useDiscardGuard';
import { OfflineNotice } from '../components/request/OfflineNotice';
import { RequestButton } from '../components/request/RequestButton';
import { useServerAction } from '../components/request/useServerAction';
import { useSession, useUser } from '../context/session';
import { displayNameFormSchema } from '../domain/account/accountForms';
import { SIGN_IN_METHOD_NAMES } from '../domain/account/user';
import { Card, RowGroup } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { showToast } from '../ui/toast';

export function AccountScreen(): ReactElement {
  const session = useSession();
  const user = useUser();
  const action = useServerAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(displayNameFormSchema),
    defaultValues: { displayName: user.displayName },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ displayName }) =>
    action.runRequest(async () => {
      if (displayName !== user.displayName) await session.updateDisplayName(displayName);
      closeScreen();
      showToast({ message: 'Name saved' });
    }),
  );

  return (
    <Screen
      title="Account"
      footer={<RequestButton action={action} label="Save" onPress={submitForm} />}
    >
      <OfflineNotice purpose="change your name" />
      <Card>
        <DisplayNameField
          control={control}
          name="displayName"
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
      </Card>
      <RowGroup title="Sign-in">
        {user.email !== null && <FieldRow label="Email" value={user.email} />}
        <FieldRow label="Method" value={SIGN_IN_METHOD_NAMES[user.signInMethod]} />
      </RowGroup>
    </Screen>
  );
}
