import type { DatabaseClient } from "./database/databaseClient";
import { appendLogEntry } from "./database/repositories/logRepository";
import type { Clock } from "./platform/Clock";
import { formatTimestamp } from "./time/timestamps";

/** The diagnostics log. The listener can share it, so it never holds a title, an address or a heart rate. */
export interface Logger {
  /** `event` and `detail` are constants, such as "playback.stopped" and "timer". */
  logEvent(event: string, detail?: string): void;
  /** Records the error's name and code. Its message is left out, because it may hold a file name. */
  logError(event: string, error: unknown): void;
  /** Lets `task` run unawaited and logs its rejection as `event`. */
  logRejection(event: string, task: Promise<unknown>): void;
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  return "code" in error ? `${error.name} ${String(error.code)}` : error.name;
}

export function createLogger(
  database: DatabaseClient,
  clock: Clock,
  isEnabled: () => boolean,
): Logger {
  function logEvent(event: string, detail = ""): void {
    if (!isEnabled()) {
      return;
    }
    const entry = { at: formatTimestamp(clock.getTimeMs()), event, detail };
    database
      .runTransaction((transaction) => appendLogEntry(transaction, entry))
      // A failed log write has no other log to go to.
      .catch(() => undefined);
  }

  function logError(event: string, error: unknown): void {
    logEvent(event, describeError(error));
  }

  return {
    logEvent,
    logError,
    logRejection(event, task) {
      task.catch((error: unknown) => logError(event, error));
    },
  };
}
