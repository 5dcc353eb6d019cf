import "../core/i18n";

import { useFonts } from "expo-font";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { AppNavigator } from "../navigation/AppNavigator";
import { DARK_COLORS } from "../theme/colors";
import { FONT_ASSETS } from "../theme/typography";
import { ErrorBoundary } from "./ErrorBoundary";
import { FailureScreen } from "./FailureScreen";
import type { Runtime, RuntimeLoader } from "./runtimeLoader";
import { RuntimeProviders } from "./RuntimeProviders";

export function App({
  loadRuntime,
}: {
  loadRuntime: RuntimeLoader;
}): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {(areFontsLoaded || fontError) && (
          <RuntimeContent loadRuntime={loadRuntime} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RuntimeContent({
  loadRuntime,
}: {
  loadRuntime: RuntimeLoader;
}): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | "loading" | "failed">(
    "loading",
  );

  useEffect(() => {
    if (runtime === "loading") {
      loadRuntime().then(setRuntime, () => setRuntime("failed"));
    }
  }, [runtime, loadRuntime]);

  if (runtime === "loading") {
    return null;
  }
  if (runtime === "failed") {
    return (
      <FailureScreen
        failure="startupFailed"
        onRetry={() => setRuntime("loading")}
      />
    );
  }
  return (
    <ErrorBoundary logger={runtime.context.logger}>
      <RuntimeProviders context={runtime.context}>
        <AppNavigator />
      </RuntimeProviders>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: DARK_COLORS.background },
});
