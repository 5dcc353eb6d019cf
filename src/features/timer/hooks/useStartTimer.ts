import { useAtomValue } from "jotai";

import { useRunAction } from "../../../hooks/useRunAction";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { TimerSelection } from "../../../models/Settings";
import { timerServiceAtom } from "../atoms/timerAtoms";

export function useStartTimer(): (selection: TimerSelection) => void {
  const { haptics } = useServiceContext().platform;
  const timerService = useAtomValue(timerServiceAtom);
  const runAction = useRunAction();

  return (selection) => {
    haptics.playLightImpact();
    runAction(timerService.startTimer(selection));
  };
}
