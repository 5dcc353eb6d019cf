import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../../components/Text";
import { formatSpeed } from "../../../core/i18n/formatting";
import { playerServiceAtom, speedAtom } from "../atoms/playerAtoms";
import { PlayerAction } from "./PlayerAction";
import { SpeedSheet } from "./sheets/SpeedSheet";

export function SpeedAction(): ReactElement {
  const { t } = useTranslation("player");
  const player = useAtomValue(playerServiceAtom);
  const speed = useAtomValue(speedAtom);
  const [isSheetOpen, setSheetOpen] = useState(false);

  return (
    <>
      <PlayerAction
        caption={t("speed.caption")}
        label={t("speed.label", { speed: formatSpeed(speed) })}
        onPress={() => setSheetOpen(true)}
      >
        <Text variant="titleLarge">{formatSpeed(speed)}</Text>
      </PlayerAction>
      {isSheetOpen && (
        <SpeedSheet
          title={t("speed.title")}
          speed={speed}
          onChange={player.setSpeed}
          onDismiss={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
