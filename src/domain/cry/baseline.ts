import { FRAMES_PER_SECOND } from './frames';

const HISTORY_FRAME_COUNT = 60 * FRAMES_PER_SECOND;
const PERCENTILE = 20;

/** The room's ambient level: the 20th percentile of the last 60 s of frames added. */
interface Baseline {
  addLevel(levelDb: number): void;
  /** Returns undefined until a level has been added. */
  getLevelDb(): number | undefined;
}

export function createBaseline(): Baseline {
  const history: number[] = [];
  const sorted: number[] = [];
  return {
    addLevel(levelDb) {
      if (history.length === HISTORY_FRAME_COUNT) {
        sorted.splice(findLowerBound(sorted, history[0]), 1);
        history.shift();
      }
      history.push(levelDb);
      sorted.splice(findLowerBound(sorted, levelDb), 0, levelDb);
    },
    getLevelDb: () => sorted[Math.ceil((sorted.length * PERCENTILE) / 100) - 1],
  };
}

function findLowerBound(sorted: readonly number[], value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
