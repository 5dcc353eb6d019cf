import Papa from "papaparse";

import { SECONDS_PER_HOUR } from "../../src/core/time/constants";
import type { FeedSample } from "../fakes/fakeHeartRateSource";

/** A larger value is a timestamp or another unit, and replaying it would take hours. */
const MAX_ELAPSED_SEC = 48 * SECONDS_PER_HOUR;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Locales that separate cells with semicolons write 1500 as "1.500". */
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

export interface MotionRow {
  elapsedSec: number;
  peakDeviationG: number;
}

/** Each method throws an error that names the row, the column and the value. */
interface CsvRow<Column> {
  readText(column: Column): string;
  /** Accepts a decimal number of at most `maxValue`. */
  readNumber(column: Column, maxValue?: number): number;
}

function createCsvRow<Column extends string>(
  header: string[],
  cells: string[],
  rowNumber: number,
  delimiter: string,
): CsvRow<Column> {
  // An unquoted decimal comma shifts the later values into the wrong columns.
  if (cells.slice(header.length).some((cell) => cell !== "")) {
    throw new Error(
      `Row ${rowNumber} has ${cells.length} values, but the header has ${header.length}`,
    );
  }

  function readText(column: Column): string {
    const text = cells.at(header.indexOf(column));
    if (!text) {
      throw new Error(`Row ${rowNumber}: ${column} is empty`);
    }
    return text;
  }

  function readNumber(column: Column, maxValue = Number.MAX_VALUE): number {
    const text = readText(column);
    if (!DECIMAL_PATTERN.test(text)) {
      throw new Error(
        `Row ${rowNumber}: ${column} must be a number such as 1234.5, got "${text}"`,
      );
    }
    if (delimiter === ";" && GROUPED_THOUSANDS_PATTERN.test(text)) {
      throw new Error(
        `Row ${rowNumber}: ${column} "${text}" is ambiguous. Remove the thousands separator, or separate the cells with commas.`,
      );
    }
    if (Number(text) > maxValue) {
      throw new RangeError(
        `Row ${rowNumber}: ${column} must be at most ${maxValue}, got ${text}`,
      );
    }
    return Number(text);
  }

  return { readText, readNumber };
}

/** Returns the rows below the header that names `columns`. Empty rows and other columns are ignored. */
function parseRows<Column extends string>(
  text: string,
  columns: Column[],
): CsvRow<Column>[] {
  const normalizedText = text.replace(/\r\n?/g, "\n");
  // Guessed in a separate pass, because empty rows mislead the guess but count as rows.
  const { delimiter } = Papa.parse(normalizedText, {
    preview: 1,
    skipEmptyLines: "greedy",
  }).meta;
  const { data, errors } = Papa.parse<string[]>(normalizedText, {
    delimiter,
    transform: (cell) => cell.trim(),
  });
  if (errors.length > 0) {
    throw new Error(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  }

  const getColumnNames = (cells: string[]): string[] =>
    cells.map((cell) => cell.toLowerCase());
  const headerIndex = data.findIndex((cells) =>
    columns.every((column) => getColumnNames(cells).includes(column)),
  );
  if (headerIndex === -1) {
    throw new Error(
      `Expected a UTF-8 CSV file with a header row that names ${columns.join(" and ")}`,
    );
  }
  const header = getColumnNames(data[headerIndex]);
  return data.flatMap((cells, index) =>
    index > headerIndex && cells.some((cell) => cell !== "")
      ? [createCsvRow<Column>(header, cells, index + 1, delimiter)]
      : [],
  );
}

function compareElapsedTime(
  left: { elapsedSec: number },
  right: { elapsedSec: number },
): number {
  return left.elapsedSec - right.elapsedSec;
}

/** Reads `elapsed_sec,bpm` rows into time order. */
export function parseHeartRateCsv(text: string): FeedSample[] {
  return parseRows(text, ["elapsed_sec", "bpm"])
    .map((row) => ({
      elapsedSec: row.readNumber("elapsed_sec", MAX_ELAPSED_SEC),
      bpm: row.readNumber("bpm"),
    }))
    .sort(compareElapsedTime);
}

/** Reads `elapsed_sec,peak_sd_g` rows into time order. */
export function parseMotionCsv(text: string): MotionRow[] {
  return parseRows(text, ["elapsed_sec", "peak_sd_g"])
    .map((row) => ({
      elapsedSec: row.readNumber("elapsed_sec", MAX_ELAPSED_SEC),
      peakDeviationG: row.readNumber("peak_sd_g"),
    }))
    .sort(compareElapsedTime);
}

/** Reads `night_id,sleep_onset_sec` rows into a map from the night's id to its onset. */
export function parseLabelsCsv(text: string): Map<string, number> {
  const onsetSecByNightId = new Map<string, number>();
  for (const row of parseRows(text, ["night_id", "sleep_onset_sec"])) {
    const nightId = row.readText("night_id");
    if (onsetSecByNightId.has(nightId)) {
      throw new Error(`night_id ${nightId} has more than one row`);
    }
    onsetSecByNightId.set(
      nightId,
      row.readNumber("sleep_onset_sec", MAX_ELAPSED_SEC),
    );
  }
  return onsetSecByNightId;
}
