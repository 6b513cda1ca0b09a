import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useActiveBaby } from '../../context/activeBaby';
import { useToday } from '../../context/time';
import { formatAge } from '../../domain/family/age';
import { IconButton } from '../../ui/Button';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BabySwitcherSheet } from '../baby/BabySwitcherSheet';
import { BedtimeButton } from '../bedtime/BedtimeButton';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { baby } = useActiveBaby();
  const today = useToday();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <>
      <ScreenHeader
        title={baby.name}
        titleAction={{
          label: 'switch baby',
          isExpanded: isSwitcherOpen,
          onPress: () => setIsSwitcherOpen(true),
        }}
        subtitle={formatAge(baby.birthDate, today)}
        actions={
          <>
            <BedtimeButton />
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      {isSwitcherOpen && <BabySwitcherSheet isOpen onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
