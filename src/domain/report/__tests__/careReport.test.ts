import { buildEvent } from '../../../../test/support/buildEvent';
import { buildBottle, FORMAT, getInstant, TODAY } from '../../totals/__tests__/fixtures';
import { type CareReport, renderCareReport } from '../careReport';

function renderReport(fields: Partial<CareReport>) {
  const report = {
    baby: { name: 'Mina', birthDate: '2024-03-01' },
    period: { today: TODAY, dayCount: 7 },
    events: [],
    growthEvents: [],
    firstEventAt: getInstant('08:00', -2),
    printedAt: getInstant('15:00'),
    ...fields,
  };
  return renderCareReport(report, FORMAT);
}

const renderText = (fields: Partial<CareReport>) =>
  renderReport(fields).replace(/(<[^>]*>|\s)+/g, ' ');

const buildDose = (medicineName: string, startAt = getInstant('09:00'), dose = '1 drop') =>
  buildEvent({ type: 'medication', startAt, medicineName, dose });

test('gives each day’s totals and their average', () => {
  const events = [
    buildBottle(getInstant('08:00', -2), 100),
    buildBottle(getInstant('08:00', -1), 140),
  ];
  expect(renderText({ events })).toContain(
    'Tue 14 May 1 100 Wed 15 May 1 140 Thu 16 May – – Average 1 120',
  );
});

test('counts the doses and days of a medicine regardless of case and spacing', () => {
  const events = [
    buildDose('vitamin  d', getInstant('09:00', -1)),
    buildDose('VITAMIN D'),
    buildDose('Vitamin D', getInstant('14:00'), '2 drops'),
  ];
  expect(renderText({ events })).toContain('Vitamin D 3 2 16 May, 14:00 2 drops');
});

test('names every medicine when there are more than the table holds', () => {
  const events = Array.from({ length: 12 }, (_, index) => buildDose(`Syrup ${index}`));
  expect(renderText({ events }).match(/Syrup \d+/g)).toHaveLength(12);
});

test('includes a measurement from before the period', () => {
  const growthEvents = [
    buildEvent({ type: 'development', startAt: getInstant('09:00', -40), weightKg: 4.2 }),
  ];
  expect(renderText({ growthEvents })).toContain('6 Apr 2024 4.2 kg – –');
});

test('escapes the baby’s name, medicine names and doses', () => {
  const text = '<b>"A" & B</b>';
  const source = renderReport({
    baby: { name: text, birthDate: '2024-03-01' },
    events: [buildDose(text, getInstant('09:00'), text)],
  });
  expect(source).not.toContain('<b>');
  expect(source).toContain('&#60;b&#62;&#34;A&#34; &#38; B&#60;/b&#62;');
});
