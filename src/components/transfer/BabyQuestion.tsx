import type { ReactElement } from 'react';

import { useActiveBaby } from '../../context/activeBaby';
import { isSameName } from '../../domain/import/importPreview';
import { Notice } from '../../ui/Notice';
import { QuestionCard } from './QuestionCard';

/** Bounds the card when a damaged file has other text in its Baby column. */
const MAX_OPTION_COUNT = 12;

interface BabyQuestionProps {
  babyNames: readonly string[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

/** Asks whose rows to import, or points out that the files name another baby. */
export function BabyQuestion({
  babyNames,
  selectedName,
  onSelect,
}: BabyQuestionProps): ReactElement | null {
  const { baby } = useActiveBaby();
  if (babyNames.length > 1) {
    return (
      <QuestionCard
        question={`Whose records go into ${baby.name}’s log?`}
        explanation="The files name more than one baby. For the rest, switch baby on Home and import them again."
        options={babyNames.slice(0, MAX_OPTION_COUNT).map((name) => ({ value: name, label: name }))}
        value={selectedName}
        onChange={onSelect}
      />
    );
  }
  if (!selectedName || isSameName(selectedName, baby.name)) return null;
  return (
    <Notice
      severity="warning"
      message={`These records are for “${selectedName}” and will go into ${baby.name}’s log. If that is another child, switch baby on Home first.`}
    />
  );
}
