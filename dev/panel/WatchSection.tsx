import { type ReactElement, useCallback, useSyncExternalStore } from "react";

import type { WatchStatus } from "../../src/core/platform/WatchConnection";
import type { WatchCommand, WatchDisplay } from "../../src/core/watch/messages";
import type { FakeWatchConnection } from "../fakes/fakeWatchConnection";
import {
  PanelButton,
  PanelReadout,
  PanelSection,
  type SectionProps,
} from "./controls";

const STATUS_LABELS: Record<WatchStatus, string> = {
  connected: "Connected",
  notPaired: "Not paired",
  appNotInstalled: "App not installed",
  unreachable: "Signal lost",
  permissionDenied: "Permission denied",
};

const COMMANDS_BY_LABEL: Record<string, WatchCommand> = {
  Play: { type: "play" },
  Pause: { type: "pause" },
  "Skip back": { type: "skipBackward" },
  "Skip forward": { type: "skipForward" },
  "Crown down": { type: "changeVolume", stepCount: -1 },
  "Crown up": { type: "changeVolume", stepCount: 1 },
  "Start night": { type: "startNight" },
  "End night": { type: "endNight" },
  "15 min timer": { type: "startTimer", minutes: 15 },
  "Chapter timer": { type: "startChapterTimer" },
  "Cancel timer": { type: "cancelTimer" },
};

function describeDisplay(display: WatchDisplay | null): string {
  if (!display?.playback) {
    return "No book yet";
  }
  const { playback, night, timerRemainingMin } = display;
  return [
    playback.bookTitle,
    playback.needsAttention ? "Check your phone" : playback.chapterTitle,
    playback.isPlaying ? "playing" : "paused",
    `volume ${playback.volumePercent}%`,
    `night ${night}`,
    timerRemainingMin === null ? "no timer" : `${timerRemainingMin} min left`,
  ].join(" · ");
}

function WatchScreen({ watch }: { watch: FakeWatchConnection }): ReactElement {
  const display = useSyncExternalStore(
    useCallback(
      (onChange) => watch.simulation.addListener("displayChanged", onChange),
      [watch],
    ),
    watch.getDisplay,
  );

  return (
    <>
      <PanelReadout label="Screen">{describeDisplay(display)}</PanelReadout>
      {Object.entries(COMMANDS_BY_LABEL).map(([label, command]) => (
        <PanelButton
          key={label}
          label={label}
          onClick={() => watch.sendCommand(command)}
        />
      ))}
    </>
  );
}

export function WatchSection({ preview }: SectionProps): ReactElement {
  const watch = preview.platform.watchConnection;
  const status = useSyncExternalStore(
    useCallback(
      (onChange) => watch.addListener("statusChanged", onChange),
      [watch],
    ),
    watch.getStatus,
  );

  return (
    <PanelSection title="Watch">
      <select
        aria-label="Watch status"
        value={status}
        onChange={({ target }) => watch.setStatus(target.value as WatchStatus)}
      >
        {Object.entries(STATUS_LABELS).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      {watch.isReachable() && <WatchScreen watch={watch} />}
    </PanelSection>
  );
}
