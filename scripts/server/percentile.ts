/** The nearest-rank percentile; NaN if `values` is empty. */
export function getPercentile(values: readonly number[], percent: number): number {
  const rank = Math.ceil((percent / 100) * values.length);
  return values.toSorted((first, second) => first - second)[rank - 1] ?? NaN;
}
