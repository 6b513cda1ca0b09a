import type { ReactElement } from 'react';

import { CreateOrJoinCard } from '../components/baby/CreateOrJoinCard';
import { useBabyForm } from '../components/baby/useBabyForm';
import { Screen } from '../components/common/Screen';
import { useDiscardGuard } from '../components/common/useDiscardGuard';
import type { Baby } from '../domain/family/baby';
import { showToast } from '../ui/toast';

export function AddBabyScreen(): ReactElement {
  const babyForm = useBabyForm();
  const closeScreen = useDiscardGuard(babyForm.formState.isDirty);

  function handleAdded({ name }: Baby): void {
    closeScreen();
    showToast({ message: `Now showing ${name}. Tap the name on Home to switch.` });
  }

  return (
    <Screen title="Add a baby">
      <CreateOrJoinCard babyForm={babyForm} onAdded={handleAdded} />
    </Screen>
  );
}
