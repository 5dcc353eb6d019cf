import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { DiscoverScreen } from "../features/discover/screens/DiscoverScreen";
import { LibraryScreen } from "../features/library/screens/LibraryScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { useSleepNavigation } from "../features/sleep/hooks/useSleepNavigation";
import { SleepScreen } from "../features/sleep/screens/SleepScreen";
import { HomeTabBar } from "./HomeTabBar";
import type { TabRoutes } from "./types";

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <HomeTabBar {...props} />;
}

export function HomeTabs(): ReactElement {
  useSleepNavigation();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Sleep" component={SleepScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
