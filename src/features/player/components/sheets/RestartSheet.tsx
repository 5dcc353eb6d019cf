import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../../components/Button";
import { ScrollContent } from "../../../../components/layout/ScrollContent";
import { BottomSheet } from "../../../../components/sheets/BottomSheet";
import { usePlayerCommand } from "../../hooks/usePlayerCommand";
import { restartBook } from "../../services/chapterNavigation";

/** What Play offers when the loaded book is finished. */
export function RestartSheet({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactElement {
  const { t } = useTranslation("player");
  const runCommand = usePlayerCommand();

  function confirmRestart(): void {
    onDismiss();
    runCommand(restartBook);
  }

  return (
    <BottomSheet title={t("restart.title")} onDismiss={onDismiss}>
      <ScrollContent>
        <Button
          icon="restart"
          label={t("restart.confirm")}
          onPress={confirmRestart}
        />
      </ScrollContent>
    </BottomSheet>
  );
}
