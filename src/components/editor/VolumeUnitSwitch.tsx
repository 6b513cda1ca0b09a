import { type ReactElement, useRef } from 'react';

import { useAccount, usePreferences } from '../../context/account';
import { parseQuantities } from '../../domain/editor/editorValues';
import { formatQuantity, getAmountQuantity } from '../../domain/editor/quantities';
import type { VolumeUnit } from '../../domain/units/volume';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { reportFailure } from '../../ui/toast';
import { VOLUME_OPTIONS } from '../settings/volumeOptions';
import type { EventEditor } from './useEventEditor';

/** Changes the unit in Settings and converts the form's amount to it. Invalid text stays as typed. */
export function VolumeUnitSwitch({
  editor: { source, form, getContext },
}: {
  editor: EventEditor;
}): ReactElement {
  const { preferences } = useAccount();
  const currentUnit = usePreferences().volumeUnit;
  // The text is rounded, so switching back converts from the amount that it was made from.
  const lastConversionRef = useRef<{ amountText: string; amountMl: number | null }>(null);

  async function changeUnit(volumeUnit: VolumeUnit): Promise<void> {
    const values = form.getValues();
    const amountMl =
      lastConversionRef.current?.amountText === values.amount
        ? lastConversionRef.current.amountMl
        : parseQuantities(values, getContext()).amount.value;
    const quantity = getAmountQuantity(volumeUnit);
    const amountText = amountMl === null ? values.amount : formatQuantity(amountMl, quantity);

    await preferences.update((current) => ({ ...current, volumeUnit }));
    lastConversionRef.current = { amountText, amountMl };
    // With a converted default, a change of unit alone does not make the form dirty.
    form.resetField('amount', { defaultValue: formatQuantity(source.content.amountMl, quantity) });
    form.setValue('amount', amountText, { shouldDirty: true });
  }

  return (
    <SegmentedControl
      label="Unit"
      options={VOLUME_OPTIONS}
      value={currentUnit}
      onChange={(unit) => reportFailure(changeUnit(unit))}
    />
  );
}
