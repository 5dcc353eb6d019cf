import { MS_PER_MINUTE, MS_PER_SECOND } from "../../../../core/time/constants";
import type { NightDetail } from "../../services/nightDetail";
import { buildHeartRateSeries, type HeartRateSeries } from "./heartRateSeries";
import type { Range } from "./scales";

const MIN_DURATION_MS = 10 * MS_PER_MINUTE;

export interface PlaybackSpan {
  startMs: number;
  endMs: number;
  isAsleep: boolean;
}

export interface ChartMarker {
  kind: "onset" | "pause";
  timeMs: number;
}

export interface ChartModel {
  timeRange: Range;
  utcOffsetMin: number;
  series: HeartRateSeries;
  spans: PlaybackSpan[];
  /** In order. */
  markers: ChartMarker[];
}

/** Splits the segments at each session's onset, and joins those that a seek or a speed change divided. */
function buildSpans({ segments, pauses }: NightDetail): PlaybackSpan[] {
  const spans: PlaybackSpan[] = [];

  function appendSpan(span: PlaybackSpan): void {
    if (span.endMs <= span.startMs) {
      return;
    }
    const previous = spans.at(-1);
    if (
      previous?.isAsleep === span.isAsleep &&
      span.startMs - previous.endMs < MS_PER_SECOND
    ) {
      previous.endMs = span.endMs;
    } else {
      spans.push(span);
    }
  }

  for (const { startedAt, endedAt } of segments) {
    const [startMs, endMs] = [Date.parse(startedAt), Date.parse(endedAt)];
    const sessionEnd = pauses.find(({ at }) => at > startedAt);
    const onsetMs = Date.parse(sessionEnd?.sleepOnsetAt ?? endedAt);
    appendSpan({ startMs, endMs: Math.min(onsetMs, endMs), isAsleep: false });
    appendSpan({ startMs: Math.max(onsetMs, startMs), endMs, isAsleep: true });
  }
  return spans;
}

function buildMarkers({ night, pauses }: NightDetail): ChartMarker[] {
  const markers = pauses.map(({ at }): ChartMarker => ({
    kind: "pause",
    timeMs: Date.parse(at),
  }));
  if (night.sleepOnsetAt !== null) {
    markers.push({ kind: "onset", timeMs: Date.parse(night.sleepOnsetAt) });
  }
  return markers.sort((left, right) => left.timeMs - right.timeMs);
}

export function buildChartModel(detail: NightDetail): ChartModel {
  const series = buildHeartRateSeries(
    detail.heartRateMeans,
    detail.meanIntervalSec,
  );
  const spans = buildSpans(detail);
  const markers = buildMarkers(detail);
  const startMs = Date.parse(detail.night.startedAt);
  const endMs = Math.max(
    startMs + MIN_DURATION_MS,
    series.runs.at(-1)?.at(-1)?.timeMs ?? 0,
    spans.at(-1)?.endMs ?? 0,
    markers.at(-1)?.timeMs ?? 0,
  );
  return {
    timeRange: { min: startMs, max: endMs },
    utcOffsetMin: detail.night.utcOffsetMin,
    series,
    spans,
    markers,
  };
}
