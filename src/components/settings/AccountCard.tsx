import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUser } from '../../context/session';
import { SIGN_IN_METHOD_NAMES } from '../../domain/account/user';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { Avatar } from '../family/Avatar';

export function AccountCard({ onPress }: { onPress: () => void }): ReactElement {
  const { displayName, email, signInMethod } = useUser();
  return (
    <Touchable onPress={onPress}>
      <Card padding="horizontal" className="flex-row items-center gap-3 py-3">
        <Avatar name={displayName} />
        <View className="flex-1">
          <AppText variant="overline">Account</AppText>
          <AppText variant="label">{displayName}</AppText>
          <AppText variant="hint" numberOfLines={1} ellipsizeMode="middle">
            {email ?? SIGN_IN_METHOD_NAMES[signInMethod]}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Card>
    </Touchable>
  );
}
