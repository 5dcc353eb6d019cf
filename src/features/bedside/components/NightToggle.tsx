import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { Card } from "../../../components/Card";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { useRunAction } from "../../../hooks/useRunAction";
import {
  activeNightAtom,
  nightBlockerAtom,
  nightServiceAtom,
} from "../../sleep/atoms/nightAtoms";
import { nightHintAtom } from "../atoms/nightHintAtoms";
import type { TapDispatcher } from "../hooks/useDoubleTap";

export function NightToggle({
  dispatchTap,
}: {
  dispatchTap: TapDispatcher;
}): ReactElement {
  const { t } = useTranslation("bedside");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const nightService = useAtomValue(nightServiceAtom);
  const isActive = useAtomValue(activeNightAtom) !== null;
  const blocker = useAtomValue(nightBlockerAtom);
  const hint = useAtomValue(nightHintAtom);
  const isLocked = !isActive && blocker === "premiumRequired";

  function toggleNight(): void {
    if (isLocked) {
      navigation.navigate("Paywall");
    } else {
      runAction(isActive ? nightService.endNight() : nightService.startNight());
    }
  }

  return (
    <Card style={[styles.card, { borderColor: colors.outlineVariant }]}>
      <SwitchRow
        icon={isLocked ? "lock-outline" : "watch-variant"}
        title={t("night.title")}
        description={t(`night.hints.${hint}`)}
        value={isActive}
        disabled={!isActive && !isLocked && blocker !== null}
        onValueChange={() => dispatchTap(toggleNight)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of a two-line hint, so that a new hint does not move the play button.
  card: {
    justifyContent: "center",
    minHeight: 84,
    paddingVertical: 0,
    borderWidth: 1,
  },
});
