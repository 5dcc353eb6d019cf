import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { Route } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomNavigation, useTheme } from "react-native-paper";

import { Icon } from "../components/Icon";
import { MiniPlayer } from "../features/player/components/MiniPlayer";
import { useToastOffset } from "../hooks/useToastOffset";
import type { TabRoutes } from "./types";

const TABS = {
  Library: { icon: "bookshelf", labelKey: "tabs.library" },
  Discover: { icon: "compass-outline", labelKey: "tabs.discover" },
  Sleep: { icon: "weather-night", labelKey: "tabs.sleep" },
  Settings: { icon: "cog-outline", labelKey: "tabs.settings" },
} as const;

function getTab(route: Route<string>): (typeof TABS)[keyof TabRoutes] {
  return TABS[route.name as keyof TabRoutes];
}

/** The mini-player above the four tabs. */
export function HomeTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [height, setHeight] = useState(insets.bottom);
  useToastOffset(height - insets.bottom);

  const getLabel = ({ route }: { route: Route<string> }): string =>
    t(getTab(route).labelKey);

  function openTab({ route }: { route: Route<string> }): void {
    // Lists listen to this event to scroll to their top.
    navigation.emit({
      type: "tabPress",
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <MiniPlayer />
      <BottomNavigation.Bar
        navigationState={state}
        safeAreaInsets={insets}
        keyboardHidesNavigationBar={false}
        activeColor={colors.onPrimaryContainer}
        inactiveColor={colors.onSurfaceVariant}
        style={{ backgroundColor: colors.background }}
        getLabelText={getLabel}
        getAccessibilityLabel={getLabel}
        renderIcon={({ route, focused }) => (
          <Icon
            name={getTab(route).icon}
            color={focused ? "onPrimaryContainer" : "onSurfaceVariant"}
          />
        )}
        onTabPress={openTab}
      />
    </View>
  );
}
