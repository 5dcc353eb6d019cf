export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middleIndex)] +
      sortedValues[Math.ceil(middleIndex)]) /
    2
  );
}

/** The median of the values that are not null, or null if there are none. */
export function findMedian(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? computeMedian(knownValues) : null;
}
