import type { ReactElement } from 'react';
import { View } from 'react-native';

import { APP_NAME } from '../../constants/branding';
import { usePorts } from '../../context/app';
import { useDateFormatter } from '../../context/dateFormat';
import type { IssuedInvite } from '../../domain/family/family';
import { toDayKey } from '../../domain/time/calendarDay';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { reportFailure, showToast } from '../../ui/toast';

export function InviteCode({
  invite,
  babyName,
}: {
  invite: IssuedInvite;
  babyName: string;
}): ReactElement {
  const { textSharing } = usePorts();
  const { shareText } = textSharing;
  const { formatDay, formatTime } = useDateFormatter();
  const { code, expiresAt } = invite;
  const characters = Array.from(code);
  const validity = `Works once, until ${formatDay(toDayKey(expiresAt), 'short')} at ${formatTime(expiresAt)}`;
  const invitation = `Join ${babyName}’s family on ${APP_NAME}. Create an account, choose “Join with invite code” and enter ${code}\n${validity}.`;

  async function copyCode(): Promise<void> {
    await textSharing.copyText(code);
    showToast({ message: 'Code copied' });
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Invite code ${characters.join(' ')}`}
        className="flex-row gap-1.5"
      >
        {characters.map((character, index) => (
          <View
            key={index}
            className="flex-1 items-center rounded-xl border border-line bg-night/50 py-2.5"
          >
            <AppText variant="title" tone="accent">
              {character}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="hint" className="text-center">
        {validity}
      </AppText>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant={shareText ? 'outlined' : 'filled'}
          icon="copy-outline"
          label="Copy"
          className="grow"
          onPress={() => reportFailure(copyCode(), 'The code could not be copied.')}
        />
        {shareText && (
          <Button
            variant="filled"
            icon="share-outline"
            label="Share"
            className="grow"
            onPress={() =>
              reportFailure(shareText(invitation), 'Sharing did not work. Copy the code instead.')
            }
          />
        )}
      </View>
    </>
  );
}
