import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useActiveBaby } from '../../context/activeBaby';
import { getSum } from '../../domain/math/statistics';
import { formatCount } from '../../domain/text/plural';
import { importRecords, type ImportResult } from '../../services/transfer/importRecords';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { reportFailure } from '../../ui/toast';
import { BabyQuestion } from './BabyQuestion';
import { FileList } from './FileList';
import { FileQuestionCards } from './FileQuestionCards';
import { ImportFrame } from './ImportFrame';
import { RecordSummaryCard } from './RecordSummaryCard';
import { RowIssueList } from './RowIssueList';
import type { AnswerHandler, FileSelection } from './useImportFiles';
import { useImportPreview } from './useImportPreview';

interface PreviewStepProps {
  selection: FileSelection;
  isApplyingAnswer: boolean;
  onAnswer: AnswerHandler;
  onChooseFiles: () => void;
  onImported: (result: ImportResult) => void;
}

export function PreviewStep({
  selection: { files, refusedFiles },
  isApplyingAnswer,
  onAnswer,
  onChooseFiles,
  onImported,
}: PreviewStepProps): ReactElement {
  const { baby, services } = useActiveBaby();
  const preview = useImportPreview(files);
  const [isImporting, setIsImporting] = useState(false);
  const { needsAnswer, previews, records, summary, existingCount } = preview;
  const newCount = records.length - existingCount;

  function startImport(): void {
    setIsImporting(true);
    reportFailure(
      importRecords(services.eventLog, records)
        .then(onImported)
        .finally(() => setIsImporting(false)),
      'The records could not be saved. Please try again.',
    );
  }

  const header = (
    <View className="gap-3 pb-3" style={{ pointerEvents: isImporting ? 'none' : 'auto' }}>
      {!summary && !needsAnswer && <EmptyState icon={FileX} title="No records to import" />}
      {refusedFiles.map(({ name, refusal }, index) => (
        <Notice key={index} severity="error" title={name} message={refusal} />
      ))}
      {files.map((file, index) => (
        <FileQuestionCards key={index} file={file} onAnswer={onAnswer} />
      ))}
      <BabyQuestion
        babyNames={preview.babyNames}
        selectedName={preview.babyName}
        onSelect={preview.selectBabyName}
      />
      {existingCount > 0 && (
        <Notice
          icon="checkmark-done-outline"
          title={newCount === 0 ? 'Nothing new to add' : undefined}
          message={`${baby.name}’s log already has ${newCount === 0 ? 'all' : existingCount} of these records.`}
        />
      )}
      {summary && (
        <RecordSummaryCard
          summary={summary}
          recordCount={records.length}
          skippedCount={getSum(previews.map(({ skippedRows }) => skippedRows.length))}
        />
      )}
      {previews.length > 0 && <FileList files={files} previews={previews} />}
    </View>
  );

  const hasImportButton = needsAnswer || newCount > 0;
  const footer = (
    <>
      {hasImportButton && (
        <Button
          variant={needsAnswer ? 'outlined' : 'filled'}
          label={needsAnswer ? 'Answer to continue' : `Import ${formatCount(newCount, 'record')}`}
          disabled={needsAnswer}
          isBusy={isImporting || isApplyingAnswer}
          onPress={startImport}
        />
      )}
      <Button
        variant={hasImportButton ? 'link' : 'filled'}
        label="Choose other files"
        disabled={isImporting}
        onPress={onChooseFiles}
      />
    </>
  );

  return (
    <ImportFrame isScrollable={false} footer={footer}>
      <RowIssueList previews={previews} header={header} />
    </ImportFrame>
  );
}
