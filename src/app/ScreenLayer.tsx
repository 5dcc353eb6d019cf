import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { openSheetCountAtom } from "../atoms/sheetAtoms";
import { ToastHost } from "../components/ToastHost";

/** The layer under the sheets: the screens and the toast. */
export function ScreenLayer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isCovered = useAtomValue(openSheetCountAtom) > 0;

  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.layer}>
      {children}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
