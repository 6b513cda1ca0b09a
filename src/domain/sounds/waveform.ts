import { clampValue } from '../math/clamp';

/** Input below this level is a quiet room rather than a voice. */
const FLOOR_DB = -55;
const CEILING_DB = -10;

/** Maps a level in dBFS to a bar height from 0 to 1. */
function getBarHeight(levelDb: number): number {
  return clampValue((levelDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB), 0, 1);
}

/** Returns the heights of the last `barCount` levels, padded with zeros at the start. */
export function getRecentBars(levelsDb: readonly number[], barCount: number): number[] {
  const heights = levelsDb.slice(-barCount).map(getBarHeight);
  return [...new Array<number>(barCount - heights.length).fill(0), ...heights];
}

/** Splits `levelsDb` into `barCount` equal spans and returns the height of each span's peak. */
export function getOverviewBars(levelsDb: readonly number[], barCount: number): number[] {
  const spanLength = levelsDb.length / barCount;
  return Array.from({ length: barCount }, (_, index) => {
    const span = levelsDb.slice(
      Math.floor(index * spanLength),
      Math.ceil((index + 1) * spanLength),
    );
    return getBarHeight(Math.max(...span));
  });
}

export function isNearlySilent(levelsDb: readonly number[]): boolean {
  return levelsDb.every((levelDb) => levelDb <= FLOOR_DB);
}
