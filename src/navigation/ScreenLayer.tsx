import type { NavigationState } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";

import { openSheetCountAtom } from "../atoms/sheetAtoms";
import { ToastHost } from "../components/status/ToastHost";
import { BEDSIDE_THEME } from "../theme/themes";
import type { StackRoutes } from "./types";

interface ScreenLayerProps {
  state: NavigationState<StackRoutes>;
  children: ReactNode;
}

/** The layer under the sheets: the screens and the toast. */
export function ScreenLayer({
  state,
  children,
}: ScreenLayerProps): ReactElement {
  const focusedRouteName = state.routes[state.index].name;
  const theme = useTheme();
  const isCovered = useAtomValue(openSheetCountAtom) > 0;

  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.layer}>
      {children}
      {/* In the app's own colors, a toast would light up Bedside Mode. */}
      <ThemeProvider
        theme={focusedRouteName === "Bedside" ? BEDSIDE_THEME : theme}
      >
        <ToastHost />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
