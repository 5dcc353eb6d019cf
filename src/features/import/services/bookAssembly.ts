import { v4 as generateUuid } from "uuid";

import type { ChapterMarker } from "../../../core/audio/audioMetadata";
import { normalizeTitle } from "../../../core/bookTitles";
import { getBookEndSec } from "../../../core/chapters";
import { i18n } from "../../../core/i18n";
import type { Book, BookWithChapters } from "../../../models/Book";
import type { Chapter } from "../../../models/Chapter";
import { parseAlbum, removeExtension, type StagedFile } from "./fileGrouping";

/** A file at its final location. */
export interface BookFile extends StagedFile {
  filePath: string;
}

type FileChapter = Pick<Chapter, "title" | "fileStartSec" | "durationSec">;

/** Returns, in order, the markers that are followed by audio of their own. */
function listAudibleMarkers({
  markers,
  durationSec,
}: BookFile): ChapterMarker[] {
  return markers
    .filter(({ startSec }) => startSec >= 0 && startSec < durationSec)
    .sort((left, right) => left.startSec - right.startSec)
    .filter(
      ({ startSec }, index, sortedMarkers) =>
        startSec !== sortedMarkers.at(index + 1)?.startSec,
    );
}

/** The chapters cover the file without a gap: the first starts at 0 and each ends at the next. */
function splitFile(file: BookFile, titleTag: string): FileChapter[] {
  const markers = listAudibleMarkers(file);
  if (markers.length === 0) {
    const title = titleTag || removeExtension(file.name);
    return [{ title, fileStartSec: 0, durationSec: file.durationSec }];
  }
  return markers.map(({ title, startSec }, index) => {
    const fileStartSec = index === 0 ? 0 : startSec;
    const endSec = markers.at(index + 1)?.startSec ?? file.durationSec;
    return { title, fileStartSec, durationSec: endSec - fileStartSec };
  });
}

function buildChapters(bookId: string, files: BookFile[]): Chapter[] {
  const chapters: Chapter[] = [];
  let startSec = 0;
  // A title tag that every file shares names the book, not a chapter.
  const hasSharedTitle =
    files.length > 1 && files.every(({ title }) => title === files[0].title);
  for (const file of files) {
    const fileChapters = splitFile(file, hasSharedTitle ? "" : file.title);
    for (const { title, fileStartSec, durationSec } of fileChapters) {
      const index = chapters.length;
      chapters.push({
        id: generateUuid(),
        bookId,
        index,
        title:
          normalizeTitle(title) ||
          i18n.t("chapterNumber", { number: index + 1 }),
        filePath: file.filePath,
        startSec,
        fileStartSec,
        durationSec,
        isAvailable: true,
      });
      startSec += durationSec;
    }
  }
  return chapters;
}

function getBookTitle(files: BookFile[]): string {
  const [{ album, title, name }] = files;
  const baseName = normalizeTitle(removeExtension(name));
  // "Emma 01" and "Emma 02" are the book "Emma".
  const unnumberedName =
    files.length > 1 ? baseName.replace(/[\s_.-]*\d+$/, "") : "";
  return (
    parseAlbum(album).title ||
    normalizeTitle(title) ||
    unnumberedName ||
    baseName ||
    i18n.t("import:untitledBook")
  );
}

function getBookAuthor(files: BookFile[]): string {
  const names = [
    ...files.map(({ albumArtist }) => albumArtist),
    ...files.map(({ artist }) => artist),
  ];
  return names.map(normalizeTitle).find((name) => name !== "") ?? "";
}

/** Builds the rows of a book from its `files`, which are in playback order and not empty. */
export function assembleBook(
  fields: Pick<Book, "id" | "coverPath" | "createdAt">,
  files: BookFile[],
): BookWithChapters {
  const chapters = buildChapters(fields.id, files);
  const book: Book = {
    ...fields,
    title: getBookTitle(files),
    author: getBookAuthor(files),
    source: "import",
    sourceId: null,
    durationSec: getBookEndSec(chapters),
    speed: null,
    lastPlayedAt: null,
    finishedAt: null,
  };
  return { book, chapters };
}
