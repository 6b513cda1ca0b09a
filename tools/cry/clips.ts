import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  ANALYSIS_SAMPLE_RATE,
  FRAME_SAMPLE_COUNT,
  measureLevelDb,
} from '../../src/domain/cry/frames';
import { convertDbToGain } from '../../src/domain/math/decibels';
import type { ManifestRow } from './manifest';
import { createSharedArray } from './sharedArrays';

const FILES_PER_FFMPEG_RUN = 40;

export interface Clip {
  isCry: boolean;
  category: string;
  sourceId: string;
  /** Mono at `ANALYSIS_SAMPLE_RATE`. */
  samples: Float32Array;
}

export function loadClips(rows: readonly ManifestRow[]): Clip[] {
  const recordings = decodeAudioFiles(rows.map((row) => row.file));
  return rows.map((row, index) => ({
    isCry: row.label === 'cry',
    category: row.category,
    sourceId: row.source_id,
    samples: recordings[index],
  }));
}

/** Decodes with ffmpeg into memory that worker threads share. */
export function decodeAudioFiles(paths: readonly string[]): Float32Array[] {
  const directory = mkdtempSync(join(tmpdir(), 'cry-clips-'));
  try {
    const recordings: Float32Array[] = [];
    for (let start = 0; start < paths.length; start += FILES_PER_FFMPEG_RUN) {
      recordings.push(...decodeBatch(paths.slice(start, start + FILES_PER_FFMPEG_RUN), directory));
    }
    return recordings;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function splitFrames(samples: Float32Array): Float32Array[] {
  return Array.from({ length: Math.floor(samples.length / FRAME_SAMPLE_COUNT) }, (_, index) =>
    samples.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT),
  );
}

/** Returns the RMS level of the frames that are within 20 dB of the loudest. */
export function measureActiveLevelDb(samples: Float32Array): number {
  const levelsDb = splitFrames(samples).map(measureLevelDb);
  const floorDb = Math.max(...levelsDb) - 20;
  const activeLevelsDb = levelsDb.filter((levelDb) => levelDb >= floorDb);
  return measureLevelDb(Float32Array.from(activeLevelsDb, convertDbToGain));
}

function decodeBatch(paths: readonly string[], outputDirectory: string): Float32Array[] {
  const outputPaths = paths.map((_, index) => join(outputDirectory, `${index}.raw`));
  const format = ['-ac', '1', '-ar', `${ANALYSIS_SAMPLE_RATE}`, '-f', 'f32le'];
  const inputs = paths.flatMap((path) => ['-i', path]);
  const outputs = outputPaths.flatMap((path, index) => ['-map', `${index}:a`, ...format, path]);
  execFileSync('ffmpeg', ['-y', '-v', 'error', ...inputs, ...outputs]);
  return outputPaths.map((path) => {
    const bytes = readFileSync(path);
    const samples = createSharedArray(bytes.length / Float32Array.BYTES_PER_ELEMENT);
    new Uint8Array(samples.buffer).set(bytes);
    return samples;
  });
}
