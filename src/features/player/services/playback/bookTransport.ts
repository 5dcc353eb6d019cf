import {
  findChapterAt,
  getBookEndSec,
  remapPosition,
} from "../../../../core/chapters";
import type { AudioEngine } from "../../../../core/platform/AudioEngine";
import { createTaskQueue } from "../../../../core/taskQueue";
import type { Chapter } from "../../../../models/Chapter";

/** A file that ends further than this from its expected end is damaged. */
const EARLY_END_TOLERANCE_SEC = 5;

/** The span of the book that one file holds. */
interface FileSpan {
  filePath: string;
  /** Any one of the file's chapters. Unlike a position, it survives a change of the timeline. */
  chapterIndex: number;
  startSec: number;
  endSec: number;
}

interface TransportCallbacks {
  getChapters(): Chapter[];
  onAdvance(): void;
  /** The position is at the start of the next file, or at the end of the book. */
  onFileEnd(): void;
  onFileFailure(error: unknown): void;
  onOutputFailure(error: unknown): void;
}

/** Presents the files of a book as one timeline. */
export interface BookTransport {
  getPositionSec(): number;
  /** Stops rendering; `startRendering` continues from `positionSec`. */
  moveToPosition(positionSec: number): void;
  /** Follows a change of the chapters' durations without disturbing the audio. */
  remapTimeline(previousChapters: Chapter[]): void;
  startRendering(): Promise<void>;
  /** Also cancels a pending `startRendering`. */
  stopRendering(): void;
  closeFile(): void;
}

function findFileSpan(chapters: Chapter[], chapterIndex: number): FileSpan {
  const { filePath, startSec, fileStartSec } = chapters[chapterIndex];
  const nextFileChapter = chapters
    .slice(chapterIndex)
    .find((chapter) => chapter.filePath !== filePath);
  return {
    filePath,
    chapterIndex,
    startSec: startSec - fileStartSec,
    endSec: nextFileChapter?.startSec ?? getBookEndSec(chapters),
  };
}

export function createBookTransport(
  engine: AudioEngine,
  callbacks: TransportCallbacks,
): BookTransport {
  const { enqueueTask } = createTaskQueue();
  let positionSec = 0;
  let openFilePath: string | null = null;
  let needsSeek = true;
  /** The span being rendered. Its identity tells a pending start whether it is still current. */
  let activeSpan: FileSpan | null = null;

  function stopRendering(): void {
    activeSpan = null;
    engine.pausePlayback();
  }

  async function renderSpan(span: FileSpan): Promise<void> {
    if (activeSpan === span && openFilePath !== span.filePath) {
      openFilePath = span.filePath;
      needsSeek = true;
      await engine.openFile(span.filePath);
    }
    if (activeSpan !== span) {
      return;
    }
    if (needsSeek) {
      engine.seekToPosition(positionSec - span.startSec);
      needsSeek = false;
    }
    await engine.startPlayback().catch((error: unknown) => {
      if (activeSpan === span) {
        callbacks.onOutputFailure(error);
      }
    });
  }

  function handleFileFailure(span: FileSpan | null, error: unknown): void {
    openFilePath = null;
    if (span && span === activeSpan) {
      callbacks.onFileFailure(error);
    }
  }

  engine.addListener("failed", (error) => handleFileFailure(activeSpan, error));

  engine.addListener("positionChanged", ({ filePositionSec }) => {
    if (activeSpan && !needsSeek) {
      positionSec = Math.min(
        activeSpan.startSec + filePositionSec,
        activeSpan.endSec,
      );
      callbacks.onAdvance();
    }
  });

  engine.addListener("ended", ({ filePositionSec }) => {
    openFilePath = null;
    if (!activeSpan || needsSeek) {
      return;
    }
    const missingSec =
      activeSpan.endSec - activeSpan.startSec - filePositionSec;
    if (missingSec > EARLY_END_TOLERANCE_SEC) {
      callbacks.onFileFailure(
        new RangeError(`File ended ${missingSec} s before its stored duration`),
      );
    } else {
      positionSec = activeSpan.endSec;
      callbacks.onFileEnd();
    }
  });

  return {
    getPositionSec: () => positionSec,
    stopRendering,
    moveToPosition(targetSec) {
      stopRendering();
      positionSec = targetSec;
      needsSeek = true;
    },
    remapTimeline(previousChapters) {
      const chapters = callbacks.getChapters();
      positionSec = remapPosition(positionSec, previousChapters, chapters);
      if (activeSpan) {
        Object.assign(
          activeSpan,
          findFileSpan(chapters, activeSpan.chapterIndex),
        );
      }
    },
    startRendering() {
      const chapters = callbacks.getChapters();
      const { index } = findChapterAt(chapters, positionSec);
      const span = findFileSpan(chapters, index);
      activeSpan = span;
      return enqueueTask(() =>
        renderSpan(span).catch((error: unknown) =>
          handleFileFailure(span, error),
        ),
      );
    },
    closeFile() {
      stopRendering();
      openFilePath = null;
      engine.closeFile();
    },
  };
}
