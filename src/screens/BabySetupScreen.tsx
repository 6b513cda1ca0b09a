import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandHeader } from '../components/auth/BrandHeader';
import { CreateOrJoinCard } from '../components/baby/CreateOrJoinCard';
import { FamilyLookupState } from '../components/baby/FamilyLookupState';
import { RemovalNotice } from '../components/baby/RemovalNotice';
import { useBabyForm } from '../components/baby/useBabyForm';
import { Screen } from '../components/common/Screen';
import { AccountCard } from '../components/settings/AccountCard';
import { useSignOut } from '../components/settings/useSignOut';
import { useBabies } from '../context/babies';
import { Button } from '../ui/Button';

export function BabySetupScreen(): ReactElement {
  const navigation = useNavigation();
  const { isKnown } = useBabies();
  const babyForm = useBabyForm();
  const signOut = useSignOut();

  return (
    <Screen>
      {isKnown ? (
        <View className="grow gap-3">
          <BrandHeader title="Welcome" subtitle="Who are you caring for?" />
          <RemovalNotice />
          <CreateOrJoinCard babyForm={babyForm} />
        </View>
      ) : (
        <View className="grow justify-center">
          <FamilyLookupState />
        </View>
      )}
      <View>
        <AccountCard onPress={() => navigation.navigate('Account')} />
        <View className="flex-row flex-wrap justify-center">
          <Button variant="link" label="Sign out" onPress={signOut} />
          <Button variant="link" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <Button
            variant="link"
            label="Delete my data"
            onPress={() => navigation.navigate('DeleteData')}
          />
        </View>
      </View>
    </Screen>
  );
}
