import { findByKeyword, foldText, toKeyword, toSentenceCase } from '../cellText';
import { type Cell, type CellGetter, createCellError } from '../columns';
import { readDuration } from '../durations';
import type { DraftBody, EventDraft, ImportFormat, SourceRow } from '../importFormat';
import { hasValue, readMillilitres } from '../quantities';
import { readTimestamp } from '../timestamps';
import {
  addDetails,
  createActivityBody,
  createBottleBody,
  createDiaperBody,
  createMedicationBody,
  createPumpingBody,
  toSideFields,
} from './draftBodies';
import { readGrowthBody } from './growthBody';

/** The columns whose meaning depends on the row's Type. */
interface TypedCells {
  startCondition: Cell;
  location: Cell;
  endCondition: Cell;
}

function listTexts({ startCondition, location, endCondition }: TypedCells): string[] {
  return [startCondition.text, location.text, endCondition.text];
}

/** Reads "00:13R" and "00:08L". The letter names the side; without one, the column does. */
function readNursing({ startCondition, endCondition }: TypedCells): DraftBody {
  const sideMs = { l: 0, r: 0 };
  for (const cell of [startCondition, endCondition].filter(hasValue)) {
    const letter = foldText(cell.text).slice(-1);
    if (letter === 'l' || letter === 'r')
      sideMs[letter] += readDuration({ ...cell, text: cell.text.slice(0, -1).trim() }) ?? 0;
    else sideMs[cell === startCondition ? 'r' : 'l'] += readDuration(cell) ?? 0;
  }
  return {
    fields: { type: 'breastMilk', ...toSideFields(sideMs.l, sideMs.r) },
    durationMs: sideMs.l + sideMs.r,
    details: [],
  };
}

function readFeed(cells: TypedCells): DraftBody {
  const method = toKeyword(cells.location.text);
  if (method === 'breast') return readNursing(cells);
  if (method === 'bottle')
    return createBottleBody(cells.startCondition.text, readMillilitres(cells.endCondition));
  return {
    ...createActivityBody('Feed', listTexts(cells)),
    warning: 'Kept as a memo, because the feed is not marked as breast or bottle.',
  };
}

/** Reads "Pee", "Pee:large" or "Both, pee:large poo:small". */
function readDiaper({ startCondition, location, endCondition }: TypedCells): DraftBody {
  const [status] = endCondition.text.split(/[,:]/);
  const sizes = endCondition.text.replace(/^[^,:]*(,\s*|$)/, '').replace(/:\s*/g, ': ');
  return createDiaperBody(status, [
    sizes.replace(/,? (?=poo:)/i, ', '),
    startCondition.text,
    location.text,
  ]);
}

function readPumping({ startCondition, location, endCondition }: TypedCells): DraftBody {
  const body = createPumpingBody([
    { label: 'First side', amountMl: readMillilitres(startCondition) },
    { label: 'second side', amountMl: readMillilitres(endCondition) },
  ]);
  return addDetails(body, [location.text]);
}

const READERS_BY_TYPE: Record<string, (cells: TypedCells) => DraftBody> = {
  sleep: (cells) => ({ fields: { type: 'sleep' }, details: listTexts(cells) }),
  feed: readFeed,
  diaper: readDiaper,
  pump: readPumping,
  meds: ({ startCondition, location, endCondition }) =>
    addDetails(createMedicationBody(location.text, startCondition.text), [endCondition.text]),
  solids: ({ startCondition, endCondition }) => ({
    fields: { type: 'weaning' },
    details: [startCondition.text, toSentenceCase(endCondition.text)],
  }),
  growth: ({ startCondition, location, endCondition }) =>
    readGrowthBody({ weightKg: startCondition, lengthCm: location, headCm: endCondition }),
};

function readBody(getCell: CellGetter): DraftBody {
  const type = getCell('type');
  if (type.text === '') throw createCellError(type, 'is empty');
  const cells = {
    startCondition: getCell('startcondition'),
    location: getCell('startlocation'),
    endCondition: getCell('endcondition'),
  };
  const readCells = findByKeyword(READERS_BY_TYPE, type.text);
  return readCells ? readCells(cells) : createActivityBody(type.text, listTexts(cells));
}

function readRow({ getCell, dateOrder }: SourceRow): EventDraft {
  const start = readTimestamp(getCell('start'), dateOrder);
  const { fields, durationMs, details, warning } = readBody(getCell);
  const end = getCell('end');
  const duration = getCell('duration');
  // A diaper's Duration column holds the colour of the stool.
  const isDurationText = /^[a-z]/i.test(duration.text) || fields.type === 'diaper';
  return {
    fields,
    start,
    end: hasValue(end) ? readTimestamp(end, dateOrder) : null,
    durationMs: (isDurationText ? null : readDuration(duration)) ?? durationMs,
    details: details.concat(
      isDurationText ? toSentenceCase(duration.text) : '',
      getCell('notes').text,
    ),
    warning,
  };
}

export const HUCKLEBERRY_FORMAT: ImportFormat = {
  appName: 'Huckleberry',
  requiredColumns: ['type', 'start', 'startcondition', 'startlocation', 'endcondition'],
  optionalColumns: ['end', 'duration', 'notes'],
  dateColumns: ['start', 'end'],
  readRow,
};
