import { NURSING_SIDES } from '../../events/careEvent';
import { toKeyword } from '../cellText';
import type { CellGetter } from '../columns';
import { readDuration } from '../durations';
import type { DraftBody, ImportFormat, SourceRow } from '../importFormat';
import { readMillilitres } from '../quantities';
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

const SIDE_COLUMNS = ['startside', 'leftduration', 'rightduration', 'totalduration', 'total'];
/** The medication file has its unit in a column without a heading. */
const UNIT_COLUMN = '';

interface FileLayout extends Pick<ImportFormat, 'requiredColumns' | 'needsMilkType'> {
  optionalColumns?: readonly string[];
  readBody: (row: SourceRow) => DraftBody;
}

/** Adds the columns that the nursing and pump files share to `body`. */
function addSides(body: DraftBody, getCell: CellGetter): DraftBody {
  const leftMs = readDuration(getCell('leftduration'));
  const rightMs = readDuration(getCell('rightduration'));
  const totalMs = readDuration(getCell('totalduration')) ?? readDuration(getCell('total'));
  const startKeyword = toKeyword(getCell('startside').text);
  const startSide = NURSING_SIDES.find((side) => side === startKeyword) ?? null;
  const sides = toSideFields(leftMs, rightMs);
  const breastSide = sides.breastSide ?? startSide;
  return {
    ...addDetails(body, startSide && startSide !== breastSide ? [`Started ${startSide}`] : []),
    fields: { ...body.fields, ...sides, breastSide },
    durationMs: totalMs || (leftMs ?? 0) + (rightMs ?? 0),
  };
}

function readPumping({ getCell }: SourceRow): DraftBody {
  const sideAmounts = [
    { label: 'Left', amountMl: readMillilitres(getCell('leftamount')) },
    { label: 'right', amountMl: readMillilitres(getCell('rightamount')) },
  ];
  return addSides(createPumpingBody(sideAmounts, readMillilitres(getCell('totalamount'))), getCell);
}

function readBottle({ getCell, milkType }: SourceRow): DraftBody {
  return createBottleBody(milkType ?? '', readMillilitres(getCell('amount')));
}

/** A layout comes before those whose required columns it also has. */
const FILE_LAYOUTS: readonly FileLayout[] = [
  {
    requiredColumns: ['leftamount', 'rightamount'],
    optionalColumns: ['totalamount', ...SIDE_COLUMNS],
    readBody: readPumping,
  },
  {
    requiredColumns: ['baby', 'leftduration', 'rightduration'],
    optionalColumns: SIDE_COLUMNS,
    readBody: ({ getCell }) => addSides({ fields: { type: 'breastMilk' }, details: [] }, getCell),
  },
  {
    requiredColumns: ['medicationname'],
    optionalColumns: ['amount', UNIT_COLUMN],
    readBody: ({ getCell }) =>
      createMedicationBody(
        getCell('medicationname').text,
        getCell('amount').text && `${getCell('amount').text} ${getCell(UNIT_COLUMN).text}`,
      ),
  },
  {
    requiredColumns: ['otheractivity'],
    optionalColumns: ['duration'],
    readBody: ({ getCell }) => ({
      ...createActivityBody(getCell('otheractivity').text || 'Activity', []),
      durationMs: readDuration(getCell('duration')),
    }),
  },
  {
    requiredColumns: ['baby', 'status'],
    readBody: ({ getCell }) => createDiaperBody(getCell('status').text, []),
  },
  ...['amount(ml)', 'amount(oz)'].map((amountColumn) => ({
    requiredColumns: ['baby', amountColumn],
    optionalColumns: ['amount'],
    needsMilkType: true,
    readBody: readBottle,
  })),
  {
    requiredColumns: ['baby', 'duration'],
    readBody: ({ getCell }) => ({
      fields: { type: 'sleep' },
      durationMs: readDuration(getCell('duration')),
      details: [],
    }),
  },
  // Any other file of the export, such as temperatures or milestones.
  {
    requiredColumns: ['baby', 'note'],
    readBody: ({ extraDetails }) => ({ fields: { type: 'memo' }, details: extraDetails }),
  },
];

export const BABY_TRACKER_FORMATS: readonly ImportFormat[] = FILE_LAYOUTS.map(
  ({ requiredColumns, optionalColumns = [], needsMilkType, readBody }) => ({
    appName: 'Baby Tracker',
    requiredColumns: ['time', ...requiredColumns],
    optionalColumns: ['note', ...optionalColumns],
    dateColumns: ['time'],
    needsMilkType,
    readRow: (row) => ({
      start: readTimestamp(row.getCell('time'), row.dateOrder),
      ...addDetails(readBody(row), [row.getCell('note').text]),
    }),
  }),
);
