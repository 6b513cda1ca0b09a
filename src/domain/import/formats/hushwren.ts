import * as v from 'valibot';

import { BREAST_SIDES, DIAPER_KINDS, NURSING_SIDES } from '../../events/careEvent';
import { EVENT_KIND_LABELS, EVENT_KINDS, getEventType } from '../../events/eventKinds';
import {
  EXPORT_HEADINGS,
  INTERVAL_SEPARATOR,
  PAUSE_SEPARATOR,
  unescapeText,
} from '../../export/exportLayout';
import { idSchema } from '../../server/id';
import type { TimeInterval } from '../../time/interval';
import { findByKeyword, toKeyword } from '../cellText';
import { type Cell, createCellError, parseHeading } from '../columns';
import { readDuration } from '../durations';
import type { EventDraft, ImportFormat, SourceRow } from '../importFormat';
import { hasValue, readQuantity } from '../quantities';
import { type DateOrder, readTimestamp, toInstant } from '../timestamps';

const TYPES_BY_KEYWORD = Object.fromEntries(
  EVENT_KINDS.map((kind) => [toKeyword(EVENT_KIND_LABELS[kind]), getEventType(kind)]),
);

function readText({ text }: Cell): string | null {
  return unescapeText(text) || null;
}

/** An export never groups thousands, so the column's unit is left out of that check. */
function readNumber(cell: Cell): number | null {
  const quantity = readQuantity({ ...cell, unit: '' });
  if (quantity?.unit && toKeyword(quantity.unit) !== cell.unit)
    throw createCellError(cell, `is not in ${cell.unit}`);
  return quantity?.value ?? null;
}

function readChoice<Choice extends string>(cell: Cell, choices: readonly Choice[]): Choice | null {
  if (!hasValue(cell)) return null;
  const choice = choices.find((candidate) => candidate === toKeyword(cell.text));
  if (!choice) throw createCellError(cell, `is not one of: ${choices.join(', ')}`);
  return choice;
}

function readPauses(cell: Cell, dateOrder: DateOrder): TimeInterval[] {
  if (!hasValue(cell)) return [];
  return cell.text.split(PAUSE_SEPARATOR).map((pauseText) => {
    const instants = pauseText
      .split(INTERVAL_SEPARATOR)
      .map((text) => toInstant(readTimestamp({ ...cell, text: text.trim() }, dateOrder)));
    if (instants.length !== 2) throw createCellError(cell, 'needs a start and an end for each');
    return { startAt: instants[0], endAt: instants[1] };
  });
}

function readId(cell: Cell): string | undefined {
  const id = readText(cell);
  if (id !== null && !v.is(idSchema, id))
    throw createCellError(cell, 'is not an id. Leave it empty for a new record');
  return id ?? undefined;
}

function readRow({ getCell, dateOrder }: SourceRow): EventDraft {
  const type = findByKeyword(TYPES_BY_KEYWORD, getCell('type').text);
  const end = getCell('end');
  return {
    start: readTimestamp(getCell('start'), dateOrder),
    end: hasValue(end) ? readTimestamp(end, dateOrder) : null,
    id: readId(getCell('hushwrenid')),
    fields: {
      type: type ?? 'memo',
      pauses: readPauses(getCell('pauses'), dateOrder),
      amountMl: readNumber(getCell('amount')),
      breastSide: readChoice(getCell('side'), BREAST_SIDES),
      leftMs: readDuration(getCell('left')),
      rightMs: readDuration(getCell('right')),
      lastSide: readChoice(getCell('lastside'), NURSING_SIDES),
      diaperKind: readChoice(getCell('diaper'), DIAPER_KINDS),
      medicineName: readText(getCell('medicine')),
      dose: readText(getCell('dose')),
      note: readText(getCell('note')),
      weightKg: readNumber(getCell('weight')),
      lengthCm: readNumber(getCell('length')),
      headCm: readNumber(getCell('headsize')),
    },
    details: type ? [] : [getCell('type').text],
  };
}

export const HUSHWREN_FORMAT: ImportFormat = {
  appName: 'Hushwren',
  requiredColumns: ['type', 'start', 'hushwrenid'],
  optionalColumns: EXPORT_HEADINGS.map((heading) => parseHeading(heading).name),
  dateColumns: ['start', 'end'],
  readRow,
};
