import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { AudioRoute } from "../../../core/platform/AudioSession";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { audioRouteAtom } from "../atoms/playerAtoms";

const ROUTE_ICONS: Record<AudioRoute["type"], IconName> = {
  phone: "cellphone-sound",
  wired: "headphones",
  bluetooth: "speaker-bluetooth",
  airPlay: "cast-audio-variant",
};

/** A translucent border shows on every cover tint. */
const BORDER_ALPHA_HEX = "26";

/** Names the current output and opens the system's picker. */
export function OutputChip(): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const { audioSession } = useServiceContext().platform;
  const route = useAtomValue(audioRouteAtom);
  const name =
    route.type === "phone" || route.name === ""
      ? t(`output.${route.type}`)
      : route.name;

  return (
    <Touchable
      aria-label={t("output.label", { name })}
      onPress={() => audioSession.showRoutePicker()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { borderColor: colors.onSurface + BORDER_ALPHA_HEX },
        ]}
      >
        <Icon name={ROUTE_ICONS[route.type]} size={18} color="primary" />
        <Text variant="labelLarge" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: cornerRadius.pill,
  },
  name: { flexShrink: 1 },
});
