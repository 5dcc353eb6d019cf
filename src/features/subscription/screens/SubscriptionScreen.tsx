import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { ActionRow } from "../../../components/rows/ActionRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { useRunAction } from "../../../hooks/useRunAction";
import { useSignInRedirect } from "../../auth/hooks/useSignInRedirect";
import { premiumStatusAtom } from "../atoms/subscriptionAtoms";
import { BenefitList } from "../components/BenefitList";
import { PlanCard } from "../components/PlanCard";
import { RestoreBanner } from "../components/RestoreBanner";
import { VerificationBanner } from "../components/VerificationBanner";
import { usePremiumSummary } from "../hooks/usePremiumSummary";
import { useRestorePurchases } from "../hooks/useRestorePurchases";

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === "android"
    ? "https://play.google.com/store/account/subscriptions"
    : "https://apps.apple.com/account/subscriptions";

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation("subscription");
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isFree = useAtomValue(premiumStatusAtom) === "free";
  const summary = usePremiumSummary();
  const { isRestoring, restoreMessage, restorePurchases } =
    useRestorePurchases();
  useSignInRedirect();

  return (
    <StackScreen
      title={t("title")}
      footer={
        isFree && (
          <Button
            label={t("seePlans")}
            onPress={() => navigation.navigate("Paywall")}
          />
        )
      }
    >
      {restoreMessage !== null && <RestoreBanner message={restoreMessage} />}
      <ScrollContent>
        <VerificationBanner />
        <PlanCard
          title={t(isFree ? "freePlan.title" : "premium")}
          description={isFree ? t("freePlan.description") : summary}
        />
        <SectionTitle>
          {t(isFree ? "premiumAdds" : "premiumIncludes")}
        </SectionTitle>
        <Card>
          <BenefitList />
        </Card>
        <SectionTitle>{t("purchases")}</SectionTitle>
        <RowGroup>
          {!isFree && (
            <ActionRow
              icon="open-in-new"
              title={t("manage.label")}
              description={t("manage.description")}
              onPress={() =>
                runAction(Linking.openURL(STORE_SUBSCRIPTIONS_URL))
              }
            />
          )}
          <ActionRow
            icon="refresh"
            title={t("restore.label")}
            loading={isRestoring}
            onPress={restorePurchases}
          />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
