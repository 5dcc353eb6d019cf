import { z } from "zod";

/** A null text means that the files define no value, so any value is accepted. */
const bookSchema = z.object({
  title: z.string().nullable(),
  author: z.string().nullable(),
  durationSec: z.number(),
  hasCover: z.boolean(),
  chapters: z.array(
    z.object({
      title: z.string().nullable(),
      startSec: z.number(),
      fileStartSec: z.number(),
      durationSec: z.number(),
      file: z.string(),
    }),
  ),
});

const outcomeSchema = z.object({
  books: z.array(bookSchema),
  rejections: z.array(z.object({ file: z.string(), message: z.string() })),
});

/** The content of expected.json. A case with a `note` is ambiguous or irregular. */
export const expectationsSchema = z.object({
  tolerance: z.object({
    durationSecPerFile: z.number(),
    markerStartSec: z.number(),
  }),
  cases: z.array(
    outcomeSchema.extend({
      id: z.string(),
      pickedFiles: z.array(z.string()),
      note: z.string().optional(),
    }),
  ),
});

export type ImportOutcome = z.infer<typeof outcomeSchema>;
type ImportedBook = z.infer<typeof bookSchema>;
type Tolerance = z.infer<typeof expectationsSchema>["tolerance"];

function isMatch(
  expected: unknown,
  actual: unknown,
  tolerance: number,
): boolean {
  if (typeof expected === "number" && typeof actual === "number") {
    return Math.abs(expected - actual) <= tolerance;
  }
  return (
    expected === null ||
    String(expected).normalize() === String(actual).normalize()
  );
}

/** Compares the fields that `tolerances` names. */
function compareFields<Item>(
  label: string,
  expected: Item,
  actual: Item,
  tolerances: { [Field in keyof Item]?: number },
): string[] {
  return (Object.keys(tolerances) as (keyof Item & string)[])
    .filter(
      (field) =>
        !isMatch(expected[field], actual[field], tolerances[field] ?? 0),
    )
    .map(
      (field) =>
        `${label}.${field}: expected ${JSON.stringify(expected[field])}, got ${JSON.stringify(actual[field])}`,
    );
}

function compareLists<Item>(
  label: string,
  expected: Item[],
  actual: Item[],
  compareItems: (label: string, expected: Item, actual: Item) => string[],
): string[] {
  return expected.length === actual.length
    ? expected.flatMap((item, index) =>
        compareItems(`${label}[${index}]`, item, actual[index]),
      )
    : [`${label}.length: expected ${expected.length}, got ${actual.length}`];
}

function compareBooks(
  label: string,
  expected: ImportedBook,
  actual: ImportedBook,
  { durationSecPerFile, markerStartSec }: Tolerance,
): string[] {
  const fileCount = new Set(expected.chapters.map(({ file }) => file)).size;
  return [
    ...compareFields(label, expected, actual, {
      title: 0,
      author: 0,
      hasCover: 0,
      durationSec: fileCount * durationSecPerFile,
    }),
    ...compareLists(
      `${label}.chapters`,
      expected.chapters,
      actual.chapters,
      (...comparison) =>
        compareFields(...comparison, {
          title: 0,
          file: 0,
          fileStartSec: markerStartSec,
          startSec: (fileCount - 1) * durationSecPerFile + markerStartSec,
          durationSec: durationSecPerFile,
        }),
    ),
  ];
}

function sortOutcome({ books, rejections }: ImportOutcome): ImportOutcome {
  return {
    books: books.toSorted((left, right) =>
      left.chapters[0].file.localeCompare(right.chapters[0].file),
    ),
    rejections: rejections.toSorted((left, right) =>
      left.file.localeCompare(right.file),
    ),
  };
}

/** The order of books and of rejections is ignored. */
export function listDifferences(
  expectedOutcome: ImportOutcome,
  actualOutcome: ImportOutcome,
  tolerance: Tolerance,
): string[] {
  const expected = sortOutcome(expectedOutcome);
  const actual = sortOutcome(actualOutcome);
  return [
    ...compareLists("books", expected.books, actual.books, (...comparison) =>
      compareBooks(...comparison, tolerance),
    ),
    ...compareLists(
      "rejections",
      expected.rejections,
      actual.rejections,
      (...comparison) => compareFields(...comparison, { file: 0, message: 0 }),
    ),
  ];
}
