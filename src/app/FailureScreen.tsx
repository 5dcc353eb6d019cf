import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScrollContent } from "../components/layout/ScrollContent";
import { LoadErrorState } from "../components/status/LoadErrorState";
import { DARK_THEME } from "../theme/themes";

interface FailureScreenProps {
  failure: "startupFailed" | "renderFailed";
  onRetry(): void;
}

/** Needs no runtime, and is always dark because the appearance setting may be unreadable. */
export function FailureScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ThemeProvider theme={DARK_THEME}>
      <StatusBar barStyle="light-content" />
      <ScrollContent
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <LoadErrorState
          title={t(`${failure}.title`)}
          message={t(`${failure}.message`)}
          onRetry={onRetry}
        />
      </ScrollContent>
    </ThemeProvider>
  );
}
