import { useAtomValue } from "jotai";
import { useCallback } from "react";

import { useRunAction } from "../../../hooks/useRunAction";
import { playerServiceAtom } from "../atoms/playerAtoms";
import type { PlayerService } from "../services/PlayerService";

/** Returns a function for event handlers, which runs `command` and reports its failure. */
export function usePlayerCommand(): (
  command: (player: PlayerService) => Promise<void>,
) => void {
  const player = useAtomValue(playerServiceAtom);
  const runAction = useRunAction();
  return useCallback(
    (command) => runAction(command(player)),
    [player, runAction],
  );
}
