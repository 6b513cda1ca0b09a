import { type ReactElement, useState } from 'react';

import { ImportFrame } from '../components/transfer/ImportFrame';
import { ImportStart } from '../components/transfer/ImportStart';
import { PreviewStep } from '../components/transfer/PreviewStep';
import { ProgressStep } from '../components/transfer/ProgressStep';
import { useImportFiles } from '../components/transfer/useImportFiles';
import type { ImportResult } from '../services/transfer/importRecords';
import { Button } from '../ui/Button';
import { LoadingState } from '../ui/LoadingState';

export function ImportScreen(): ReactElement {
  const { selection, isApplyingAnswer, chooseFiles, answerQuestion, clearSelection } =
    useImportFiles();
  const [result, setResult] = useState<ImportResult | null>(null);

  function showResult(importResult: ImportResult): void {
    setResult(importResult);
    clearSelection();
  }

  if (result) return <ProgressStep result={result} onImportMore={() => setResult(null)} />;
  if (selection === 'reading') {
    return (
      <ImportFrame>
        <LoadingState message="Reading your records…" />
      </ImportFrame>
    );
  }
  if (selection) {
    return (
      <PreviewStep
        selection={selection}
        isApplyingAnswer={isApplyingAnswer}
        onAnswer={answerQuestion}
        onChooseFiles={chooseFiles}
        onImported={showResult}
      />
    );
  }
  return (
    <ImportFrame
      footer={
        <Button
          variant="filled"
          icon="folder-open-outline"
          label="Choose files"
          onPress={chooseFiles}
        />
      }
    >
      <ImportStart />
    </ImportFrame>
  );
}
