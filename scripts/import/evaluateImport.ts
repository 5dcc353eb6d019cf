import { readFile } from "node:fs/promises";
import path from "node:path";

import { expectationsSchema, listDifferences } from "./expectations";
import { importLocalFiles } from "./localImport";

/** Returns whether every case without a note passed. */
async function evaluateDirectory(directory: string): Promise<boolean> {
  const { cases, tolerance } = expectationsSchema.parse(
    JSON.parse(await readFile(path.join(directory, "expected.json"), "utf8")),
  );
  const failedCases = [];

  for (const testCase of cases) {
    const outcome = await importLocalFiles(directory, testCase.pickedFiles);
    const differences = listDifferences(testCase, outcome, tolerance);
    if (differences.length > 0) {
      failedCases.push(testCase);
      const note = testCase.note ? [`note: ${testCase.note}`] : [];
      console.log(
        [`FAIL ${testCase.id}`, ...note, ...differences].join("\n  "),
      );
    }
  }

  const failedCount = failedCases.length;
  console.log(`${cases.length - failedCount} passed, ${failedCount} failed`);
  return failedCases.every(({ note }) => note);
}

async function main([directory]: string[]): Promise<number> {
  if (!directory) {
    console.error("Usage: npm run -s evaluate:import -- <directory>");
    return 2;
  }
  return (await evaluateDirectory(directory)) ? 0 : 1;
}

void main(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
