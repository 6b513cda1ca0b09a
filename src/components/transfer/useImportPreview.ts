import { useMemo, useState } from 'react';

import { useActiveBaby } from '../../context/activeBaby';
import { useEventRange } from '../../context/events';
import { useToday } from '../../context/time';
import {
  type FilePreview,
  isSameName,
  listBabyNames,
  previewFiles,
} from '../../domain/import/importPreview';
import { type RecordSummary, summarizeRecords } from '../../domain/import/recordSummary';
import type { ImportRecord } from '../../domain/sync/importRecord';
import { getDayInterval } from '../../domain/time/calendarDay';
import type { ImportFile } from '../../services/transfer/importFiles';

interface ImportPreviewState {
  babyNames: readonly string[];
  /** Empty when the files name no baby; undefined until the user has chosen among several. */
  babyName: string | undefined;
  selectBabyName: (name: string) => void;
  needsAnswer: boolean;
  /** One for each file, or none while `babyName` is undefined. */
  previews: readonly FilePreview[];
  records: readonly ImportRecord[];
  summary: RecordSummary | null;
  /** How many of `records` are known to be in the log. It rises as older months load. */
  existingCount: number;
}

export function useImportPreview(files: readonly ImportFile[]): ImportPreviewState {
  const { baby } = useActiveBaby();
  const today = useToday();
  const [selectedName, selectBabyName] = useState(baby.name);
  const babyNames = useMemo(() => listBabyNames(files), [files]);
  const babyName =
    babyNames.length > 1
      ? babyNames.find((name) => isSameName(name, selectedName))
      : (babyNames.at(0) ?? '');

  const previews = useMemo(
    () => (babyName === undefined ? [] : previewFiles(files, babyName)),
    [files, babyName],
  );
  const records = useMemo(() => previews.flatMap((preview) => preview.records), [previews]);
  const summary = useMemo(() => (records.length > 0 ? summarizeRecords(records) : null), [records]);

  const { events } = useEventRange(summary?.span ?? getDayInterval(today));
  const existingCount = useMemo(() => {
    const eventIds = new Set(events.map(({ id }) => id));
    return records.filter(({ id }) => eventIds.has(id)).length;
  }, [events, records]);

  const needsAnswer = babyName === undefined || files.some((file) => file.needsAnswer);
  return {
    babyNames,
    babyName,
    selectBabyName,
    needsAnswer,
    previews,
    records,
    summary,
    existingCount,
  };
}
