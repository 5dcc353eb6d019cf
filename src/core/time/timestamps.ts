/** Returns the ISO 8601 form that models and the database use. `Date.parse` reverses it. */
export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
