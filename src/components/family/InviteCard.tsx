import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useUnusedInvite } from '../../context/babies';
import { useNow } from '../../context/time';
import { announceMessage } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { RequestButton } from '../request/RequestButton';
import { useServerAction } from '../request/useServerAction';
import { InviteCode } from './InviteCode';

export function InviteCard(): ReactElement {
  const { invites } = useAccount().babies;
  const { baby } = useActiveBaby();
  const invite = useUnusedInvite(baby.id);
  const now = useNow();
  const action = useServerAction();
  const hasValidInvite = invite !== undefined && invite.expiresAt > now;

  async function createInvite(): Promise<void> {
    await invites.createInvite(baby.id);
    announceMessage('The code is ready');
  }

  return (
    <Card className="gap-3">
      <AppText variant="overline" role="heading" aria-level={2}>
        Invite someone
      </AppText>
      {hasValidInvite ? (
        <InviteCode invite={invite} babyName={baby.name} />
      ) : (
        <AppText>
          {invite
            ? 'Your last code has expired. A new one lasts 48 hours.'
            : `A partner, grandparent or sitter can see and log ${baby.name}’s care on their own phone. A code lets one person join within 48 hours.`}
        </AppText>
      )}
      <RequestButton
        action={action}
        variant={hasValidInvite ? 'link' : 'filled'}
        icon={hasValidInvite ? undefined : 'person-add-outline'}
        label={hasValidInvite ? 'Create another code' : 'Create invite code'}
        onPress={() => action.runRequest(createInvite)}
      />
    </Card>
  );
}
