import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Shell from 'lucide-react-native/icons/shell';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DIAPER_KIND_LABELS } from '../../domain/editor/choiceLabels';
import { DIAPER_KINDS, type DiaperKind } from '../../domain/events/careEvent';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import type { SectionProps } from './sectionProps';

const DIAPER_ICONS: Record<DiaperKind, LucideIcon> = {
  wet: Droplet,
  dirty: Shell,
  mixed: Blend,
  dry: DropletOff,
};

export function DiaperSection({ editor }: SectionProps): ReactElement {
  const { field } = useController({ control: editor.form.control, name: 'diaperKind' });
  return (
    <View role="radiogroup" aria-label="Kind of diaper" className="flex-row flex-wrap gap-3">
      {DIAPER_KINDS.map((diaperKind) => {
        const isSelected = diaperKind === field.value;
        return (
          <Touchable
            key={diaperKind}
            role="radio"
            aria-checked={isSelected}
            className={`grow basis-2/5 items-center gap-1.5 rounded-card border py-4 ${isSelected ? 'border-diaper bg-diaper/10' : 'border-line bg-card'}`}
            onPress={() => field.onChange(diaperKind)}
          >
            <Badge
              icon={DIAPER_ICONS[diaperKind]}
              tone={isSelected ? 'diaper' : 'muted'}
              size={44}
            />
            <AppText variant="label" tone={isSelected ? 'diaper' : 'ink'}>
              {DIAPER_KIND_LABELS[diaperKind]}
            </AppText>
            {isSelected && (
              <View className="absolute right-2.5 top-2.5">
                <Icon name="checkmark-circle" tone="diaper" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
