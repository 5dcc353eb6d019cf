export interface Range {
  min: number;
  max: number;
}

/** Where `value` lies in `range`, from 0 to 1. */
export function getFraction({ min, max }: Range, value: number): number {
  return max > min ? (value - min) / (max - min) : 0;
}

/** Returns the first of the ascending `steps` that divides `range` into at most `maxIntervalCount` parts. */
export function selectStep(
  { min, max }: Range,
  steps: number[],
  maxIntervalCount: number,
): number {
  return (
    steps.find((step) => (max - min) / step <= maxIntervalCount) ?? max - min
  );
}

/** The values in `range` that are a multiple of `step` after adding `offset`. */
export function listTicks(
  { min, max }: Range,
  step: number,
  offset = 0,
): number[] {
  const ticks: number[] = [];
  for (
    let tick = Math.ceil((min + offset) / step) * step - offset;
    tick <= max;
    tick += step
  ) {
    ticks.push(tick);
  }
  return ticks;
}
