import type { NavigatorScreenParams } from "@react-navigation/native";

import type { BookSource } from "../models/Book";

export type TabRoutes = {
  Library: undefined;
  Discover: { keyword: string } | undefined;
  Sleep: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  BookDetail: { bookId: string };
  Player: undefined;
  Bedside: undefined;
  NightDetail: { nightId: string };
  MorningSummary: { nightId: string };
  CatalogBook: { source: Exclude<BookSource, "import">; sourceId: string };
  SignIn: undefined;
  Paywall: undefined;
  PlaybackSettings: undefined;
  SpeakerGuide: undefined;
  SleepSettings: undefined;
  WatchSettings: undefined;
  Subscription: undefined;
  Account: undefined;
  Diagnostics: undefined;
  About: undefined;
  LegalDocument: { documentId: "privacy" | "terms" };
  Licenses: undefined;
};

// Types `useNavigation()` in the features, which cannot import from this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
