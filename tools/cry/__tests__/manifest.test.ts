import { selectSplit, type ManifestRow } from '../manifest';

const SOURCE_COUNT = 50;

function buildRows(fields: Partial<ManifestRow> = {}): ManifestRow[] {
  return Array.from({ length: 2 * SOURCE_COUNT }, (_, index) => ({
    file: `${index}.opus`,
    label: 'other',
    category: 'rain',
    source: 'ESC-50',
    source_id: `source-${index % SOURCE_COUNT}`,
    licence: 'CC-BY-3.0',
    credit: '',
    ...fields,
  }));
}

test('each source is in exactly one split', () => {
  const sourceIds = (['train', 'tuning', 'test'] as const).flatMap((split) => [
    ...new Set(selectSplit(buildRows(), split).map((row) => row.source_id)),
  ]);

  expect(sourceIds).toHaveLength(SOURCE_COUNT);
});

test('non-commercial clips are only tested on', () => {
  const rows = buildRows({ licence: 'CC-BY-NC-3.0', credit: '(original CC-BY-NC)' });

  expect(selectSplit(rows, 'test')).toEqual(rows);
});

test.each(['(original CC0)', '(original CC-BY)'])('ESC-50 clips marked %s may train', (credit) => {
  expect(selectSplit(buildRows({ licence: 'CC-BY-NC-3.0', credit }), 'train')).not.toEqual([]);
});
