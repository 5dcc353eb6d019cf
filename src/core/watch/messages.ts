import { z } from "zod";

import { isValidTimerLength } from "../../models/SleepTimer";

/** docs/watch-protocol.md defines these messages. */
const PROTOCOL_VERSION = 1;
const MAX_MESSAGE_LENGTH = 65_536;
const MAX_TITLE_LENGTH = 200;
/** The largest value that `Date` accepts. */
const MAX_TIME_MS = 8.64e15;

const timeMsSchema = z.int().min(0).max(MAX_TIME_MS);

const commandSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.enum([
      "play",
      "pause",
      "skipBackward",
      "skipForward",
      "startNight",
      "endNight",
      "startChapterTimer",
      "cancelTimer",
    ]),
  }),
  z.object({ type: z.literal("changeVolume"), stepCount: z.int() }),
  z.object({
    type: z.literal("startTimer"),
    minutes: z.number().refine(isValidTimerLength),
  }),
]);

const batchSchema = z.object({
  number: z.int32().positive(),
  // An out-of-range `bpm` is dropped later. Rejecting it here would block every later batch.
  heartRate: z.array(z.object({ atMs: timeMsSchema, bpm: z.int() })),
  motion: z.array(
    z.object({ atMs: timeMsSchema, peakDeviationG: z.number().min(0) }),
  ),
});

const reportSchema = z.object({
  type: z.literal("report"),
  sensorStatus: z.enum(["idle", "measuring", "permissionDenied"]),
  batches: z.array(batchSchema),
});

const watchMessageSchema = z.discriminatedUnion("type", [
  reportSchema,
  z.object({
    type: z.literal("command"),
    issuedAtMs: timeMsSchema,
    command: commandSchema,
  }),
]);

const envelopeSchema = z.object({ version: z.int(), body: z.unknown() });

export type WatchCommand = z.infer<typeof commandSchema>;
export type SampleBatch = z.infer<typeof batchSchema>;
export type WatchReport = z.infer<typeof reportSchema>;

type DecodingResult =
  | z.infer<typeof watchMessageSchema>
  | { type: "invalidMessage" | "unsupportedVersion" };

export interface WatchPlayback {
  bookTitle: string;
  chapterTitle: string;
  isPlaying: boolean;
  /** Playback stopped for a reason that only the phone can show. */
  needsAttention: boolean;
  skipSec: number;
  volumePercent: number;
}

export interface WatchDisplay {
  /** Null when no book is loaded. */
  playback: WatchPlayback | null;
  night: "locked" | "off" | "on" | "paused";
  timerRemainingMin: number | null;
}

export interface PhoneState extends WatchDisplay {
  sentAtMs: number;
  shouldMeasure: boolean;
  acknowledgedBatchNumber: number | null;
}

function parseJson(text: string): unknown {
  try {
    return text.length <= MAX_MESSAGE_LENGTH ? JSON.parse(text) : null;
  } catch {
    return null;
  }
}

export function decodeWatchMessage(text: string): DecodingResult {
  const { data: envelope } = envelopeSchema.safeParse(parseJson(text));
  if (envelope && envelope.version !== PROTOCOL_VERSION) {
    return { type: "unsupportedVersion" };
  }
  const { data: message } = watchMessageSchema.safeParse(envelope?.body);
  return message ?? { type: "invalidMessage" };
}

/** Counts code points, because Swift's JSON decoder rejects half of a surrogate pair. */
function truncateTitle(title: string): string {
  return Array.from(title).slice(0, MAX_TITLE_LENGTH).join("");
}

export function encodePhoneState(state: PhoneState): string {
  const playback = state.playback && {
    ...state.playback,
    bookTitle: truncateTitle(state.playback.bookTitle),
    chapterTitle: truncateTitle(state.playback.chapterTitle),
  };
  return JSON.stringify({
    version: PROTOCOL_VERSION,
    body: { type: "state", ...state, playback },
  });
}
