import type { ApiClient } from "../../api/apiClient";
import { fetchEntitlement, fetchPlans } from "../../api/entitlementApi";
import { type Billing, PurchaseError } from "../Billing";

/** Reads plans and the entitlement from the server. No store is integrated; its SDK belongs in `purchasePlan` and `restorePurchases`. */
export function createNativeBilling(apiClient: ApiClient): Billing {
  return {
    getPlans: () => fetchPlans(apiClient),
    purchasePlan: () => Promise.reject(new PurchaseError("unavailable")),
    restorePurchases: () => fetchEntitlement(apiClient),
    getEntitlement: () => fetchEntitlement(apiClient),
  };
}
