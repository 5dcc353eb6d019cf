import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet } from "../../../components/MenuSheet";
import { usePlayerCommand } from "../hooks/usePlayerCommand";
import { restartBook } from "../services/chapterNavigation";

/** What Play offers when the loaded book is finished. */
export function RestartSheet({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactElement {
  const { t } = useTranslation("player");
  const runCommand = usePlayerCommand();

  return (
    <MenuSheet
      title={t("restart.title")}
      items={[
        {
          icon: "restart",
          title: t("restart.confirm"),
          onPress: () => runCommand(restartBook),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
