import fc from "fast-check";

import { computeSum } from "../../../../src/core/math";
import {
  assembleBook,
  type BookFile,
} from "../../../../src/features/import/services/bookAssembly";
import { buildBookFile } from "../buildBookFile";

function assembleFiles(...files: Partial<BookFile>[]) {
  return assembleBook(
    { id: "book", coverPath: null, createdAt: "2027-01-01T00:00:00.000Z" },
    files.map(buildBookFile),
  );
}

function assembleMarkers(...markers: [title: string, startSec: number][]) {
  return assembleFiles({
    markers: markers.map(([title, startSec]) => ({ title, startSec })),
  }).chapters;
}

describe("title", () => {
  test.each([
    ["the album", { album: "Emma, Part 1", title: "Track", name: "a.mp3" }],
    ["the title tag without an album", { title: "Emma", name: "a.mp3" }],
    ["the file name without tags", { name: "Emma.mp3" }],
  ])("is %s", (_source, file) => {
    expect(assembleFiles(file).book.title).toBe("Emma");
  });

  test("drops the numbering of several untagged files", () => {
    expect(
      assembleFiles({ name: "Emma 01.mp3" }, { name: "Emma 02.mp3" }).book
        .title,
    ).toBe("Emma");
  });

  test("keeps the number in the name of a single file", () => {
    expect(assembleFiles({ name: "Catch-22.mp3" }).book.title).toBe("Catch-22");
  });

  test("is cut to 200 whole characters", () => {
    expect(assembleFiles({ album: "🌙".repeat(300) }).book.title).toBe(
      "🌙".repeat(200),
    );
  });

  test("is never empty", () => {
    expect(assembleFiles({ name: " .mp3" }).book.title).toBe("Untitled book");
  });
});

describe("author", () => {
  test.each([
    ["the album artist", { albumArtist: "Austen", artist: "A reader" }],
    ["the artist without an album artist", { artist: "Austen" }],
    [
      "the artist when the album artist has no printable character",
      { albumArtist: "\u0001", artist: "Austen" },
    ],
  ])("is %s", (_source, file) => {
    expect(assembleFiles(file).book.author).toBe("Austen");
  });
});

describe("chapters", () => {
  test("starts a file's first chapter at 0", () => {
    expect(assembleMarkers(["One", 5], ["Two", 20])[0]).toMatchObject({
      fileStartSec: 0,
      durationSec: 20,
    });
  });

  test("ends each chapter at the next marker, whatever their stored order", () => {
    expect(assembleMarkers(["Two", 20], ["One", 0])).toMatchObject([
      { title: "One", durationSec: 20 },
      { title: "Two", durationSec: 40 },
    ]);
  });

  test("drops zero-length chapters", () => {
    expect(
      assembleMarkers(["One", 0], ["Empty", 20], ["Two", 20], ["End", 60]),
    ).toMatchObject([{ title: "One" }, { title: "Two" }]);
  });

  test("uses the file names when every file has the same title tag", () => {
    const { chapters } = assembleFiles(
      { name: "Arrival.mp3", title: "Emma" },
      { name: "Departure.mp3", title: "Emma" },
    );

    expect(chapters).toMatchObject([
      { title: "Arrival" },
      { title: "Departure" },
    ]);
  });

  test("numbers untitled chapters", () => {
    expect(assembleMarkers(["Prologue", 0], ["", 20])[1].title).toBe(
      "Chapter 2",
    );
  });

  test("continues the book's timeline in the next file", () => {
    expect(assembleFiles({}, {}).chapters[1]).toMatchObject({
      startSec: 60,
      fileStartSec: 0,
    });
  });

  test("sums to the file's length for any markers", () => {
    const marker = fc.tuple(fc.string(), fc.double({ min: -10, max: 70 }));
    fc.assert(
      fc.property(fc.array(marker), (markers) => {
        const durationsSec = assembleMarkers(...markers).map(
          ({ durationSec }) => durationSec,
        );
        expect(computeSum(durationsSec)).toBeCloseTo(60);
      }),
      { seed: 1 },
    );
  });
});
