import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { AccountCard } from '../components/settings/AccountCard';
import { UnitSettings } from '../components/settings/UnitSettings';
import { useSignOut } from '../components/settings/useSignOut';
import { SyncStatusLine } from '../components/sync/SyncStatusLine';
import { ExportRow } from '../components/transfer/ExportRow';
import { useActiveBaby } from '../context/activeBaby';
import { formatCount } from '../domain/text/plural';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const activeBaby = useActiveBaby();
  const { baby, members } = activeBaby;
  const signOut = useSignOut();

  return (
    <Screen title="Settings">
      <SyncStatusLine />
      <AccountCard onPress={() => navigate('Account')} />
      <RowGroup title={baby.name}>
        <FieldRow
          icon="happy-outline"
          label="Baby profile"
          onPress={() => navigate('BabyProfile')}
        />
        <FieldRow
          icon="people-outline"
          label="Family"
          placeholder={
            members.length > 1 ? formatCount(members.length, 'member') : 'Invite someone'
          }
          onPress={() => navigate('Family')}
        />
        <FieldRow
          icon="notifications-outline"
          label="Reminders"
          onPress={() => navigate('Reminders')}
        />
      </RowGroup>
      <RowGroup>
        <FieldRow
          icon="add-circle-outline"
          label="Add or join a baby"
          onPress={() => navigate('AddBaby')}
        />
      </RowGroup>
      <UnitSettings />
      <RowGroup title="Your data">
        <FieldRow
          icon="download-outline"
          label="Import records"
          onPress={() => navigate('Import')}
        />
        <ExportRow openBaby={activeBaby} />
        <FieldRow
          icon="shield-checkmark-outline"
          label="Privacy"
          onPress={() => navigate('Privacy')}
        />
        <FieldRow
          icon="trash-outline"
          tone="danger"
          label="Delete my data"
          onPress={() => navigate('DeleteData')}
        />
      </RowGroup>
      <Button icon="log-out-outline" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
