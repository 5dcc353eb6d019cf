import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { TIMER_EXTENSION_MINUTES } from "../../../models/SleepTimer";
import { timerServiceAtom } from "../atoms/timerAtoms";

interface ExtendTimerButtonProps {
  /** Receives the action of each tap, and may delay or drop it. */
  dispatchTap?(action: () => void): void;
}

export function ExtendTimerButton({
  dispatchTap = (action) => action(),
}: ExtendTimerButtonProps): ReactElement {
  const { t } = useTranslation("timer");
  const { haptics } = useServiceContext().platform;
  const timerService = useAtomValue(timerServiceAtom);

  function extendTimer(): void {
    haptics.playLightImpact();
    timerService.extendTimer();
  }

  return (
    <Button
      variant="tonal"
      label={t("extend", { minutes: TIMER_EXTENSION_MINUTES })}
      onPress={() => dispatchTap(extendTimer)}
    />
  );
}
