/** `fraction` is at least 0 and below 1. Returns 0 for an empty list. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.floor(sorted.length * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

export function mapAdjacentPairs<Item, Result>(
  items: readonly Item[],
  mapPair: (from: Item, to: Item) => Result,
): Result[] {
  return items.slice(1).map((item, index) => mapPair(items[index] ?? item, item));
}
