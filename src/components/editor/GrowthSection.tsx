import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePreferences } from '../../context/account';
import type { QuantityField } from '../../domain/editor/editorValues';
import { WEIGHT_OUNCES } from '../../domain/editor/quantities';
import { GROWTH_MEASURES, type GrowthField } from '../../domain/units/growth';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FormTextField } from '../common/FormTextField';
import type { SectionProps } from './sectionProps';

export function GrowthSection({ editor }: SectionProps): ReactElement {
  const { growthSystem } = usePreferences();

  function renderField(name: QuantityField, label: string, symbol: string): ReactElement {
    return (
      <FormTextField
        control={editor.form.control}
        name={name}
        label={label}
        aria-label={`${label} in ${symbol}`}
        inputMode="decimal"
        enterKeyHint="done"
        className="flex-1"
        accessory={
          <AppText tone="muted" aria-hidden className="pr-3">
            {symbol}
          </AppText>
        }
      />
    );
  }

  function renderMeasure(field: GrowthField): ReactElement {
    const { label, units } = GROWTH_MEASURES[field];
    return renderField(field, label, units[growthSystem].symbol);
  }

  return (
    <Card className="gap-3">
      <AppText variant="overline">Measurements, all optional</AppText>
      <View className="flex-row gap-3">
        {renderMeasure('weightKg')}
        {growthSystem === 'us' && renderField('weightOunces', 'Plus ounces', WEIGHT_OUNCES.symbol)}
      </View>
      <View className="flex-row gap-3">
        {renderMeasure('lengthCm')}
        {renderMeasure('headCm')}
      </View>
    </Card>
  );
}
