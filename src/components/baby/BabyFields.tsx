import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { BabyProfile } from '../../domain/family/baby';
import { getDayStart, toDayKey } from '../../domain/time/calendarDay';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DateTimeRow } from '../common/DateTimeRow';
import { FormTextField } from '../common/FormTextField';
import { SEX_OPTIONS } from './sexOptions';

export function BabyFields({ control }: { control: Control<BabyProfile> }): ReactElement {
  const birthDate = useController({ control, name: 'birthDate' });
  const sex = useController({ control, name: 'sex' });
  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="name"
        label="Baby’s name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DateTimeRow
        label="Birth date"
        mode="date"
        placeholder="Choose"
        value={birthDate.field.value === '' ? null : getDayStart(birthDate.field.value)}
        error={birthDate.fieldState.error?.message}
        onChange={(instant) => birthDate.field.onChange(toDayKey(instant))}
      />
      <Divider />
      <View className="flex-row items-baseline justify-between py-2">
        <AppText variant="label">Sex</AppText>
        <AppText variant="hint">Optional</AppText>
      </View>
      <SegmentedControl
        label="Sex"
        options={SEX_OPTIONS}
        value={sex.field.value}
        onChange={sex.field.onChange}
      />
    </View>
  );
}
