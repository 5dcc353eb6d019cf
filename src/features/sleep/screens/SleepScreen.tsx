import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isPremiumAtom } from "../../../atoms/premiumAtoms";
import { TabScreen } from "../../../components/layout/TabScreen";
import { spacing } from "../../../theme/spacing";
import { rewindOfferAtom } from "../atoms/rewindAtoms";
import { NightHistory } from "../components/NightHistory";
import { RecentNights } from "../components/RecentNights";
import { RewindCard } from "../components/RewindCard";
import { SleepTeaser } from "../components/SleepTeaser";
import { TonightCard } from "../components/TonightCard";

export function SleepScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAtomValue(isPremiumAtom);

  return (
    <TabScreen title={t("tabs.sleep")}>
      {isPremium ? (
        <NightHistory header={<SleepOverview />} />
      ) : (
        <SleepTeaser />
      )}
    </TabScreen>
  );
}

function SleepOverview(): ReactElement {
  const offer = useAtomValue(rewindOfferAtom);

  return (
    <>
      <TonightCard />
      {offer && <RewindCard offer={offer} style={styles.rewindCard} />}
      <RecentNights />
    </>
  );
}

const styles = StyleSheet.create({
  rewindCard: { marginTop: spacing.sm },
});
