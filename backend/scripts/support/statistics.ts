export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function getPercentile(values: number[], fraction: number): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.ceil(fraction * values.length) - 1] ?? NaN;
}
