import type { BookFile } from "../../../../src/features/import/services/bookAssembly";
import {
  getGroupKey,
  sortBookFiles,
} from "../../../../src/features/import/services/fileGrouping";
import { buildBookFile } from "../buildBookFile";

function countBooks(...files: Partial<BookFile>[]) {
  return new Set(files.map(buildBookFile).map(getGroupKey)).size;
}

function listSortedNames(...files: Partial<BookFile>[]) {
  return sortBookFiles(files.map(buildBookFile)).map(({ name }) => name);
}

describe("grouping", () => {
  test("separates different albums", () => {
    expect(countBooks({ album: "Emma" }, { album: "Walden" })).toBe(2);
  });

  test.each([
    "Emma, Part 2",
    "Emma (part 2 of 3)",
    "Emma - Disc 2",
    "EMMA CD2",
  ])("puts the album %s with Emma", (album) => {
    expect(countBooks({ album: "Emma" }, { album })).toBe(1);
  });

  test("does not take the end of a word for a part suffix", () => {
    expect(countBooks({ album: "Rampart 1" }, { album: "Rampart 2" })).toBe(2);
  });

  test("makes each M4B without an album its own book", () => {
    expect(
      countBooks(
        { name: "a.m4b", extension: "m4a" },
        { name: "b.M4B", extension: "m4a" },
      ),
    ).toBe(2);
  });

  test("makes the other untagged files one book", () => {
    expect(
      countBooks({ name: "a.mp3" }, { name: "b.m4a", extension: "m4a" }),
    ).toBe(1);
  });
});

describe("order", () => {
  test("sorts by the album's part before the track", () => {
    expect(
      listSortedNames(
        { name: "a", album: "Emma, Part 2", trackNumber: 1 },
        { name: "b", album: "Emma, Part 1", trackNumber: 2 },
      ),
    ).toEqual(["b", "a"]);
  });

  test("sorts by disc before track", () => {
    expect(
      listSortedNames(
        { name: "a", discNumber: 2, trackNumber: 1 },
        { name: "b", discNumber: 1, trackNumber: 2 },
      ),
    ).toEqual(["b", "a"]);
  });

  test("sorts by track before file name", () => {
    expect(
      listSortedNames(
        { name: "a", trackNumber: 2 },
        { name: "b", trackNumber: 1 },
      ),
    ).toEqual(["b", "a"]);
  });

  test("does not interleave discs that have track numbers but no disc number", () => {
    expect(
      listSortedNames(
        { name: "CD2 01", trackNumber: 1 },
        { name: "CD2 02", trackNumber: 2 },
        { name: "CD1 01", trackNumber: 1 },
        { name: "CD1 02", trackNumber: 2 },
      ),
    ).toEqual(["CD1 01", "CD1 02", "CD2 01", "CD2 02"]);
  });

  test("sorts file names in natural order", () => {
    expect(
      listSortedNames({ name: "10.mp3" }, { name: "2.mp3" }, { name: "1.mp3" }),
    ).toEqual(["1.mp3", "2.mp3", "10.mp3"]);
  });
});
