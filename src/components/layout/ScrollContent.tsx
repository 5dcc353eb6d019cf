import { type ComponentPropsWithRef, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme/spacing";

/** A screen's scrolling body, with the standard margins. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
