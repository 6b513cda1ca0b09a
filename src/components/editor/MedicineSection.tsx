import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useRecentEvents } from '../../context/events';
import {
  filterDosesByName,
  findDoseByName,
  listLastDoses,
} from '../../domain/medication/lastDoses';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { FormTextField } from '../common/FormTextField';
import { DoseCheckStatus } from './DoseCheckStatus';
import { LastDoseNotice, RecentMedicines } from './LastDoses';
import type { SectionProps } from './sectionProps';

/** The dose is never filled in by itself: that would read as a recommendation. */
export function MedicineSection({ editor: { source, isSaved, form } }: SectionProps): ReactElement {
  const { control } = form;
  const events = useRecentEvents();
  const [medicineName, dose] = useWatch({ control, name: ['medicineName', 'dose'] });
  const lastDoses = useMemo(
    () => (isSaved ? [] : listLastDoses(events.filter(({ id }) => id !== source.eventId))),
    [events, isSaved, source.eventId],
  );
  const lastDose = findDoseByName(lastDoses, medicineName);
  const lastDoseText = lastDose?.dose;

  function setText(name: 'medicineName' | 'dose', text: string): void {
    form.setValue(name, text, { shouldDirty: true });
    form.clearErrors(name);
  }

  return (
    <>
      {!isSaved && <DoseCheckStatus />}
      <Card className="gap-3">
        <FormTextField
          control={control}
          name="medicineName"
          label="Medicine"
          placeholder="Medicine name"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('dose')}
          accessory={
            medicineName !== '' && (
              <IconButton
                variant="link"
                icon="close"
                label="Clear the name"
                onPress={() => setText('medicineName', '')}
              />
            )
          }
        />
        {lastDose ? (
          <LastDoseNotice lastDose={lastDose} />
        ) : (
          <RecentMedicines
            lastDoses={filterDosesByName(lastDoses, medicineName)}
            onSelect={(name) => setText('medicineName', name)}
          />
        )}
        <FormTextField
          control={control}
          name="dose"
          label="Dose"
          placeholder="Amount given"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {lastDoseText && dose === '' ? (
          <Chip
            label={`Same as last time: ${lastDoseText}`}
            onPress={() => setText('dose', lastDoseText)}
          />
        ) : null}
      </Card>
    </>
  );
}
