import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Rect } from "react-native-svg";

import { Card } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import type { WatchStatus } from "../../../core/platform/WatchConnection";
import { spacing } from "../../../theme/spacing";

const ILLUSTRATION_SIZE = 112;

const STATUS_ICONS: Record<WatchStatus, IconName> = {
  notPaired: "link-variant-off",
  appNotInstalled: "tray-arrow-down",
  unreachable: "bluetooth-off",
  permissionDenied: "heart-off-outline",
  connected: "check",
};

interface StatusProps {
  status: WatchStatus;
}

function WatchIllustration({ status }: StatusProps): ReactElement {
  const { colors } = useTheme();
  const isConnected = status === "connected";
  const contentColor = isConnected ? "tertiary" : "onSurfaceVariant";

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={ILLUSTRATION_SIZE}
        height={ILLUSTRATION_SIZE}
        style={StyleSheet.absoluteFill}
      >
        <Rect
          x={36}
          width={40}
          height={112}
          rx={12}
          fill={colors.elevation.level3}
        />
        <Rect
          x={88}
          y={40}
          width={7}
          height={16}
          rx={3}
          fill={colors[contentColor]}
        />
        <Rect
          x={23}
          y={19}
          width={66}
          height={74}
          rx={21}
          strokeWidth={2.5}
          stroke={colors[contentColor]}
          fill={isConnected ? colors.tertiaryContainer : colors.background}
        />
      </Svg>
      <Icon name={STATUS_ICONS[status]} size={32} color={contentColor} />
    </View>
  );
}

export function WatchStatusCard({ status }: StatusProps): ReactElement {
  const { t } = useTranslation("watch");
  return (
    <Card aria-live="polite" style={styles.card}>
      <WatchIllustration status={status} />
      <Text role="heading" variant="headlineSmall" align="center">
        {t(`headline.${status}`)}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {t(`summary.${status}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xl },
  illustration: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginBottom: spacing.md,
  },
});
