import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { usePreferences } from '../../context/account';
import { usePorts } from '../../context/app';
import { AMOUNT_STEPS, stepAmount } from '../../domain/editor/quantities';
import { announceMessage } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { INPUT_COLORS } from '../../ui/inputColors';
import type { SectionProps } from './sectionProps';
import { VolumeUnitSwitch } from './VolumeUnitSwitch';

export function AmountSection({ editor }: SectionProps): ReactElement {
  const { haptics } = usePorts();
  const unit = usePreferences().volumeUnit;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: editor.form.control, name: 'amount' });
  const stepLabel = `${AMOUNT_STEPS[unit]} ${unit}`;

  function applyStep(direction: 1 | -1): void {
    const amount = stepAmount(value, unit, direction);
    haptics.playTap();
    onChange(amount);
    announceMessage(`${amount} ${unit}`);
  }

  return (
    <Card padding="horizontal" className="items-center gap-2 pb-4 pt-2">
      <View className="flex-row items-center justify-between self-stretch">
        <AppText variant="label" aria-hidden>
          Amount
        </AppText>
        <VolumeUnitSwitch editor={editor} />
      </View>
      <View className="flex-row items-center gap-4 self-stretch">
        <IconButton icon="remove" label={`${stepLabel} less`} onPress={() => applyStep(-1)} />
        <TextInput
          ref={ref}
          aria-label={`Amount in ${unit}`}
          inputMode="decimal"
          enterKeyHint="done"
          {...INPUT_COLORS}
          selectTextOnFocus
          maxFontSizeMultiplier={1.15}
          placeholder="0"
          className={`min-h-[68px] min-w-0 flex-1 rounded-xl border bg-night/50 font-bold text-[40px] text-ink web:outline-none ${error ? 'border-danger' : 'border-outline focus:border-accent'}`}
          style={{ textAlign: 'center' }}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
        />
        <IconButton icon="add" label={`${stepLabel} more`} onPress={() => applyStep(1)} />
      </View>
      <FieldError message={error?.message} />
    </Card>
  );
}
