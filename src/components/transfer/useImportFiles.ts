import { useState } from 'react';

import { usePorts } from '../../context/app';
import type { FileSettings } from '../../domain/import/rowReader';
import { createSerialQueue } from '../../services/serialQueue';
import { yieldToEventLoop } from '../../services/sync/syncContext';
import {
  type ImportFile,
  MAX_FILE_BYTES,
  openImportFile,
  readFileRows,
  type RefusedFile,
} from '../../services/transfer/importFiles';
import { reportFailure } from '../../ui/toast';

const FAILURE_MESSAGE = 'The files could not be read. Please try again.';

export interface FileSelection {
  files: readonly ImportFile[];
  refusedFiles: readonly RefusedFile[];
}

export type AnswerHandler = (file: ImportFile, answers: Partial<FileSettings>) => void;

interface ImportFiles {
  selection: FileSelection | 'reading' | null;
  /** True while `selection` does not yet reflect the latest answer. */
  isApplyingAnswer: boolean;
  /** Replaces the selection, unless the picker is cancelled. */
  chooseFiles: () => void;
  answerQuestion: AnswerHandler;
  clearSelection: () => void;
}

export function useImportFiles(): ImportFiles {
  const { fileExchange, clock } = usePorts();
  const [selection, setSelection] = useState<ImportFiles['selection']>(null);
  const [pendingAnswerCount, setPendingAnswerCount] = useState(0);
  const [enqueue] = useState(createSerialQueue);

  async function chooseFiles(): Promise<void> {
    const pickedFiles = await fileExchange.pickCsvFiles(MAX_FILE_BYTES);
    if (pickedFiles.length === 0) return;
    setSelection('reading');
    try {
      const openedFiles: (ImportFile | RefusedFile)[] = [];
      for (const pickedFile of pickedFiles) {
        await yieldToEventLoop(clock);
        openedFiles.push(await openImportFile(pickedFile, clock));
      }
      setSelection({
        files: openedFiles.filter((file) => 'table' in file),
        refusedFiles: openedFiles.filter((file) => 'refusal' in file),
      });
    } catch (error) {
      setSelection(null);
      throw error;
    }
  }

  function replaceFile(nextFile: ImportFile): void {
    setSelection((current) => {
      if (current === null || current === 'reading') return current;
      const files = current.files.map((file) => (file.table === nextFile.table ? nextFile : file));
      return { ...current, files };
    });
  }

  async function answerQuestion(file: ImportFile, answers: Partial<FileSettings>): Promise<void> {
    setPendingAnswerCount((count) => count + 1);
    try {
      replaceFile(await enqueue(() => readFileRows(file, answers, clock)));
    } finally {
      setPendingAnswerCount((count) => count - 1);
    }
  }

  return {
    selection,
    isApplyingAnswer: pendingAnswerCount > 0,
    chooseFiles: () => reportFailure(chooseFiles(), FAILURE_MESSAGE),
    answerQuestion: (file, answers) =>
      reportFailure(answerQuestion(file, answers), FAILURE_MESSAGE),
    clearSelection: () => setSelection(null),
  };
}
