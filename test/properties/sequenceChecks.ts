import type { TestApp } from "../support/testApp";

const { SEQUENCE_COUNT = "100", SEQUENCE_SEED = "1" } = process.env;

export const RUN_PARAMETERS = {
  numRuns: Number(SEQUENCE_COUNT),
  seed: Number(SEQUENCE_SEED),
};

/** Allows for a large SEQUENCE_COUNT. */
export const TIMEOUT_MS = 3_600_000;

/** A refused activation is left out, because a Play during a call causes one. */
export function expectNoLoggedFailure({ platform }: TestApp) {
  expect(
    platform.database.selectRows(
      "SELECT event, detail FROM logEntries WHERE event LIKE '%failed' AND event <> 'playback.activationFailed'",
    ),
  ).toEqual([]);
}
