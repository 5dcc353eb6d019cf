import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/Icon";
import { ProgressBar } from "../../../components/status/ProgressBar";
import { Text } from "../../../components/Text";
import { importServiceAtom, importStateAtom } from "../atoms/importAtoms";
import type { RunningImport } from "../services/ImportService";
import { ImportCardLayout } from "./ImportCardLayout";
import { ImportReportCard } from "./ImportReportCard";

function ImportProgressCard({
  progress,
  isCanceling,
}: RunningImport): ReactElement {
  const { t } = useTranslation("import");
  const { cancelImport } = useAtomValue(importServiceAtom);
  const { fileName, fileIndex = 0, fileCount = 1 } = progress ?? {};

  return (
    <ImportCardLayout
      icon={<Icon name="tray-arrow-down" size={20} color="primary" />}
      title={
        isCanceling
          ? t("canceling")
          : t("importing", { number: fileIndex + 1, count: fileCount })
      }
      closeLabel={t("cancel")}
      isCloseDisabled={isCanceling}
      onClose={cancelImport}
    >
      <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
        {fileName}
      </Text>
      <ProgressBar fraction={progress?.fraction ?? 0} />
    </ImportCardLayout>
  );
}

/** The running import, or the problems of the last one. */
export function ImportStatusCard(): ReactElement | null {
  const state = useAtomValue(importStateAtom);
  switch (state.status) {
    case "idle":
      return null;
    case "importing":
      return <ImportProgressCard {...state} />;
    default:
      return <ImportReportCard report={state} />;
  }
}
