import { parseArgs } from "node:util";

import { SECONDS_PER_MINUTE } from "../../src/core/time/constants";
import {
  type OnsetLabels,
  readLabels,
  readRecordings,
  type Recording,
} from "./recordings";
import { replayRecording, type ReplayResult } from "./replayRecording";
import { scoreResults, type Scores } from "./scoreResults";

const USAGE =
  "Usage: npm run -s evaluate:sleep -- <directory> [--no-motion] [--json]";
const TIMER_DURATION_SEC = 30 * SECONDS_PER_MINUTE;
const LABEL_WIDTH = 36;
const VALUE_WIDTH = 21;

const METHODS: Record<string, (recording: Recording) => ReplayResult> = {
  "Both rules": (recording) => replayRecording(recording),
  "Baseline rule alone": (recording) =>
    replayRecording({ ...recording, motion: [] }, ["baselineDrop"]),
  "30-minute timer": ({ nightId }) => ({
    nightId,
    detectedAtSec: TIMER_DURATION_SEC,
    onsetSec: TIMER_DURATION_SEC,
  }),
};

const SCORE_LABELS: [keyof Scores, string][] = [
  ["nightCount", "Nights"],
  ["earlyCount", "Detected before onset"],
  ["inWindowCount", "Detected within 60 min after onset"],
  ["undetectedCount", "No decision"],
  ["medianDelayMin", "Median delay (min)"],
  ["medianOnsetErrorMin", "Median absolute onset error (min)"],
  ["lateOnsetCount", "Onset over 2 min late"],
];

function formatRow(label: string, values: string[]): string {
  return (
    label.padEnd(LABEL_WIDTH) +
    values.map((value) => value.padStart(VALUE_WIDTH)).join("")
  );
}

function formatScore(score: number | null): string {
  return score === null ? "-" : String(Number(score.toFixed(2)));
}

function formatScoreTable(
  recordings: Recording[],
  labels: OnsetLabels,
): string {
  const columns = Object.values(METHODS).map((runMethod) =>
    scoreResults(recordings.map(runMethod), labels),
  );
  const rows = SCORE_LABELS.map(([name, label]) =>
    formatRow(
      label,
      columns.map((scores) => formatScore(scores[name])),
    ),
  );
  return [formatRow("", Object.keys(METHODS)), ...rows].join("\n");
}

function evaluateSleep(): string {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: "boolean" }, "no-motion": { type: "boolean" } },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const [directory] = positionals;
  const recordings = readRecordings(directory, !values["no-motion"]);
  return values.json
    ? JSON.stringify(
        recordings.map((recording) => replayRecording(recording)),
        null,
        2,
      )
    : formatScoreTable(recordings, readLabels(directory));
}

try {
  console.log(evaluateSleep());
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
