import Baby from 'lucide-react-native/icons/baby';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { OfflineNotice } from '../components/request/OfflineNotice';
import { RequestButton } from '../components/request/RequestButton';
import { useServerAction } from '../components/request/useServerAction';
import { FactRow } from '../components/settings/FactRow';
import { ExportOffer } from '../components/transfer/ExportOffer';
import { useAccount } from '../context/account';
import { useBabies } from '../context/babies';
import { useSession } from '../context/session';
import { describeDeletionOutcome } from '../domain/family/deletionOutcome';
import { RowGroup } from '../ui/Card';
import { requestConfirmation } from '../ui/dialog';
import { Footnote } from '../ui/Footnote';

export function DeleteDataScreen(): ReactElement {
  const session = useSession();
  const { userId } = useAccount();
  const { isKnown, babies } = useBabies();
  const action = useServerAction();

  async function confirmDeletion(): Promise<void> {
    const outcomes = babies.map((family) => describeDeletionOutcome(family, userId));
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account and data?',
      message: [...outcomes, 'This cannot be undone.'].join('\n\n'),
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my data',
      isDestructive: true,
    });
    if (isConfirmed) await action.runRequest(() => session.deleteAccount());
  }

  return (
    <Screen
      title="Delete my data"
      footer={
        <RequestButton
          action={action}
          variant="danger"
          icon="trash-outline"
          label="Delete my account"
          onPress={confirmDeletion}
        />
      }
    >
      <OfflineNotice purpose="delete your data" />
      <ExportOffer />
      <RowGroup title="What will be deleted">
        <FactRow
          icon={UserX}
          tone="health"
          title="Your account"
          text="Your sign-in, name, family memberships, invite codes and reminder settings."
        />
        <FactRow
          icon={Smartphone}
          tone="health"
          title="Your data on this phone"
          text="Voice recordings, monitor history, notifications and its copy of the records, including unsent changes."
        />
        {!isKnown && (
          <FactRow
            icon={Baby}
            tone="health"
            title="Any baby only you care for"
            text="The profile and records go within 30 days. A shared baby stays with the family, and the longest-standing member takes over as owner."
          />
        )}
      </RowGroup>
      {babies.length > 0 && (
        <RowGroup title="What happens to the records">
          {babies.map((family) => (
            <FactRow
              key={family.baby.id}
              icon={Baby}
              tone="sleep"
              title={family.baby.name}
              text={describeDeletionOutcome(family, userId)}
            />
          ))}
        </RowGroup>
      )}
      <Footnote icon="phone-portrait-outline">
        If you also signed in on another phone, remove the app there to clear its copy.
      </Footnote>
    </Screen>
  );
}
