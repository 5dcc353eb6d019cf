import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "../../../components/Icon";
import type { DownloadJobState } from "../../../models/DownloadJob";
import type { ColorName } from "../../../theme/colors";

export type DisplayedDownloadState = DownloadJobState | "canceled";

const ICONS: Record<
  DisplayedDownloadState,
  { name: IconName; color: ColorName }
> = {
  queued: { name: "clock-outline", color: "onSurfaceVariant" },
  downloading: { name: "progress-download", color: "primary" },
  done: { name: "check-circle", color: "primary" },
  failed: { name: "alert-circle-outline", color: "error" },
  canceled: { name: "cloud-outline", color: "onSurfaceVariant" },
};

/** Adds its label to that of the row around it, and is no screen reader stop of its own. */
export function DownloadStateIcon({
  state,
}: {
  state: DisplayedDownloadState;
}): ReactElement {
  const { t } = useTranslation("discover");
  return (
    <View role="img" aria-label={t(`downloadStates.${state}`)}>
      <Icon size={20} {...ICONS[state]} />
    </View>
  );
}
