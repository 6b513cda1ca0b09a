import { type ReactElement, useState } from 'react';

import { usePorts } from '../../context/app';
import type { OpenBaby } from '../../services/babies/openBaby';
import { type ExportOutcome, exportRecords } from '../../services/transfer/exportRecords';
import { FieldRow } from '../../ui/FieldRow';

type ExportStatus = ExportOutcome | 'idle' | 'pending' | 'failed';

const ERROR_MESSAGES: Partial<Record<ExportStatus, string>> = {
  unreachable: 'Connect to the internet and try again, so that no record is left out of the file.',
  empty: 'There are no records to export yet.',
  failed: 'The file could not be shared. Check that this device has free space, and try again.',
};

interface ExportRowProps {
  openBaby: OpenBaby;
  label?: string;
}

/** Exports one baby's records through the share sheet. */
export function ExportRow({ openBaby, label = 'Export records' }: ExportRowProps): ReactElement {
  const ports = usePorts();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const { baby, members, services } = openBaby;

  async function startExport(): Promise<void> {
    if (status === 'pending') return;
    setStatus('pending');
    try {
      setStatus(await exportRecords(services.eventLog, { babyName: baby.name, members }, ports));
    } catch (error) {
      console.warn('Failed to share the export:', error);
      setStatus('failed');
    }
  }

  return (
    <FieldRow
      icon={status === 'pending' ? 'hourglass-outline' : 'share-outline'}
      label={label}
      hint={status === 'pending' ? 'Preparing the file…' : 'Everything, as a CSV file'}
      error={ERROR_MESSAGES[status]}
      onPress={() => void startExport()}
    />
  );
}
