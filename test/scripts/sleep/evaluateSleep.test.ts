import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  buildAwakeFeed,
  buildStepFeed,
} from "../../../dev/samples/heartRateFeeds";

let directory;

function writeCsvFile(relativePath, rows) {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, rows.join("\n"));
}

function writeFeed(nightId, feed) {
  writeCsvFile(`heart_rate/${nightId}.csv`, [
    "elapsed_sec,bpm",
    ...feed.map(({ elapsedSec, bpm }) => `${elapsedSec},${bpm}`),
  ]);
}

function runEvaluation(...options) {
  return spawnSync(
    "npm",
    ["run", "-s", "evaluate:sleep", "--", directory, ...options],
    { encoding: "utf8" },
  );
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "dozemark-sleep-"));
  writeFeed("asleep", buildStepFeed());
  writeFeed("awake", buildAwakeFeed(60));
  writeCsvFile("motion/asleep.csv", ["elapsed_sec,peak_sd_g", "690,0.5"]);
});

afterEach(() => rmSync(directory, { recursive: true }));

test("--json prints each night's decision and needs no labels", () => {
  expect(JSON.parse(runEvaluation("--json").stdout)).toEqual([
    { nightId: "asleep", detectedAtSec: 1320, onsetSec: 720 },
    { nightId: "awake", detectedAtSec: null, onsetSec: null },
  ]);
});

test("--no-motion ignores the motion files", () => {
  expect(
    JSON.parse(runEvaluation("--json", "--no-motion").stdout)[0].onsetSec,
  ).toBe(600);
});

test("prints the scores beside the baseline rule and a timer", () => {
  writeCsvFile("labels.csv", [
    "night_id,sleep_onset_sec",
    "asleep,1260",
    "awake,3600",
  ]);
  expect(runEvaluation().stdout).toMatch(/Detected before onset +0 +1 +1\n/);
});

test("an invalid file fails with its name and row", () => {
  writeCsvFile("heart_rate/awake.csv", ["elapsed_sec,bpm", "5,high"]);
  expect(runEvaluation("--json")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining("awake.csv: Row 2: bpm"),
  });
});
