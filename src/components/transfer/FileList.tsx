import type { ReactElement } from 'react';

import type { FilePreview } from '../../domain/import/importPreview';
import { formatCount } from '../../domain/text/plural';
import { joinDetails } from '../../domain/totals/displayFormat';
import type { ImportFile } from '../../services/transfer/importFiles';
import { RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

interface FileListProps {
  files: readonly ImportFile[];
  /** In the order of `files`. */
  previews: readonly FilePreview[];
}

function describeFile({ table, needsAnswer }: ImportFile, preview: FilePreview): string {
  return joinDetails([
    table.format.appName,
    needsAnswer ? 'needs your answer' : formatCount(preview.records.length, 'record'),
    preview.skippedRows.length > 0 && `${preview.skippedRows.length} skipped`,
  ]);
}

export function FileList({ files, previews }: FileListProps): ReactElement {
  return (
    <RowGroup title={formatCount(files.length, 'file')}>
      {files.map((file, index) => (
        <ListRow
          key={index}
          title={file.name}
          subtitle={describeFile(file, previews[index])}
          leading={<Icon name="document-text-outline" tone="muted" />}
        />
      ))}
    </RowGroup>
  );
}
