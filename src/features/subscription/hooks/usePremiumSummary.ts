import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { formatLocalTime } from "../../../core/time/formatting";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { entitlementAtom, premiumStatusAtom } from "../atoms/subscriptionAtoms";

/** One line on the subscription, such as "Annual · until 8 January 2028". */
export function usePremiumSummary(): string {
  const { t } = useTranslation("subscription");
  const { clock } = useServiceContext().platform;
  const status = useAtomValue(premiumStatusAtom);
  const { plan, expiresAt } = useAtomValue(entitlementAtom) ?? {};

  if (status !== "active") {
    return t(`status.${status}`);
  }
  if (!plan || !expiresAt) {
    return t("status.activeWithoutPlan");
  }
  return t("status.active", {
    plan: t(`plans.${plan}.name`),
    date: formatLocalTime(clock, expiresAt, "d MMMM yyyy"),
  });
}
