import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Banner } from "../../../components/status/Banner";
import { Skeleton } from "../../../components/status/Skeleton";
import type { PlanId } from "../../../models/Entitlement";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { isSignedInAtom } from "../../auth/atoms/authAtoms";
import { LegalLinks } from "../../auth/components/LegalLinks";
import { describeRequestError } from "../../auth/services/errorMessages";
import { subscriptionServiceAtom } from "../atoms/subscriptionAtoms";
import { PLAN_OPTION_HEIGHT } from "./PlanOption";
import { PurchaseForm } from "./PurchaseForm";

/** Loads the plans, and keeps the selected one while the listener signs in. */
export function PlanPicker(): ReactElement {
  const { t } = useTranslation(["subscription", "common"]);
  const [planId, setPlanId] = useState<PlanId | null>(null);
  const {
    data: plans,
    error,
    refetch,
  } = useQuery({
    // Trial eligibility depends on the account, so an earlier answer is never shown.
    queryKey: ["plans", useAtomValue(isSignedInAtom)],
    queryFn: useAtomValue(subscriptionServiceAtom).getPlans,
    gcTime: 0,
  });

  if (plans) {
    return (
      <PurchaseForm
        plans={plans}
        selectedPlan={plans.find(({ id }) => id === planId) ?? plans[0]}
        onSelectPlan={setPlanId}
      />
    );
  }
  if (error) {
    return (
      <View style={styles.error}>
        <Banner
          icon="cloud-off-outline"
          message={describeRequestError(error)}
        />
        <Button
          icon="refresh"
          label={t("common:actions.retry")}
          onPress={refetch}
        />
      </View>
    );
  }
  return (
    <View aria-busy style={styles.skeleton}>
      <Skeleton height={PLAN_OPTION_HEIGHT} borderRadius={cornerRadius.card} />
      <Skeleton height={PLAN_OPTION_HEIGHT} borderRadius={cornerRadius.card} />
      <View style={styles.buttonSkeleton}>
        <Skeleton height={52} borderRadius={cornerRadius.pill} />
      </View>
      <LegalLinks notice={t("loadingPlans")} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { gap: spacing.md, marginBottom: spacing.md },
  skeleton: { gap: spacing.sm },
  buttonSkeleton: { marginVertical: spacing.xs },
});
