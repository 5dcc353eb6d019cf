import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../atoms/toastAtoms";
import { ActionRow } from "../../../components/rows/ActionRow";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { nightServiceAtom } from "../../sleep/atoms/nightAtoms";

export function DeleteNightsRow(): ReactElement {
  const { t } = useTranslation("settings");
  const context = useServiceContext();
  const runAction = useRunAction();
  const [isConfirming, setConfirming] = useState(false);

  async function deleteNights(): Promise<void> {
    await context.store.get(nightServiceAtom).deleteAllNights();
    showToast(context, { message: t("sleep.deleteNights.done") });
  }

  return (
    <>
      <ActionRow
        destructive
        icon="trash-can-outline"
        title={t("sleep.deleteNights.label")}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("sleep.deleteNights.title")}
          message={t("sleep.deleteNights.message")}
          confirmLabel={t("sleep.deleteNights.label")}
          onConfirm={() => runAction(deleteNights())}
          onDismiss={() => setConfirming(false)}
        />
      )}
    </>
  );
}
