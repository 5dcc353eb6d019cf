import { useAtomValue } from "jotai";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { IconButton } from "../../../components/IconButton";
import { usePlayerCommand } from "../hooks/usePlayerCommand";

interface SkipButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  "size" | "iconSize" | "color"
> {
  direction: "back" | "forward";
}

export function SkipButton({
  direction,
  ...appearance
}: SkipButtonProps): ReactElement {
  const { t } = useTranslation("player");
  const runCommand = usePlayerCommand();
  const { skipSec } = useAtomValue(userSettingsAtom);
  const isBack = direction === "back";

  return (
    <IconButton
      icon={isBack ? `rewind-${skipSec}` : `fast-forward-${skipSec}`}
      label={t(`skip.${direction}`, { seconds: skipSec })}
      onPress={() =>
        runCommand((player) =>
          player.skipBySeconds(isBack ? -skipSec : skipSec),
        )
      }
      {...appearance}
    />
  );
}
