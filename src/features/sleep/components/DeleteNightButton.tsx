import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/IconButton";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useRunAction } from "../../../hooks/useRunAction";
import { nightServiceAtom } from "../atoms/nightAtoms";

export function DeleteNightButton({
  nightId,
}: {
  nightId: string;
}): ReactElement {
  const { t } = useTranslation("sleep");
  const navigation = useNavigation();
  const nightService = useAtomValue(nightServiceAtom);
  const runAction = useRunAction();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={t("detail.delete")}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("detail.deleteTitle")}
          message={t("detail.deleteMessage")}
          confirmLabel={t("detail.delete")}
          onConfirm={() =>
            runAction(nightService.deleteNight(nightId).then(navigation.goBack))
          }
          onDismiss={() => setConfirming(false)}
        />
      )}
    </>
  );
}
