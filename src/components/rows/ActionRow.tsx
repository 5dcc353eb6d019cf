import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "react-native-paper";

import { Touchable } from "../Touchable";
import { RowContent, type RowLabels } from "./RowContent";

interface ActionRowProps extends RowLabels {
  loading?: boolean;
  onPress(): void;
}

/** A row that performs an action instead of opening a screen. */
export function ActionRow({
  loading = false,
  onPress,
  ...labels
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={loading} disabled={loading} onPress={() => onPress()}>
      <RowContent {...labels}>
        {loading && <ActivityIndicator aria-hidden color={colors.onSurface} />}
      </RowContent>
    </Touchable>
  );
}
