import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';

interface SelectionDetailsProps {
  title: string;
  details: string;
  /** What one bar or point stands for: "day", "measurement". */
  itemName: string;
  index: number;
  itemCount: number;
  onSelect: (index: number) => void;
  action: { label: string; onPress: () => void };
}

/** The figures of the selected bar or point, with arrows that reach every other one. */
export function SelectionDetails({
  title,
  details,
  itemName,
  index,
  itemCount,
  onSelect,
  action,
}: SelectionDetailsProps): ReactElement {
  return (
    <View className="mt-1 gap-2 border-t border-line pt-2.5">
      <View accessible>
        <AppText variant="label" className="text-center">
          {title}
        </AppText>
        <AppText variant="hint" tone="ink" className="text-center">
          {details}
        </AppText>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label={`Previous ${itemName}`}
          disabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <Button isCompact variant="tinted" className="flex-1" {...action} />
        <IconButton
          icon="chevron-forward"
          label={`Next ${itemName}`}
          disabled={index === itemCount - 1}
          onPress={() => onSelect(index + 1)}
        />
      </View>
    </View>
  );
}
