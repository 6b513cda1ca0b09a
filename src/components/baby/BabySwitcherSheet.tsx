import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useBabies } from '../../context/babies';
import { useDateFormatter } from '../../context/dateFormat';
import { useToday } from '../../context/time';
import { formatAge } from '../../domain/family/age';
import type { Baby } from '../../domain/family/baby';
import { formatStopwatchCaption } from '../../domain/stopwatch/stopwatchCaption';
import type { OpenBaby } from '../../services/babies/openBaby';
import { announceMessage } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { hideConfirmationToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { Avatar } from '../family/Avatar';

interface BabyOptionProps {
  openBaby: OpenBaby;
  index: number;
  isActive: boolean;
  onPress: () => void;
}

function BabyOption({
  openBaby: { baby, services },
  index,
  isActive,
  onPress,
}: BabyOptionProps): ReactElement {
  const today = useToday();
  const formatter = useDateFormatter();
  const stopwatch = useStore(services.stopwatch.store);
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border bg-card p-3 ${isActive ? 'border-accent' : 'border-line'}`}
    >
      <Avatar name={baby.name} index={index} />
      <View className="flex-1">
        <AppText variant="label">{baby.name}</AppText>
        <AppText variant="hint">{formatAge(baby.birthDate, today)}</AppText>
        {stopwatch && (
          <AppText variant="hint" tone="sleep" weight="semibold">
            {formatStopwatchCaption(stopwatch, formatter)}
          </AppText>
        )}
      </View>
      {isActive && <Icon name="checkmark-circle" size={24} tone="accent" />}
    </Touchable>
  );
}

interface BabySwitcherSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function BabySwitcherSheet({ isOpen, onClose }: BabySwitcherSheetProps): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { babies, activeBabyId } = useBabies();
  const { role } = useActiveBaby();

  function selectBaby(baby: Baby): void {
    onClose();
    hideConfirmationToast();
    account.babies.selectBaby(baby.id);
    announceMessage(`Now showing ${baby.name}`);
  }

  function openScreen(name: 'AddBaby' | 'Family'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Your babies"
      onClose={onClose}
      footer={
        <>
          {role === 'owner' && (
            <Button
              icon="person-add-outline"
              label="Invite family"
              onPress={() => openScreen('Family')}
            />
          )}
          <Button
            variant="tinted"
            icon="add"
            label="Add or join a baby"
            onPress={() => openScreen('AddBaby')}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Baby" className="gap-2">
        {babies.map((openBaby, index) => (
          <BabyOption
            key={openBaby.baby.id}
            openBaby={openBaby}
            index={index}
            isActive={openBaby.baby.id === activeBabyId}
            onPress={() => selectBaby(openBaby.baby)}
          />
        ))}
      </View>
    </Sheet>
  );
}
