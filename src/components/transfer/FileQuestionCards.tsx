import type { ReactElement } from 'react';

import { useDateFormatter } from '../../context/dateFormat';
import { EVENT_KIND_LABELS } from '../../domain/events/eventKinds';
import { DATE_ORDERS } from '../../domain/import/timestamps';
import type { ImportFile } from '../../services/transfer/importFiles';
import { QuestionCard } from './QuestionCard';
import type { AnswerHandler } from './useImportFiles';

const MILK_OPTIONS = [
  { value: 'breastMilk', label: EVENT_KIND_LABELS.pumpedMilk },
  { value: 'formula', label: EVENT_KIND_LABELS.formula },
] as const;

interface FileQuestionCardsProps {
  file: ImportFile;
  onAnswer: AnswerHandler;
}

export function FileQuestionCards({ file, onAnswer }: FileQuestionCardsProps): ReactElement {
  const { formatDay } = useDateFormatter();
  const { ambiguousDate, asksMilkType, settings } = file.questions;
  return (
    <>
      {ambiguousDate && (
        <QuestionCard
          question="Which date is this?"
          explanation={`${file.name} says “${ambiguousDate.text}”. Your answer applies to the whole file.`}
          options={DATE_ORDERS.map((dateOrder) => ({
            value: dateOrder,
            label: formatDay(ambiguousDate.readings[dateOrder], 'withYear'),
          }))}
          value={settings.dateOrder}
          onChange={(dateOrder) => onAnswer(file, { dateOrder })}
        />
      )}
      {asksMilkType && (
        <QuestionCard
          question="What was in the bottles?"
          explanation={`${file.name} gives amounts, but not the milk.`}
          options={MILK_OPTIONS}
          value={settings.milkType}
          onChange={(milkType) => onAnswer(file, { milkType })}
        />
      )}
    </>
  );
}
