import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { FeedSample } from "../../dev/fakes/fakeHeartRateSource";
import {
  type MotionRow,
  parseHeartRateCsv,
  parseLabelsCsv,
  parseMotionCsv,
} from "../../dev/samples/recordingCsv";

export interface Recording {
  nightId: string;
  heartRate: FeedSample[];
  motion: MotionRow[];
}

/** The labeled sleep onset in seconds, by night id. */
export type OnsetLabels = Map<string, number>;

function readCsvFile<Content>(
  filePath: string,
  parseCsv: (text: string) => Content,
): Content {
  try {
    return parseCsv(readFileSync(filePath, "utf8"));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/** Reads each CSV file in `directory`/heart_rate, with the file of the same name in motion/ if there is one. */
export function readRecordings(
  directory: string,
  includeMotion: boolean,
): Recording[] {
  const heartRateDirectory = path.join(directory, "heart_rate");
  const fileNames = existsSync(heartRateDirectory)
    ? readdirSync(heartRateDirectory).filter((fileName) =>
        /^[^.].*\.csv$/i.test(fileName),
      )
    : [];
  if (fileNames.length === 0) {
    throw new Error(`No CSV file found in ${heartRateDirectory}`);
  }
  return fileNames.sort().map((fileName) => {
    const motionPath = path.join(directory, "motion", fileName);
    return {
      nightId: path.parse(fileName).name,
      heartRate: readCsvFile(
        path.join(heartRateDirectory, fileName),
        parseHeartRateCsv,
      ),
      motion:
        includeMotion && existsSync(motionPath)
          ? readCsvFile(motionPath, parseMotionCsv)
          : [],
    };
  });
}

export function readLabels(directory: string): OnsetLabels {
  const labelsPath = path.join(directory, "labels.csv");
  if (!existsSync(labelsPath)) {
    throw new Error(
      `${labelsPath} does not exist. Scores need labels; evaluate:sleep --json does not.`,
    );
  }
  return readCsvFile(labelsPath, parseLabelsCsv);
}
