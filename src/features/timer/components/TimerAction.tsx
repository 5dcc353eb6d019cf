import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/Icon";
import {
  formatRoundedDuration,
  formatTimecode,
} from "../../../core/time/formatting";
import { PlayerAction } from "../../player/components/PlayerAction";
import { timerRemainingSecAtom } from "../atoms/timerAtoms";
import { TimerSheet } from "./TimerSheet";

/** The Player's timer button, with its sheet. */
export function TimerAction(): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <CountdownButton onPress={() => setSheetOpen(true)} />
      {isSheetOpen && <TimerSheet onDismiss={() => setSheetOpen(false)} />}
    </>
  );
}

function CountdownButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation("timer");
  const remainingSec = useAtomValue(timerRemainingSecAtom);
  const isActive = remainingSec !== null;
  const labels = isActive
    ? {
        caption:
          remainingSec === 0
            ? t("fadingCaption")
            : formatTimecode(remainingSec),
        label: t("runningLabel", {
          duration: formatRoundedDuration(remainingSec),
        }),
      }
    : { caption: t("caption"), label: t("title") };

  return (
    <PlayerAction {...labels} isActive={isActive} onPress={onPress}>
      <Icon name="timer-outline" color={isActive ? "primary" : "onSurface"} />
    </PlayerAction>
  );
}
