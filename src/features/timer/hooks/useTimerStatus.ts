import { useTranslation } from "react-i18next";

import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import type { SleepTimer } from "../../../models/SleepTimer";

/** The line under a countdown, such as "Fades out at 23:05". */
export function useTimerStatus({ endsAtMs, isFading }: SleepTimer): string {
  const { t } = useTranslation("timer");
  const formatTime = useClockTimeFormatter();

  if (endsAtMs === null) {
    return t("status.held");
  }
  return isFading
    ? t("status.fading")
    : t("status.running", { time: formatTime(endsAtMs) });
}
