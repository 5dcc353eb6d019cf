import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { type ComponentProps, type ReactElement } from "react";

import { AccountScreen } from "../features/auth/screens/AccountScreen";
import { SignInScreen } from "../features/auth/screens/SignInScreen";
import { BedsideScreen } from "../features/bedside/screens/BedsideScreen";
import { CatalogBookScreen } from "../features/discover/screens/CatalogBookScreen";
import { BookDetailScreen } from "../features/library/screens/BookDetailScreen";
import { AboutAppScreen } from "../features/settings/screens/AboutAppScreen";
import { DiagnosticsScreen } from "../features/settings/screens/DiagnosticsScreen";
import { LegalDocumentScreen } from "../features/settings/screens/LegalDocumentScreen";
import { LicenseListScreen } from "../features/settings/screens/LicenseListScreen";
import { PlaybackSettingsScreen } from "../features/settings/screens/PlaybackSettingsScreen";
import { SleepSettingsScreen } from "../features/settings/screens/SleepSettingsScreen";
import { SpeakerGuideScreen } from "../features/settings/screens/SpeakerGuideScreen";
import { MorningSummaryScreen } from "../features/sleep/screens/MorningSummaryScreen";
import { NightDetailScreen } from "../features/sleep/screens/NightDetailScreen";
import { PaywallScreen } from "../features/subscription/screens/PaywallScreen";
import { SubscriptionScreen } from "../features/subscription/screens/SubscriptionScreen";
import { WatchSettingsScreen } from "../features/watch/screens/WatchSettingsScreen";
import { TRANSITION } from "../theme/motion";
import { HomeTabs } from "./HomeTabs";
import { PlayerRoute } from "./PlayerRoute";
import { ScreenLayer } from "./ScreenLayer";
import type { StackRoutes } from "./types";

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 on, a swipe anywhere would go back, competing with the scrubber and the chart.
  fullScreenGestureEnabled: false,
};

// Not `presentation: "modal"`, which iOS would draw over the sheets and the toast.
const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: TRANSITION.duration,
};

const BEDSIDE_OPTIONS: NativeStackNavigationOptions = {
  animation: "fade",
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
  gestureEnabled: false,
};

function renderScreenLayer(
  props: ComponentProps<typeof ScreenLayer>,
): ReactElement {
  return <ScreenLayer {...props} />;
}

export function AppNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={renderScreenLayer}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="BookDetail" component={BookDetailScreen} />
      <Stack.Screen
        name="Player"
        component={PlayerRoute}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen
        name="Bedside"
        component={BedsideScreen}
        options={BEDSIDE_OPTIONS}
      />
      <Stack.Screen name="NightDetail" component={NightDetailScreen} />
      <Stack.Screen
        name="MorningSummary"
        component={MorningSummaryScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen name="CatalogBook" component={CatalogBookScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen
        name="PlaybackSettings"
        component={PlaybackSettingsScreen}
      />
      <Stack.Screen name="SpeakerGuide" component={SpeakerGuideScreen} />
      <Stack.Screen name="SleepSettings" component={SleepSettingsScreen} />
      <Stack.Screen name="WatchSettings" component={WatchSettingsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
      <Stack.Screen name="About" component={AboutAppScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Screen name="Licenses" component={LicenseListScreen} />
    </Stack.Navigator>
  );
}
