import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { formatByteSize } from "../../../core/i18n/formatting";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { importServiceAtom } from "../atoms/importAtoms";
import type { ImportReport } from "../services/ImportService";
import { ImportCardLayout } from "./ImportCardLayout";

const COLLAPSED_FILE_COUNT = 3;

function getMessageValues(
  report: ImportReport,
): Record<string, number | string> {
  switch (report.status) {
    case "filesRejected":
      return { count: report.fileNames.length };
    case "diskFull":
      return { size: formatByteSize(report.requiredBytes) };
    case "tooManyFiles":
      return { maxFileCount: report.maxFileCount };
    case "writeFailed":
      return {};
  }
}

function FileNameList({ fileNames }: { fileNames: string[] }): ReactElement {
  const { t } = useTranslation("import");
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_FILE_COUNT);

  return (
    <>
      <View>
        {fileNames.slice(0, visibleCount).map((fileName, index) => (
          <Text key={index}>{fileName}</Text>
        ))}
      </View>
      {visibleCount < fileNames.length && (
        <Button
          compact
          variant="tonal"
          label={t("showAll", { count: fileNames.length })}
          onPress={() => setVisibleCount(fileNames.length)}
        />
      )}
    </>
  );
}

/** Stays until it is dismissed, because a toast shows only the last of several errors. */
export function ImportReportCard({
  report,
}: {
  report: ImportReport;
}): ReactElement {
  const { t } = useTranslation("import");
  const { dismissReport } = useAtomValue(importServiceAtom);
  const values = getMessageValues(report);
  const title = t(`${report.status}.title`, values);
  useAnnouncement(title);

  return (
    <ImportCardLayout
      icon={<Icon name="alert-circle-outline" size={20} color="error" />}
      title={title}
      closeLabel={t("dismiss")}
      onClose={dismissReport}
    >
      {report.status === "filesRejected" && (
        <FileNameList fileNames={report.fileNames} />
      )}
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t(`${report.status}.message`, values)}
      </Text>
    </ImportCardLayout>
  );
}
