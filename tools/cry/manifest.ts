import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Papa from 'papaparse';
import * as v from 'valibot';

import { parseValue } from '../../src/domain/validation/parseValue';

const TEST_SHARE = 0.14;
const TUNING_SHARE = 0.16;

const manifestRowSchema = v.object({
  file: v.string(),
  label: v.picklist(['cry', 'other']),
  category: v.string(),
  source: v.string(),
  source_id: v.string(),
  licence: v.string(),
  credit: v.string(),
});

export type ManifestRow = v.InferOutput<typeof manifestRowSchema>;
type Split = 'train' | 'tuning' | 'test';

/** Reads `manifest.csv` in `clipDirectory` and makes each row's `file` absolute. */
export function readManifest(clipDirectory: string): ManifestRow[] {
  const text = readFileSync(join(clipDirectory, 'manifest.csv'), 'utf8');
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return parseValue(v.array(manifestRowSchema), data).map((row) => ({
    ...row,
    file: resolve(clipDirectory, row.file),
  }));
}

/** Splits by source. A source with any clip whose licence forbids training is only tested on. */
export function selectSplit(rows: readonly ManifestRow[], split: Split): ManifestRow[] {
  const restrictedSources = new Set(
    rows.filter((row) => !isTrainingAllowed(row)).map((row) => row.source_id),
  );
  return rows.filter(
    ({ source_id: sourceId }) =>
      (restrictedSources.has(sourceId) ? 'test' : assignSplit(sourceId)) === split,
  );
}

function isTrainingAllowed({ licence, source, credit }: ManifestRow): boolean {
  return !licence.includes('NC') || (source === 'ESC-50' && /\(original CC(0|-BY)\)$/.test(credit));
}

function assignSplit(sourceId: string): Split {
  const fraction = createHash('sha256').update(sourceId).digest().readUInt32BE() / 2 ** 32;
  if (fraction < TEST_SHARE) return 'test';
  return fraction < TEST_SHARE + TUNING_SHARE ? 'tuning' : 'train';
}
