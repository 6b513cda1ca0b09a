import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';

interface QuestionCardProps<Value> {
  question: string;
  explanation: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function QuestionCard<Value extends string>({
  question,
  explanation,
  options,
  value,
  onChange,
}: QuestionCardProps<Value>): ReactElement {
  return (
    <Card isHighlighted={value === undefined} className="gap-3">
      <View className="gap-0.5">
        <AppText variant="label" role="heading" aria-level={2}>
          {question}
        </AppText>
        <AppText variant="hint">{explanation}</AppText>
      </View>
      <View role="radiogroup" aria-label={question} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            className="max-w-full grow"
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Card>
  );
}
