import type { ReactElement } from 'react';

import { BabyFields } from '../components/baby/BabyFields';
import { DeleteBabyCard } from '../components/baby/DeleteBabyCard';
import { SEX_OPTIONS } from '../components/baby/sexOptions';
import { useBabyForm } from '../components/baby/useBabyForm';
import { Screen } from '../components/common/Screen';
import { useDiscardGuard } from '../components/common/useDiscardGuard';
import { OfflineNotice } from '../components/request/OfflineNotice';
import { RequestButton } from '../components/request/RequestButton';
import { useServerAction } from '../components/request/useServerAction';
import { useAccount } from '../context/account';
import { useActiveBaby, useAuthorNames } from '../context/activeBaby';
import { useDateFormatter } from '../context/dateFormat';
import type { Baby } from '../domain/family/baby';
import { Card, RowGroup } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/toast';

const TITLE = 'Baby profile';

function EditableProfile({ baby }: { baby: Baby }): ReactElement {
  const { babies } = useAccount();
  const action = useServerAction();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useBabyForm(baby);
  const closeScreen = useDiscardGuard(isDirty);
  const submitForm = handleSubmit((profile) =>
    action.runRequest(async () => {
      if (isDirty) await babies.updateBaby(baby.id, profile);
      closeScreen();
      showToast({ message: 'Profile saved' });
    }),
  );

  return (
    <Screen
      title={TITLE}
      footer={<RequestButton action={action} label="Save" onPress={submitForm} />}
    >
      <OfflineNotice purpose="change or delete the profile" />
      <Card>
        <BabyFields control={control} />
      </Card>
      <DeleteBabyCard />
    </Screen>
  );
}

function ReadOnlyProfile({ baby }: { baby: Baby }): ReactElement {
  const { formatDay } = useDateFormatter();
  const getMemberName = useAuthorNames();
  const sexLabel = SEX_OPTIONS.find(({ value }) => value === (baby.sex ?? 'unspecified'))?.label;
  return (
    <Screen title={TITLE}>
      <RowGroup>
        <FieldRow label="Name" value={baby.name} />
        <FieldRow label="Birth date" value={formatDay(baby.birthDate, 'withYear')} />
        <FieldRow label="Sex" value={sexLabel} />
      </RowGroup>
      <Notice
        icon="lock-closed-outline"
        message={`Only the owner, ${getMemberName(baby.ownerId)}, can change the profile.`}
      />
    </Screen>
  );
}

export function BabyProfileScreen(): ReactElement {
  const { baby, role } = useActiveBaby();
  return role === 'owner' ? <EditableProfile baby={baby} /> : <ReadOnlyProfile baby={baby} />;
}
