import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { useRunAction } from "../../../hooks/useRunAction";
import { nightServiceAtom } from "../atoms/nightAtoms";

export function RewindButton({ nightId }: { nightId: string }): ReactElement {
  const { t } = useTranslation("sleep");
  const nightService = useAtomValue(nightServiceAtom);
  const runAction = useRunAction();

  return (
    <Button
      variant="sleep"
      icon="restore"
      label={t("rewind.toOnset")}
      onPress={() => runAction(nightService.rewindToOnset(nightId))}
    />
  );
}
