import { useAtomValue } from "jotai";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/IconButton";
import { playbackStateAtom } from "../atoms/playerAtoms";
import { usePlayerCommand } from "../hooks/usePlayerCommand";
import { RestartSheet } from "./sheets/RestartSheet";

interface PlayPauseButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  "size" | "iconSize" | "color" | "backgroundColor"
> {
  /** Receives the action of each tap, and may delay or drop it. */
  dispatchTap?(action: () => void): void;
}

export function PlayPauseButton({
  dispatchTap = (action) => action(),
  ...appearance
}: PlayPauseButtonProps): ReactElement {
  const { t } = useTranslation("player");
  const runCommand = usePlayerCommand();
  const { isPlaying, stopReason } = useAtomValue(playbackStateAtom);
  const [isOfferingRestart, setOfferingRestart] = useState(false);
  // Pause also cancels the start that follows a download.
  const command =
    isPlaying || stopReason === "waitingForDownload" ? "pause" : "play";

  function executeCommand(): void {
    if (command === "pause") {
      runCommand((player) => player.pausePlayback());
    } else if (stopReason === "finished") {
      setOfferingRestart(true);
    } else {
      runCommand((player) => player.startPlayback());
    }
  }

  return (
    <>
      <IconButton
        icon={command}
        label={t(command)}
        onPress={() => dispatchTap(executeCommand)}
        {...appearance}
      />
      {isOfferingRestart && (
        <RestartSheet onDismiss={() => setOfferingRestart(false)} />
      )}
    </>
  );
}
