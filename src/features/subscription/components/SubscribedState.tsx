import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppLogo } from "../../../components/AppLogo";
import { Button } from "../../../components/Button";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Banner } from "../../../components/status/Banner";
import { EmptyState } from "../../../components/status/EmptyState";
import { usePremiumSummary } from "../hooks/usePremiumSummary";

export function SubscribedState(): ReactElement {
  const { t } = useTranslation(["subscription", "common"]);
  const navigation = useNavigation();
  const summary = usePremiumSummary();

  return (
    <StackScreen
      dismissAction="close"
      footer={
        <Button label={t("common:actions.done")} onPress={navigation.goBack} />
      }
    >
      <ScrollContent>
        <EmptyState
          image={<AppLogo size={96} />}
          title={t("subscribed.title")}
          message={summary}
        >
          <Banner
            variant="sleep"
            icon="watch-variant"
            message={t("subscribed.nextStep")}
          />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
