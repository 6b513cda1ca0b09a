/** Returns the amplitude factor that changes a level by `levelDb`. */
export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
