import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme/spacing";
import { Icon } from "../Icon";
import { Text } from "../Text";

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <Text
        role="alert"

        variant="bodySmall"
        color="error"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  message: { flex: 1 },
});
