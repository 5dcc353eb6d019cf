import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "../../../components/Text";
import { useToastOffset } from "../../../hooks/useToastOffset";
import { MIN_TOUCH_TARGET, spacing } from "../../../theme/spacing";
import { BEDSIDE_THEME } from "../../../theme/themes";
import { BedsidePlayButton } from "../components/BedsidePlayButton";
import { BedsideTimer } from "../components/BedsideTimer";
import { NightToggle } from "../components/NightToggle";
import { useDimmedScreen } from "../hooks/useDimmedScreen";
import { useDoubleTap } from "../hooks/useDoubleTap";

export function BedsideScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const exitScreen = (): void => navigation.goBack();
  const dispatchTap = useDoubleTap(exitScreen);
  useDimmedScreen();
  // A toast replaces the exit hint, clear of the toggle above it.
  useToastOffset(-spacing.md);

  return (
    <ThemeProvider theme={BEDSIDE_THEME}>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        style={styles.screen}
        contentContainerStyle={styles.grow}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => dispatchTap()}
          onAccessibilityEscape={exitScreen}
          style={[
            styles.content,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.controls}>
            <BedsideTimer dispatchTap={dispatchTap} />
            <BedsidePlayButton dispatchTap={dispatchTap} />
          </View>
          <NightToggle dispatchTap={dispatchTap} />
          <ExitHint onExit={exitScreen} />
        </Pressable>
      </ScrollView>
    </ThemeProvider>
  );
}

/** Screen readers consume double taps, so for them the hint is a button. */
function ExitHint({ onExit }: { onExit(): void }): ReactElement {
  const { t } = useTranslation("bedside");
  return (
    <View
      accessible
      role="button"
      aria-label={t("exit")}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onExit}
      onAccessibilityTap={onExit}
      style={styles.exitHint}
    >
      <Text variant="bodySmall" align="center">
        {t("exitHint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: BEDSIDE_THEME.colors.background },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xl },
  controls: { flexGrow: 1, justifyContent: "space-evenly" },
  exitHint: { justifyContent: "center", minHeight: MIN_TOUCH_TARGET },
});
