import type { Entitlement, PlanId } from "../../models/Entitlement";
import type { Plan } from "../../models/Plan";

export type PurchaseErrorCode = "refused" | "canceled" | "unavailable";

export class PurchaseError extends Error {
  name = "PurchaseError";
  readonly code: PurchaseErrorCode;

  constructor(code: PurchaseErrorCode) {
    super(`The purchase failed with code ${code}`);
    this.code = code;
  }
}

/** The app's only source of plans and of the entitlement. A method that needs a missing sign-in rejects with ApiError `unauthorized`. */
export interface Billing {
  /** At least one plan, in display order. */
  getPlans(): Promise<Plan[]>;
  /** Rejects with PurchaseError when the store does not complete the purchase. */
  purchasePlan(planId: PlanId): Promise<Entitlement>;
  /** The result's `premium` is false when there is nothing to restore. */
  restorePurchases(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
