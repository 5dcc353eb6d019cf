import { useAtomValue } from "jotai";
import { type ReactElement, useSyncExternalStore } from "react";

import { formatSpeed } from "../../src/core/i18n/formatting";
import type { NowPlayingInfo } from "../../src/core/platform/AudioSession";
import { formatTimecode } from "../../src/core/time/formatting";
import { audioRouteAtom } from "../../src/features/player/atoms/playerAtoms";
import { AIRPLAY_ROUTE, BLUETOOTH_ROUTE } from "../fakes/fakeAudioSession";
import {
  PanelButton,
  PanelReadout,
  PanelSection,
  type SectionProps,
} from "./controls";

const HEADSET_COMMANDS = [
  { type: "play", label: "Headset play" },
  { type: "pause", label: "Headset pause" },
  { type: "previousTrack", label: "Headset previous" },
  { type: "nextTrack", label: "Headset next" },
] as const;

function describeNowPlaying(info: NowPlayingInfo): string {
  return [
    info.bookTitle,
    info.chapterTitle,
    `${info.isPlaying ? "playing from" : "paused at"} ${formatTimecode(info.chapterPositionSec)} of ${formatTimecode(info.chapterDurationSec)}`,
    formatSpeed(info.speed),
  ].join(" · ");
}

export function AudioSection({ preview }: SectionProps): ReactElement {
  const { audioSession } = preview.platform;
  const route = useAtomValue(audioRouteAtom);
  const nowPlaying = useSyncExternalStore(
    audioSession.subscribeToNowPlaying,
    audioSession.getNowPlaying,
  );

  return (
    <PanelSection title="Audio">
      <PanelReadout label="Output">
        {route.type === "phone" ? "This phone" : route.name}
      </PanelReadout>
      <PanelButton
        label="Connect speaker"
        onClick={() => audioSession.selectRoute(BLUETOOTH_ROUTE)}
      />
      <PanelButton
        label="Connect AirPlay"
        onClick={() => audioSession.selectRoute(AIRPLAY_ROUTE)}
      />
      <PanelButton
        label="Disconnect speaker"
        onClick={audioSession.disconnectRoute}
      />
      <PanelButton label="Receive call" onClick={audioSession.beginCall} />
      <PanelButton label="End call" onClick={() => audioSession.endCall()} />
      <PanelReadout label="Lock screen">
        {nowPlaying ? describeNowPlaying(nowPlaying) : "Empty"}
      </PanelReadout>
      {HEADSET_COMMANDS.map(({ type, label }) => (
        <PanelButton
          key={type}
          label={label}
          onClick={() => audioSession.emitEvent("remoteCommand", { type })}
        />
      ))}
    </PanelSection>
  );
}
