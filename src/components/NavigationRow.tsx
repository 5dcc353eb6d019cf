import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { RowContent, type RowLabels } from "./RowContent";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface NavigationRowProps extends RowLabels {
  value?: string;
  onPress(): void;
}

/** A row that opens a screen or a sheet. */
export function NavigationRow({
  value,
  onPress,
  ...labels
}: NavigationRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent {...labels}>
        {value !== undefined && (
          <Text color="onSurfaceVariant" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        <Icon name="chevron-right" size={20} />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: "45%" },
});
