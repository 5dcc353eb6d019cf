import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { displayedMinuteMsAtom } from "../../../atoms/deviceAtoms";
import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { latestNightAtom, nightBlockerAtom } from "../atoms/nightAtoms";
import { getNightPeriod } from "../services/nightSchedule";

export type TonightAction = "openBedside" | "openLibrary" | "openWatchSettings";

interface TonightStatus {
  title: string;
  detail: string;
  action: TonightAction;
}

/** What the Tonight card says, and the next step that it offers. */
export function useTonightStatus(): TonightStatus {
  const { t } = useTranslation("sleep", { keyPrefix: "tonight" });
  const { clock } = useServiceContext().platform;
  const formatTime = useClockTimeFormatter();
  const night = useAtomValue(latestNightAtom);
  const blocker = useAtomValue(nightBlockerAtom);
  const period = getNightPeriod(clock, useAtomValue(displayedMinuteMsAtom));

  if (night && night.state !== "ended") {
    const changedAt =
      (night.state === "paused" ? night.pausedAt : null) ?? night.startedAt;
    return {
      title: t(`states.${night.state}`),
      detail: t(`details.${night.state}`, {
        time: formatTime(Date.parse(changedAt)),
      }),
      action: "openBedside",
    };
  }
  if (blocker === "noWatch" || blocker === "permissionDenied") {
    return {
      title: t("states.needsWatch"),
      detail: t(`details.${blocker}`),
      action: "openWatchSettings",
    };
  }
  if (blocker !== null) {
    return {
      title: t("states.needsBook"),
      detail: t("details.noBook"),
      action: "openLibrary",
    };
  }
  const canReopen =
    period.kind === "night" &&
    night?.kind === "night" &&
    night.nightDate === period.nightDate;
  const state = canReopen ? "ended" : "ready";
  return {
    title: t(`states.${state}`),
    detail: t(`details.${state}`),
    action: "openBedside",
  };
}
