import type { PlanId } from "../../../models/Entitlement";
import type { Plan } from "../../../models/Plan";

/** Maintains `isPremiumAtom`. Each method rejects with the error of its Billing call. */
export interface SubscriptionService {
  getPlans(): Promise<Plan[]>;
  purchasePlan(planId: PlanId): Promise<void>;
  /** Resolves to whether there was a subscription to restore. */
  restorePurchases(): Promise<boolean>;
  refreshEntitlement(): Promise<void>;
}
