import type { ImportFormat } from '../importFormat';
import { normalizeQuantityText, readMillilitres } from '../quantities';
import { readDateAsNoon, readTimestamp } from '../timestamps';
import { createBottleBody, createDiaperBody } from './draftBodies';
import { readGrowthBody } from './growthBody';

/** "04/11/2017 9:15:00 PM". */
const MONTH_FIRST_PATTERN = /^\d\d\/\d\d\/\d{4} \d\d?:\d\d:\d\d\s[AP]M$/i;

const FILE_LAYOUTS: readonly Omit<ImportFormat, 'appName'>[] = [
  {
    requiredColumns: ['diapertime', 'inthediaper'],
    optionalColumns: ['color', 'texture'],
    dateColumns: ['diapertime'],
    readRow: ({ getCell, dateOrder }) => ({
      start: readTimestamp(getCell('diapertime'), dateOrder),
      ...createDiaperBody(getCell('inthediaper').text, [
        getCell('color').text,
        getCell('texture').text,
      ]),
    }),
  },
  {
    requiredColumns: ['timeoffeeding', 'milktype', 'amount'],
    optionalColumns: [],
    dateColumns: ['timeoffeeding'],
    readRow: ({ getCell, dateOrder }) => ({
      start: readTimestamp(getCell('timeoffeeding'), dateOrder),
      ...createBottleBody(getCell('milktype').text, readMillilitres(getCell('amount'))),
    }),
  },
  {
    requiredColumns: ['timeoffeeding', 'ingredients'],
    optionalColumns: ['amount', 'unittype', 'babysreaction'],
    dateColumns: ['timeoffeeding'],
    readRow: ({ getCell, dateOrder }) => ({
      start: readTimestamp(getCell('timeoffeeding'), dateOrder),
      fields: { type: 'weaning' },
      details: [
        getCell('ingredients').text,
        getCell('amount').text &&
          normalizeQuantityText(`${getCell('amount').text} ${getCell('unittype').text}`),
        getCell('babysreaction').text,
      ],
    }),
  },
  {
    requiredColumns: ['begintime', 'endtime'],
    optionalColumns: [],
    dateColumns: ['begintime', 'endtime'],
    readRow: ({ getCell, dateOrder }) => ({
      start: readTimestamp(getCell('begintime'), dateOrder),
      end: readTimestamp(getCell('endtime'), dateOrder),
      fields: { type: 'sleep' },
      details: [],
    }),
  },
  {
    requiredColumns: ['date', 'weight', 'height'],
    optionalColumns: ['headcirc'],
    dateColumns: ['date'],
    readRow: ({ getCell, dateOrder }) => ({
      start: readDateAsNoon(getCell('date'), dateOrder),
      ...readGrowthBody({
        weightKg: getCell('weight'),
        lengthCm: getCell('height'),
        headCm: getCell('headcirc'),
      }),
    }),
  },
];

export const GLOW_FORMATS: readonly ImportFormat[] = FILE_LAYOUTS.map((layout) => ({
  ...layout,
  appName: 'Glow',
  monthFirstPattern: MONTH_FIRST_PATTERN,
}));
