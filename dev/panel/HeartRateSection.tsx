import {
  type ChangeEvent,
  type ReactElement,
  useEffect,
  useState,
} from "react";

import { activeNightAtom } from "../../src/features/sleep/atoms/nightAtoms";
import type { FeedSample } from "../fakes/fakeHeartRateSource";
import type { Preview } from "../preview/Preview";
import {
  buildAwakeFeed,
  buildFallingAsleepFeed,
  buildStepFeed,
  buildWeakSignalFeed,
} from "../samples/heartRateFeeds";
import { parseHeartRateCsv } from "../samples/recordingCsv";
import {
  PanelButton,
  PanelReadout,
  PanelSection,
  type SectionProps,
} from "./controls";

const DEFAULT_FEED_NAME = "Falls asleep";

const SCRIPTED_FEEDS: Record<string, () => FeedSample[]> = {
  [DEFAULT_FEED_NAME]: buildFallingAsleepFeed,
  "70, then 60 bpm": buildStepFeed,
  "Stays awake": buildAwakeFeed,
  "Weak signal": buildWeakSignalFeed,
};

/** A recording counts from the start of its night, and earlier samples would change its baseline. */
async function restartFirstSession({ context, night }: Preview): Promise<void> {
  const activeNight = context.store.get(activeNightAtom);
  if (activeNight?.pausedAt === null) {
    await night.deleteNight(activeNight.id);
    await night.startNight();
  }
}

export function HeartRateSection({ preview }: SectionProps): ReactElement {
  const { heartRateSource } = preview.platform;
  const [feedName, setFeedName] = useState(DEFAULT_FEED_NAME);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(
    () => heartRateSource.replayFeed(SCRIPTED_FEEDS[DEFAULT_FEED_NAME]()),
    [heartRateSource],
  );

  function selectFeed(name: string, feed: FeedSample[]): void {
    heartRateSource.replayFeed(feed);
    setFeedName(name);
    setErrorMessage(null);
  }

  async function handleFileChange({
    target,
  }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.item(0);
    if (!file) {
      return;
    }
    try {
      selectFeed(file.name, parseHeartRateCsv(await file.text()));
      await restartFirstSession(preview);
    } catch (error) {
      setErrorMessage(`${file.name}: ${(error as Error).message}`);
    }
    // Otherwise, choosing the same file again raises no change event.
    target.value = "";
  }

  return (
    <PanelSection title="Heart rate">
      <p>What the watch measures during a night</p>
      {Object.entries(SCRIPTED_FEEDS).map(([name, buildFeed]) => (
        <PanelButton
          key={name}
          label={name}
          isSelected={name === feedName}
          onClick={() => selectFeed(name, buildFeed())}
        />
      ))}
      <p>
        Or a CSV file of elapsed_sec and bpm. It restarts a night that has not
        paused yet.
      </p>
      <input
        type="file"
        accept=".csv"
        aria-label="Heart-rate CSV file"
        onChange={handleFileChange}
      />
      {!(feedName in SCRIPTED_FEEDS) && (
        <PanelReadout label="File">{feedName}</PanelReadout>
      )}
      {errorMessage === null ? null : <p role="alert">{errorMessage}</p>}
    </PanelSection>
  );
}
