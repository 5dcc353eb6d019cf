import { saveListeningSegments } from "../../../../core/database/repositories/nightTimelineRepository";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { ListeningSegment } from "../../../../models/ListeningSegment";
import type { TimelineChange } from "../../../../models/TimelineChange";
import type { PlayerService } from "../../../player/services/PlayerService";
import {
  type BookPosition,
  extrapolatePositionSec,
} from "../listeningSegments";
import type { NightStore, NightWrite } from "./nightStore";

/** A position further than this from the extrapolated one, as after a stall, starts a new segment. */
const MAX_DRIFT_SEC = 2;

/** Records which part of which book played at each moment of the active night. */
export interface SegmentRecorder {
  loadSegments(storedSegments: ListeningSegment[]): void;
  getSegments(): readonly ListeningSegment[];
  /** Follows the player until `stopRecording`. */
  startRecording(): void;
  stopRecording(): void;
  /** Extends the last segment to `timeMs` if `position` matches its extrapolation, and returns whether it does. */
  extendSegment(position: BookPosition, timeMs: number): boolean;
  remapPositions(change: TimelineChange): void;
}

export function getPlayerPosition(player: PlayerService): BookPosition | null {
  const loadedBook = player.getLoadedBook();
  return (
    loadedBook && {
      bookId: loadedBook.book.id,
      positionSec: player.getPositionSec(),
    }
  );
}

export function createSegmentRecorder(
  { platform: { clock } }: ServiceContext,
  player: PlayerService,
  nightStore: NightStore,
): SegmentRecorder {
  /** One write per segment, so a commit saves it once however often it was extended. */
  const writes = new WeakMap<ListeningSegment, NightWrite>();
  let segments: ListeningSegment[] = [];
  let isRecording = false;

  function bufferSegment(segment: ListeningSegment): void {
    const write: NightWrite =
      writes.get(segment) ??
      ((transaction) => saveListeningSegments(transaction, [segment]));
    writes.set(segment, write);
    nightStore.bufferWrite(write);
  }

  const findRecordedPosition = (): BookPosition | null =>
    isRecording ? getPlayerPosition(player) : null;

  function beginSegment(): void {
    const night = nightStore.getActiveNight();
    const position = findRecordedPosition();
    if (!night || !position) {
      return;
    }
    const startedAt = formatTimestamp(clock.getTimeMs());
    const segment = {
      nightId: night.id,
      index: segments.length,
      bookId: position.bookId,
      startedAt,
      endedAt: startedAt,
      startPositionSec: position.positionSec,
      speed: player.getSpeed(),
    };
    segments.push(segment);
    bufferSegment(segment);
    // After a kill, a segment's end can be recovered from the saved progress, but its start cannot.
    nightStore.flushWrites();
  }

  function extendSegment(
    { bookId, positionSec }: BookPosition,
    timeMs: number,
  ): boolean {
    const segment = segments.at(-1);
    if (
      segment?.bookId !== bookId ||
      timeMs < Date.parse(segment.endedAt) ||
      Math.abs(extrapolatePositionSec(segment, timeMs) - positionSec) >
        MAX_DRIFT_SEC
    ) {
      return false;
    }
    segment.endedAt = formatTimestamp(timeMs);
    bufferSegment(segment);
    return true;
  }

  function recordPlayerPosition(): void {
    const position = findRecordedPosition();
    if (position && !extendSegment(position, clock.getTimeMs())) {
      beginSegment();
    }
  }

  player.addListener("positionChanged", recordPlayerPosition);
  player.addListener("seeked", beginSegment);
  player.addListener("speedChanged", beginSegment);

  return {
    getSegments: () => segments,
    extendSegment,
    loadSegments(storedSegments) {
      segments = storedSegments;
    },
    startRecording() {
      isRecording = true;
      beginSegment();
    },
    stopRecording() {
      recordPlayerPosition();
      isRecording = false;
    },
    remapPositions({ bookId, mapPosition }) {
      for (const segment of segments) {
        if (segment.bookId === bookId) {
          segment.startPositionSec = mapPosition(segment.startPositionSec);
          bufferSegment(segment);
        }
      }
    },
  };
}
