import {
  parseHeartRateCsv,
  parseLabelsCsv,
} from "../../../dev/samples/recordingCsv";

test.each([
  ["plain rows", "elapsed_sec,bpm\n1.5,70\n6,71\n"],
  [
    "a byte order mark and mixed line ends",
    "\ufeffelapsed_sec,bpm\r\n1.5,70\n6,71\r",
  ],
  ["semicolons and empty rows", "elapsed_sec;bpm\n\n1.5;70\n;\n6;71\n\n"],
  ["a title above the header", "Night 1\nelapsed_sec,bpm\n1.5,70\n6,71"],
  [
    "reordered and extra columns",
    'BPM, note, Elapsed_Sec\n70,"a, b", 1.5\n71,,6',
  ],
  ["unordered rows", "elapsed_sec,bpm\n6,71\n1.5,70"],
])("reads %s", (_variant, text) => {
  expect(parseHeartRateCsv(text)).toEqual([
    { elapsedSec: 1.5, bpm: 70 },
    { elapsedSec: 6, bpm: 71 },
  ]);
});

test.each([
  ["time,bpm\n1,70", "header row that names elapsed_sec and bpm"],
  ["elapsed_sec,bpm\n\n1,", "Row 3: bpm is empty"],
  [
    "elapsed_sec,bpm\n1,n/a",
    'Row 2: bpm must be a number such as 1234.5, got "n/a"',
  ],
  ["elapsed_sec,bpm\n1,5,70", "Row 2 has 3 values, but the header has 2"],
  ["elapsed_sec;bpm\n1.500;70", 'Row 2: elapsed_sec "1.500" is ambiguous'],
  [
    "elapsed_sec,bpm\n1799359200,70",
    "Row 2: elapsed_sec must be at most 172800",
  ],
  ['elapsed_sec,bpm\n"1,70', "Row 2: Quoted field unterminated"],
])("rejects %j", (text, expectedMessage) => {
  expect(() => parseHeartRateCsv(text)).toThrow(expectedMessage);
});

test("rejects a night with two labels", () => {
  expect(() => parseLabelsCsv("night_id,sleep_onset_sec\na,1\na,2")).toThrow(
    "night_id a has more than one row",
  );
});
