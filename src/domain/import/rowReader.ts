import type { ImportRecord } from '../sync/importRecord';
import { createCellGetter, groupColumns } from './columns';
import { resolveDraft } from './draftContent';
import { RowError } from './importErrors';
import type { SourceRow } from './importFormat';
import type { ImportTable, TableRow } from './importTable';
import { deriveRecordId } from './recordId';

/** In any format, these columns say whose record a row is. */
const BABY_COLUMNS = ['baby', 'babyname', 'child'];

export type FileSettings = Pick<SourceRow, 'dateOrder' | 'milkType'>;

export interface RecordRow {
  rowNumber: number;
  record: ImportRecord;
  /** Empty when the row names no baby. */
  babyName: string;
  warning?: string;
}

export interface RowIssue {
  rowNumber: number;
  reason: string;
}

export type RowResult = RecordRow | RowIssue;

/** Returns a function that turns each row of `table` into a record or a reason to skip it. */
export function createRowReader(
  { format, columns }: ImportTable,
  { dateOrder, milkType }: FileSettings,
  now: number,
): (row: TableRow) => RowResult {
  const columnsByName = groupColumns(columns);
  const babyColumn = columns.find(({ name }) => BABY_COLUMNS.includes(name));
  const knownNames = [...format.requiredColumns, ...format.optionalColumns, ...BABY_COLUMNS];
  const extraColumns = columns.filter(({ name }) => !knownNames.includes(name));

  function listExtraDetails(values: readonly string[]): string[] {
    return extraColumns
      .filter(({ index }) => values[index])
      .map(({ heading, index }) => (heading ? `${heading}: ${values[index]}` : values[index]))
      .sort();
  }

  function readRecord({ rowNumber, values, isTruncated }: TableRow): RecordRow {
    if (isTruncated) throw new RowError('The file ends in the middle of this row.');
    if (values.slice(columns.length).some(Boolean))
      throw new RowError('It has more values than the file has columns.');
    const getCell = createCellGetter(columnsByName, values);
    const extraDetails = listExtraDetails(values);
    const draft = format.readRow({ getCell, extraDetails, dateOrder, milkType });
    const { content, warning } = resolveDraft(draft, extraDetails, now);
    const record = { id: draft.id ?? deriveRecordId(draft), content };
    return { rowNumber, record, babyName: (babyColumn && values[babyColumn.index]) ?? '', warning };
  }

  return (row) => {
    try {
      return readRecord(row);
    } catch (error) {
      if (error instanceof RowError) return { rowNumber: row.rowNumber, reason: error.message };
      throw error;
    }
  };
}
