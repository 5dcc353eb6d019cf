import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { cornerRadius, spacing } from "../../theme/spacing";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

interface EmptyStateProps {
  /** An icon name, or a drawn illustration. */
  image: IconName | ReactElement;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty or failed state, centered in a scrolling parent. */
export function EmptyState({
  image,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      {typeof image === "string" ? (
        <View
          style={[
            styles.iconCircle,
            { backgroundColor: colors.elevation.level1 },
          ]}
        >
          <Icon name={image} size={42} />
        </View>
      ) : (
        image
      )}
      <Text
        role="heading"
        variant="headlineMedium"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: 342,
    padding: spacing.lg,
  },
  iconCircle: {
    alignItems: "center",
    justifyContent: "center",
    width: 96,
    height: 96,
    borderRadius: cornerRadius.pill,
  },
  title: { marginTop: spacing.md },
  actions: { alignSelf: "stretch", gap: spacing.md, marginTop: spacing.xl },
});
