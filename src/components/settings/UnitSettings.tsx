import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount, usePreferences } from '../../context/account';
import type { Preferences } from '../../domain/preferences/preferences';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { reportFailure } from '../../ui/toast';
import { VOLUME_OPTIONS } from './volumeOptions';

const GROWTH_OPTIONS = [
  { value: 'metric', label: 'kg, cm' },
  { value: 'us', label: 'lb, in' },
] as const;

function UnitRow<Value>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 py-2">
      <AppText variant="label">{props.label}</AppText>
      <SegmentedControl className="min-w-[160px]" {...props} />
    </View>
  );
}

export function UnitSettings(): ReactElement {
  const { preferences } = useAccount();
  const { volumeUnit, growthSystem } = usePreferences();

  function savePreferences(changes: Partial<Preferences>): void {
    reportFailure(preferences.update((current) => ({ ...current, ...changes })));
  }

  return (
    <RowGroup title="Units">
      <UnitRow
        label="Amounts"
        options={VOLUME_OPTIONS}
        value={volumeUnit}
        onChange={(unit) => savePreferences({ volumeUnit: unit })}
      />
      <UnitRow
        label="Growth"
        options={GROWTH_OPTIONS}
        value={growthSystem}
        onChange={(system) => savePreferences({ growthSystem: system })}
      />
    </RowGroup>
  );
}
