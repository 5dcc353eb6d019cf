import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { PlayerScreen } from "../features/player/screens/PlayerScreen";
import { eveningCardOfferAtom } from "../features/sleep/atoms/rewindAtoms";
import { RewindCard } from "../features/sleep/components/RewindCard";
import { usePostOnsetSpan } from "../features/sleep/hooks/usePostOnsetSpan";
import { TimerAction } from "../features/timer/components/TimerAction";

/** Composes the Player with the features that it cannot import. */
export function PlayerRoute(): ReactElement {
  const offer = useAtomValue(eveningCardOfferAtom);
  const postOnsetSpan = usePostOnsetSpan();

  return (
    <PlayerScreen
      reminder={offer && <RewindCard offer={offer} />}
      timerAction={<TimerAction />}
      highlightedSpan={postOnsetSpan}
    />
  );
}
