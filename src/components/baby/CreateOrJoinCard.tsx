import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactElement, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '../../context/account';
import { usePorts } from '../../context/app';
import { useUser } from '../../context/session';
import type { Baby, BabyProfile } from '../../domain/family/baby';
import { inviteFormSchema } from '../../domain/family/familyForms';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FormTextField } from '../common/FormTextField';
import { OfflineNotice } from '../request/OfflineNotice';
import { RequestButton } from '../request/RequestButton';
import { useServerAction } from '../request/useServerAction';
import { BabyFields } from './BabyFields';

const MODE_OPTIONS = [
  { value: 'create', label: 'New baby' },
  { value: 'join', label: 'Join with invite code' },
] as const;

interface CreateOrJoinCardProps {
  babyForm: UseFormReturn<BabyProfile>;
  onAdded?: (baby: Baby) => void;
}

export function CreateOrJoinCard({ babyForm, onAdded }: CreateOrJoinCardProps): ReactElement {
  const { babies } = useAccount();
  const { displayName } = useUser();
  const [mode, setMode] = useState<'create' | 'join'>('create');
  const [newBabyId] = useState(usePorts().createId);
  const inviteForm = useForm({
    resolver: valibotResolver(inviteFormSchema),
    defaultValues: { code: '' },
  });
  const createAction = useServerAction();
  const joinAction = useServerAction();

  const createBaby = babyForm.handleSubmit((profile) =>
    createAction.runRequest(() => babies.createBaby(newBabyId, profile, displayName).then(onAdded)),
  );
  const joinFamily = inviteForm.handleSubmit(({ code }) =>
    joinAction.runRequest(() => babies.joinWithInvite(code, displayName).then(onAdded)),
  );

  return (
    <>
      <OfflineNotice purpose={mode === 'create' ? 'add a baby' : 'join a family'} />
      <SegmentedControl
        label="Create or join"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {mode === 'create' ? (
        <Card key={mode} className="gap-4">
          <BabyFields control={babyForm.control} />
          <RequestButton action={createAction} label="Create" onPress={createBaby} />
        </Card>
      ) : (
        <Card key={mode} className="gap-4">
          <AppText>
            Ask whoever set up the baby for a code. They make one in Settings, under Family.
          </AppText>
          <FormTextField
            control={inviteForm.control}
            name="code"
            label="Invite code"
            hint="A code works once and lasts 48 hours."
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => void joinFamily()}
          />
          <RequestButton action={joinAction} label="Join" onPress={joinFamily} />
        </Card>
      )}
    </>
  );
}
