import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { TabScreen } from "../../../components/layout/TabScreen";
import { NavigationRow } from "../../../components/rows/NavigationRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { SubscriptionLink } from "../../subscription/components/SubscriptionLink";
import { AppRows } from "../components/AppRows";
import { EveningReminderRow } from "../components/EveningReminderRow";
import { PlaybackRows } from "../components/PlaybackRows";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common", "watch"]);
  const navigation = useNavigation();
  const watchStatus = useAtomValue(watchStatusAtom);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <TabScreen title={t("common:tabs.settings")}>
      <ScrollContent ref={scrollRef}>
        <SubscriptionLink />
        <SectionTitle>{t("playback.title")}</SectionTitle>
        <PlaybackRows>
          <NavigationRow
            icon="tune-variant"
            title={t("playback.more")}
            onPress={() => navigation.navigate("PlaybackSettings")}
          />
        </PlaybackRows>
        <SectionTitle>{t("sleep.title")}</SectionTitle>
        <RowGroup>
          <NavigationRow
            icon="watch-variant"
            title={t("watch")}
            value={t(`watch:status.${watchStatus}`)}
            onPress={() => navigation.navigate("WatchSettings")}
          />
          <EveningReminderRow />
          <NavigationRow
            icon="weather-night"
            title={t("sleep.more")}
            onPress={() => navigation.navigate("SleepSettings")}
          />
        </RowGroup>
        <SectionTitle>{t("app")}</SectionTitle>
        <AppRows />
      </ScrollContent>
    </TabScreen>
  );
}
