import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { Button } from "../../../components/Button";
import { Banner } from "../../../components/status/Banner";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { audioRouteAtom, playbackStateAtom } from "../atoms/playerAtoms";
import { usePlayerCommand } from "../hooks/usePlayerCommand";
import { playNextChapter, restartBook } from "../services/chapterNavigation";
import type { StopReason } from "../services/PlayerService";

interface Notice extends Pick<
  ComponentProps<typeof Banner>,
  "icon" | "message" | "variant"
> {
  action?: { label: string; onPress(): void };
}

/** Explains a stop that the listener did not ask for, and offers the next step. */
export function PlaybackNotice({
  bookId,
}: {
  bookId: string;
}): ReactElement | null {
  const { t } = useTranslation("player", { keyPrefix: "notice" });
  const navigation = useNavigation();
  const runCommand = usePlayerCommand();
  const { audioSession } = useServiceContext().platform;
  const { stopReason } = useAtomValue(playbackStateAtom);
  const route = useAtomValue(audioRouteAtom);
  const isOnline = useAtomValue(isOnlineAtom);

  const notices: Partial<Record<StopReason, Notice>> = {
    speakerLost:
      route.type === "phone"
        ? {
            icon: "speaker-off",
            message: t("speakerLost"),
            action: {
              label: t("reconnect"),
              onPress: () => audioSession.showRoutePicker(),
            },
          }
        : { icon: "speaker", message: t("speakerReconnected") },
    interruption: { icon: "phone-paused-outline", message: t("interruption") },
    outputUnavailable: { icon: "volume-off", message: t("outputUnavailable") },
    waitingForDownload: {
      icon: isOnline ? "cloud-download-outline" : "wifi-off",
      message: t(isOnline ? "waitingForDownload" : "waitingForConnection"),
      action: {
        label: t("showDownload"),
        onPress: () => navigation.navigate("BookDetail", { bookId }),
      },
    },
    fileError: {
      icon: "alert-circle-outline",
      variant: "error",
      message: t("fileError"),
      action: {
        label: t("skipChapter"),
        onPress: () => runCommand(playNextChapter),
      },
    },
    finished: {
      icon: "check-circle-outline",
      message: t("finished"),
      action: { label: t("restart"), onPress: () => runCommand(restartBook) },
    },
  };
  const notice = stopReason && notices[stopReason];
  if (!notice) {
    return null;
  }

  return (
    <Banner
      {...notice}
      action={
        notice.action && <Button compact variant="text" {...notice.action} />
      }
    />
  );
}
