import type { EventContent } from '../events/careEvent';
import type { CellGetter } from './columns';
import type { DateOrder, Timestamp } from './timestamps';

export const MILK_TYPES = ['breastMilk', 'formula'] as const;
export type MilkType = (typeof MILK_TYPES)[number];

export interface SourceRow {
  getCell: CellGetter;
  /** "Heading: value" for each filled column that the format does not know. */
  extraDetails: readonly string[];
  dateOrder: DateOrder;
  /** Set for formats with `needsMilkType`. */
  milkType?: MilkType;
}

/** An event as one row states it, before a time zone is applied. */
export interface EventDraft {
  /** Derived from the rest when absent. */
  id?: string;
  fields: Pick<EventContent, 'type'> & Partial<Omit<EventContent, 'startAt' | 'endAt'>>;
  start: Timestamp;
  end?: Timestamp | null;
  durationMs?: number | null;
  /** The parts of the note. Empty ones are dropped. */
  details: readonly string[];
  /** Tells the user how the record differs from the row. */
  warning?: string;
}

/** The part of a draft that depends on the kind of record. */
export type DraftBody = Omit<EventDraft, 'id' | 'start'>;

/** One layout of CSV file. Columns are given by `Column.name`. */
export interface ImportFormat {
  appName: string;
  /** A row that has all of these is this format's header. "amount(ml)" also requires the unit. */
  requiredColumns: readonly string[];
  optionalColumns: readonly string[];
  dateColumns: readonly string[];
  /** The app's own spelling of dates, where that is known to put the month first. */
  monthFirstPattern?: RegExp;
  /** True when the rows do not say what a bottle held. */
  needsMilkType?: boolean;
  /** Throws a `RowError` to skip the row. */
  readRow: (row: SourceRow) => EventDraft;
}
