import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowContent } from "../../../components/rows/RowContent";
import { formatByteSize } from "../../../core/i18n/formatting";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { measureStorage } from "../services/storageUsage";

export function StorageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { fileSystem } = useServiceContext().platform;
  const { data: usage, isError } = useQuery({
    queryKey: ["storageUsage"],
    queryFn: () => measureStorage(fileSystem),
    // The tab stays mounted, so this measures again each time that it is shown.
    subscribed: useIsFocused(),
  });

  return (
    <View accessible>
      <RowContent
        icon="database-outline"
        title={t("storage.title")}
        description={
          usage
            ? t("storage.usage", {
                usedSize: formatByteSize(usage.usedBytes),
                freeSize: formatByteSize(usage.freeBytes),
              })
            : t(isError ? "storage.failed" : "storage.measuring")
        }
      />
    </View>
  );
}
