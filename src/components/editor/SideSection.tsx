import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { BREAST_SIDE_LABELS } from '../../domain/editor/choiceLabels';
import { getEditedSides } from '../../domain/editor/editedContent';
import { BREAST_SIDES, getActiveDuration } from '../../domain/events/careEvent';
import { formatDuration } from '../../domain/time/duration';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { SectionProps } from './sectionProps';

const SIDE_OPTIONS = BREAST_SIDES.map((value) => ({ value, label: BREAST_SIDE_LABELS[value] }));

export function SideSection({
  editor: { source, stopwatch, form },
  timing,
}: SectionProps): ReactElement | null {
  const { field } = useController({ control: form.control, name: 'breastSide' });
  // A nursing stopwatch records the sides by itself.
  if (stopwatch?.kind === 'nursing') return null;
  const hasSideButtons = source.stopwatchKind === 'nursing' && !timing.hasPickedEnd;
  const durationMs = getActiveDuration({ ...timing, pauses: source.content.pauses });
  const { leftMs, rightMs } = getEditedSides(source.content, field.value, durationMs);

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="small" tone="muted" aria-hidden>
          {hasSideButtons ? 'Side, if you save without timing' : 'Side'}
        </AppText>
        {(leftMs !== null || rightMs !== null) && (
          <AppText variant="hint">
            Left {formatDuration(leftMs ?? 0)} · Right {formatDuration(rightMs ?? 0)}
          </AppText>
        )}
      </View>
      <SegmentedControl
        label="Side"
        options={SIDE_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
