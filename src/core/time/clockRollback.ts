import type { Clock } from "../platform/Clock";

/**
 * Calls `listener` on the first tick after the device's clock was set back, so that a running
 * deadline can move with it. A jump forward cannot be told from a suspension, and is not reported.
 */
export function addRollbackListener(
  clock: Clock,
  listener: (rollbackMs: number) => void,
): void {
  let previousTickMs = clock.getTimeMs();

  clock.addListener("tick", () => {
    const tickMs = clock.getTimeMs();
    const rollbackMs = previousTickMs - tickMs;
    previousTickMs = tickMs;
    if (rollbackMs > 0) {
      listener(rollbackMs);
    }
  });
}
