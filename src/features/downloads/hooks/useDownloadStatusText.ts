import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import type { BookDownload } from "../services/DownloadService";

/** Such as "Downloading 3 of 27" or "Download failed". */
export function useDownloadStatusText({
  error,
  sectionStates,
  doneSectionCount,
}: BookDownload): string {
  const { t } = useTranslation("downloads");
  const isOnline = useAtomValue(isOnlineAtom);

  if (error) {
    return t(`status.${error}`);
  }
  if (!isOnline) {
    return t("status.offline");
  }
  return sectionStates.includes("downloading")
    ? t("status.downloading", {
        number: doneSectionCount + 1,
        total: sectionStates.length,
      })
    : t("status.queued");
}
