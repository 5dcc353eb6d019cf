import type { ApiClient } from "../../api/apiClient";
import { fetchEntitlement, fetchPlans } from "../../api/entitlementApi";
import { type Billing, PurchaseError } from "../Billing";

/** Reads plans and the entitlement from the server. No store is integrated; its SDK belongs in `purchase` and `restore`. */
export function createNativeBilling(apiClient: ApiClient): Billing {
  return {
    getPlans: () => fetchPlans(apiClient),
    purchase: () => Promise.reject(new PurchaseError("unavailable")),
    restore: () => fetchEntitlement(apiClient),
    getEntitlement: () => fetchEntitlement(apiClient),
  };
}
