import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { usePremiumSummary } from "../hooks/usePremiumSummary";
import { PlanCard } from "./PlanCard";

/** A card that summarizes the subscription and opens its screen. */
export function SubscriptionLink(): ReactElement {
  const { t } = useTranslation("subscription");
  const navigation = useNavigation();
  const summary = usePremiumSummary();

  return (
    <Touchable onPress={() => navigation.navigate("Subscription")}>
      <PlanCard title={t("premium")} description={summary}>
        <Icon name="chevron-right" size={20} />
      </PlanCard>
    </Touchable>
  );
}
