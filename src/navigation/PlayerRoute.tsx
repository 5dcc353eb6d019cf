import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { PlayerScreen } from "../features/player/screens/PlayerScreen";
import { eveningCardOfferAtom } from "../features/sleep/atoms/rewindAtoms";
import { RewindCard } from "../features/sleep/components/RewindCard";
import { useSleptThroughSpan } from "../features/sleep/hooks/useSleptThroughSpan";
import { TimerAction } from "../features/timer/components/TimerAction";

/** Composes the Player with the features that it cannot import. */
export function PlayerRoute(): ReactElement {
  const offer = useAtomValue(eveningCardOfferAtom);
  const sleptThroughSpan = useSleptThroughSpan();

  return (
    <PlayerScreen
      reminder={offer && <RewindCard offer={offer} />}
      timerAction={<TimerAction />}
      highlightedSpan={sleptThroughSpan}
    />
  );
}
