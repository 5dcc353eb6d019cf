import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "../../../components/status/Banner";
import { spacing } from "../../../theme/spacing";

/** Goes above a screen's scrolling body, so that it is visible at any scroll position. */
export function RestoreBanner({ message }: { message: string }): ReactElement {
  return (
    <Banner
      icon="information-outline"
      message={message}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
