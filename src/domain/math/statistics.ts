export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN when `values` is empty. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** Returns NaN when `values` is empty. */
export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}
