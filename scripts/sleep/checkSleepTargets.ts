import path from "node:path";

import { readLabels, readRecordings } from "./recordings";
import { replayRecording } from "./replayRecording";
import { scoreResults, type Scores } from "./scoreResults";

const USAGE = "Usage: npm run -s check:sleep -- <sleep_data_directory>";

type Limit = [score: keyof Scores, comparison: "<=" | ">=", value: number];

interface Target {
  setName: string;
  includeMotion: boolean;
  limits: Limit[];
}

const BEDTIME_LIMITS: Limit[] = [
  ["earlyCount", "<=", 0],
  ["medianDelayMin", "<=", 16],
  ["medianOnsetErrorMin", "<=", 7],
  ["lateOnsetCount", "<=", 2],
];

/** Where early detections are allowed, the limit is the count of the baseline rule alone. */
const TARGETS: Target[] = [
  {
    setName: "bedtime",
    includeMotion: false,
    limits: [["inWindowCount", ">=", 18], ...BEDTIME_LIMITS],
  },
  {
    setName: "bedtime",
    includeMotion: true,
    limits: [["inWindowCount", ">=", 20], ...BEDTIME_LIMITS],
  },
  {
    setName: "resumed",
    includeMotion: true,
    limits: [
      ["inWindowCount", ">=", 9],
      ["earlyCount", "<=", 0],
    ],
  },
  {
    setName: "resumed",
    includeMotion: false,
    limits: [
      ["inWindowCount", ">=", 5],
      ["earlyCount", "<=", 2],
    ],
  },
  {
    setName: "long_wake",
    includeMotion: false,
    limits: [
      ["inWindowCount", ">=", 13],
      ["earlyCount", "<=", 5],
    ],
  },
];

/** Prints one line per limit, and returns whether all of them hold. */
function checkTarget(
  dataDirectory: string,
  { setName, includeMotion, limits }: Target,
): boolean {
  const directory = path.join(dataDirectory, setName);
  const scores = scoreResults(
    readRecordings(directory, includeMotion).map((recording) =>
      replayRecording(recording),
    ),
    readLabels(directory),
  );
  console.log(
    `${setName}, ${includeMotion ? "with motion" : "heart rate only"}`,
  );
  return limits
    .map(([name, comparison, limit]) => {
      const score = scores[name];
      const isMet =
        score !== null &&
        (comparison === "<=" ? score <= limit : score >= limit);
      console.log(
        `  ${isMet ? "PASS" : "FAIL"} ${name} is ${score}, expected ${comparison} ${limit}`,
      );
      return isMet;
    })
    .every(Boolean);
}

const dataDirectory = process.argv.at(2);
if (dataDirectory === undefined) {
  console.error(USAGE);
  process.exitCode = 1;
} else if (
  TARGETS.map((target) => checkTarget(dataDirectory, target)).includes(false)
) {
  process.exitCode = 1;
}
