import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useActiveBaby } from '../../context/activeBaby';
import { useToday } from '../../context/time';
import { formatAge } from '../../domain/family/age';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { BabySwitcherSheet } from '../baby/BabySwitcherSheet';
import { BedtimeButton } from '../bedtime/BedtimeButton';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { baby } = useActiveBaby();
  const today = useToday();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <View className="pb-3 pt-2.5">
      <View className="flex-row items-center gap-2">
        <Touchable
          aria-label={`${baby.name}, switch baby`}
          onPress={() => setIsSwitcherOpen(true)}
          className="min-h-touch flex-1 flex-row items-center gap-1.5"
        >
          <AppText variant="title" role="heading" numberOfLines={1} className="shrink">
            {baby.name}
          </AppText>
          <Icon name="chevron-down" size={16} tone="muted" />
        </Touchable>
        <BedtimeButton />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <AppText tone="muted">{formatAge(baby.birthDate, today)}</AppText>
      {isSwitcherOpen && <BabySwitcherSheet isOpen onClose={() => setIsSwitcherOpen(false)} />}
    </View>
  );
}
