import type { ServiceContext } from "../../../core/ServiceContext";
import type { Entitlement } from "../../../models/Entitlement";
import { accountEmailAtom } from "../../auth/atoms/authAtoms";
import type { AuthService } from "../../auth/services/AuthService";
import { subscriptionServiceAtom } from "../atoms/subscriptionAtoms";
import { startEntitlementCache } from "./entitlementCache";
import { startEntitlementChecks } from "./entitlementChecks";
import type { SubscriptionService } from "./SubscriptionService";

/** Resolves once `isPremiumAtom` reflects the cached entitlement. It does not wait for the network. */
export async function startSubscriptionService(
  context: ServiceContext,
  auth: AuthService,
): Promise<SubscriptionService> {
  const { platform, store } = context;
  const billing = platform.createBilling(auth.apiClient);
  const cache = await startEntitlementCache(context);
  let lastCheckId = 0;
  /** Checks up to this id started before the cached result was known, so theirs is discarded. */
  let supersededCheckId = 0;

  async function refreshEntitlement(): Promise<void> {
    lastCheckId += 1;
    const checkId = lastCheckId;
    const entitlement = await billing.getEntitlement();
    if (checkId > supersededCheckId) {
      supersededCheckId = checkId;
      await cache.saveEntitlement(entitlement);
    }
  }

  function discardPendingChecks(): void {
    supersededCheckId = lastCheckId;
  }

  async function completeTransaction(
    transaction: Promise<Entitlement>,
  ): Promise<Entitlement> {
    const accountEmail = store.get(accountEmailAtom);
    const entitlement = await transaction;
    if (store.get(accountEmailAtom) === accountEmail) {
      discardPendingChecks();
      await cache.saveEntitlement(entitlement);
    }
    return entitlement;
  }

  const service: SubscriptionService = {
    refreshEntitlement,
    getPlans: () => billing.getPlans(),
    async purchasePlan(planId) {
      await completeTransaction(billing.purchasePlan(planId));
    },
    async restorePurchases() {
      const { premium } = await completeTransaction(billing.restorePurchases());
      return premium;
    },
  };

  store.sub(accountEmailAtom, discardPendingChecks);
  startEntitlementChecks(context, auth, refreshEntitlement);
  store.set(subscriptionServiceAtom, service);
  return service;
}
