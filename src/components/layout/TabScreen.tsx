import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme/spacing";
import { Text } from "../Text";

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The layout of a tab: a large title with its actions, above the content. */
export function TabScreen({
  title,
  actions,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" variant="headlineLarge" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
