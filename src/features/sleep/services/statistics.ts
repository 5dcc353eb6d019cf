/** `values` must not be empty. */
export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** `values` must not be empty. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middleIndex)] +
      sortedValues[Math.ceil(middleIndex)]) /
    2
  );
}
