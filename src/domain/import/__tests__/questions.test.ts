import {
  getQuestions,
  loadFixture,
  previewText,
  readContents,
  readResults,
} from '../../../../test/support/importFixtures';
import { toDayKey } from '../../time/calendarDay';
import { getCompleteSettings } from '../fileQuestions';
import { listBabyNames, previewFiles } from '../importPreview';

const buildDiaperCsv = (...dates: string[]) =>
  ['Baby,Time,Status,Note', ...dates.map((date) => `Mina,${date} 10:00,Wet`)].join('\n');

describe('order of day and month', () => {
  test('is asked, with both readings, when every date fits both', () => {
    const questions = getQuestions(buildDiaperCsv('3/3/21', '3/4/21'));
    expect(getCompleteSettings(questions)).toBeNull();
    expect(questions.ambiguousDate).toEqual({
      rowNumber: 3,
      text: '3/4/21 10:00',
      readings: { 'day-first': '2021-04-03', 'month-first': '2021-03-04' },
    });
  });

  test.each([
    ['day-first', '2021-04-03'],
    ['month-first', '2021-03-04'],
  ] as const)('follows the answer %s', (dateOrder, expectedDay) => {
    const [{ startAt }] = readContents(buildDiaperCsv('3/4/21'), { dateOrder });
    expect(toDayKey(startAt)).toBe(expectedDay);
  });

  test('follows the file when one date settles it, whatever the answer', () => {
    const [{ startAt }] = readContents(buildDiaperCsv('3/4/21', '13/4/21'), {
      dateOrder: 'month-first',
    });
    expect(toDayKey(startAt)).toBe('2021-04-03');
  });

  test('is settled by a sleep across midnight', () => {
    const questions = getQuestions('Begin time,End time\n03/04/2021 21:00,04/04/2021 02:00');
    expect(questions).toMatchObject({ ambiguousDate: null, settings: { dateOrder: 'day-first' } });
  });

  test('is not settled by a date that does not exist', () => {
    expect(getQuestions(buildDiaperCsv('3/4/21', '31/2/21')).ambiguousDate).not.toBeNull();
  });

  test('is asked when the rows contradict each other', () => {
    expect(
      getQuestions(buildDiaperCsv('13/4/21', '4/13/21', '3/4/21')).ambiguousDate,
    ).not.toBeNull();
  });

  test('skips a stray row in the other order', () => {
    const { skippedRows } = previewText(buildDiaperCsv('13/4/21', '14/4/21', '15/4/21', '4/16/21'));
    expect(skippedRows).toEqual([
      { rowNumber: 5, reason: expect.stringContaining('other way round') },
    ]);
  });

  test('is asked with month first preselected for Glow’s own spelling', () => {
    const questions = getQuestions('Diaper time,In the diaper\n03/04/2021 5:55:00 PM,pee');
    expect(questions).toMatchObject({
      ambiguousDate: { rowNumber: 2 },
      settings: { dateOrder: 'month-first' },
    });
  });
});

describe('type of milk', () => {
  const text = loadFixture('baby-tracker-expressed.csv');

  test('comes from the file name', () => {
    expect(readContents(text, { name: 'Mina_Formula.csv' })[0].type).toBe('formula');
  });

  test('is asked when the file name does not give it', () => {
    expect(getCompleteSettings(getQuestions(text, 'bottles.csv'))).toBeNull();
  });

  test('follows the answer', () => {
    expect(readContents(text, { name: 'bottles.csv', milkType: 'formula' })[0].type).toBe(
      'formula',
    );
  });
});

describe('several babies', () => {
  const rows = ['Leo,3/18/21 10:00,Wet', 'Mina,3/18/21 10:00,Wet', 'MINA,3/18/21 11:00,Dry'];
  const files = [readResults(['Baby,Time,Status', ...rows].join('\n'))];

  test('are listed once each', () => {
    expect(listBabyNames(files)).toEqual(['Leo', 'Mina']);
  });

  test('make a row without a name be skipped', () => {
    const { skippedRows } = previewText(
      ['Baby,Time,Status', ',3/18/21 9:00,Wet', ...rows].join('\n'),
    );
    expect(skippedRows[0]).toEqual({ rowNumber: 2, reason: expect.stringContaining('which baby') });
  });

  test('are not mixed', () => {
    const [{ records, skippedRows }] = previewFiles(files, 'Mina');
    expect(records).toHaveLength(2);
    expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'It belongs to Leo.' }]);
  });
});
