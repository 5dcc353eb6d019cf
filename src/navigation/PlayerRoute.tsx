import type { ReactElement } from "react";

import { PlayerScreen } from "../features/player/screens/PlayerScreen";
import { TimerAction } from "../features/timer/components/TimerAction";

/** Composes the Player with the features that it cannot import. */
export function PlayerRoute(): ReactElement {
  return (
    <PlayerScreen
      reminder={null}
      timerAction={<TimerAction />}
      highlightedSpan={null}
    />
  );
}
