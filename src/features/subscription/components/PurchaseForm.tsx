import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Banner } from "../../../components/status/Banner";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { PlanId } from "../../../models/Entitlement";
import type { Plan } from "../../../models/Plan";
import { spacing } from "../../../theme/spacing";
import { isSignedInAtom } from "../../auth/atoms/authAtoms";
import { LegalLinks } from "../../auth/components/LegalLinks";
import { subscriptionServiceAtom } from "../atoms/subscriptionAtoms";
import { describeBillingError } from "../services/errorMessages";
import { formatPlanPrice } from "../services/priceFormatting";
import { PlanOption } from "./PlanOption";

interface PurchaseFormProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelectPlan(planId: PlanId): void;
}

export function PurchaseForm({
  plans,
  selectedPlan,
  onSelectPlan,
}: PurchaseFormProps): ReactElement {
  const { t } = useTranslation("subscription");
  const navigation = useNavigation();
  const { logger } = useServiceContext();
  const isSignedIn = useAtomValue(isSignedInAtom);
  const purchase = useMutation({
    mutationFn: useAtomValue(subscriptionServiceAtom).purchasePlan,
    onError: (error) => logger.logError("purchase.failed", error),
  });
  const errorMessage = purchase.error && describeBillingError(purchase.error);
  const { trialEligible } = selectedPlan;
  const buttonLabel = t(trialEligible ? "startTrial" : "subscribe");

  return (
    <View style={styles.form}>
      <View role="radiogroup" style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            disabled={purchase.isPending && plan !== selectedPlan}
            onPress={() => onSelectPlan(plan.id)}
          />
        ))}
      </View>
      {errorMessage !== null && (
        <Banner
          variant="error"
          icon="alert-circle-outline"
          message={errorMessage}
        />
      )}
      <Button
        label={purchase.isPending ? t("purchasing") : buttonLabel}
        loading={purchase.isPending}
        onPress={() =>
          isSignedIn
            ? purchase.mutate(selectedPlan.id)
            : navigation.navigate("SignIn")
        }
      />
      <LegalLinks
        notice={t(trialEligible ? "trialTerms" : "purchaseTerms", {
          price: formatPlanPrice(selectedPlan),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  plans: { gap: spacing.sm },
});
