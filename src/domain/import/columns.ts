import { toKeyword } from './cellText';
import { quoteValue, RowError } from './importErrors';

const METRIC_UNITS = ['ml', 'kg', 'cm'];

export interface Column {
  index: number;
  /** As written in the file: "Amount (oz.)". */
  heading: string;
  /** The keyword before any brackets: "amount". */
  name: string;
  /** The keyword inside the brackets: "oz". */
  unit: string;
}

export interface Cell extends Pick<Column, 'heading' | 'unit'> {
  /** Trimmed. Empty when the file or the row lacks the column. */
  text: string;
}

/** Returns a row's cell by column name. */
export type CellGetter = (columnName: string) => Cell;

export function parseHeading(heading: string): Omit<Column, 'index'> {
  const [name, unit = ''] = toKeyword(heading).split(/[()[\]]/);
  return { heading: heading.trim(), name, unit };
}

export function parseColumns(headings: readonly string[]): Column[] {
  return headings.map((heading, index) => ({ ...parseHeading(heading), index }));
}

/** Groups `columns` by name. Where a value is given in two units, the metric column is first. */
export function groupColumns(columns: readonly Column[]): Map<string, Column[]> {
  const columnsByName = new Map<string, Column[]>();
  for (const column of columns) {
    const group = columnsByName.get(column.name) ?? [];
    if (METRIC_UNITS.includes(column.unit)) group.unshift(column);
    else group.push(column);
    columnsByName.set(column.name, group);
  }
  return columnsByName;
}

export function createCellGetter(
  columnsByName: ReadonlyMap<string, readonly Column[]>,
  values: readonly string[],
): CellGetter {
  return (columnName) => {
    const group = columnsByName.get(columnName);
    if (!group) return { heading: columnName, unit: '', text: '' };
    const { heading, unit, index } = group.find((column) => values[column.index]) ?? group[0];
    return { heading, unit, text: values[index] ?? '' };
  };
}

/** `problem` completes a sentence whose subject is the cell: "is not a number". */
export function createCellError({ heading, text }: Cell, problem: string): RowError {
  return new RowError(
    text === '' ? `${heading} is empty.` : `${heading} ${quoteValue(text)} ${problem}.`,
  );
}
