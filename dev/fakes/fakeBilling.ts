import type { ApiClient } from "../../src/core/api/apiClient";
import {
  type Billing,
  PurchaseError,
  type PurchaseErrorCode,
} from "../../src/core/platform/Billing";
import type { Clock } from "../../src/core/platform/Clock";
import { createNativeBilling } from "../../src/core/platform/native/nativeBilling";
import type { SecureStorage } from "../../src/core/platform/SecureStorage";
import { MS_PER_DAY } from "../../src/core/time/constants";
import { formatTimestamp } from "../../src/core/time/timestamps";
import type { Entitlement } from "../../src/models/Entitlement";
import { reportPurchase } from "../developmentApi";

const OVERRIDE_KEY = "fakeBilling.premiumOverride";
const OVERRIDE_DURATION_MS = 365 * MS_PER_DAY;

/** An app store that reports each purchase to the server, which then holds the entitlement. */
export interface FakeBilling {
  createBilling(apiClient: ApiClient): Billing;
  /** Makes each later purchase fail with `code`. Null grants them again. */
  setPurchaseError(code: PurchaseErrorCode | null): void;
}

/**
 * Fixes the entitlement that the store reports, with no account and no server, until the next
 * purchase or restore. It survives a relaunch. Null removes it.
 */
export function setPremiumOverride(
  storage: SecureStorage,
  isPremium: boolean | null,
): Promise<void> {
  return isPremium === null
    ? storage.deleteSecret(OVERRIDE_KEY)
    : storage.setSecret(OVERRIDE_KEY, String(isPremium));
}

function buildEntitlement(premium: boolean, timeMs: number): Entitlement {
  return {
    premium,
    plan: premium ? "annual" : null,
    expiresAt: premium ? formatTimestamp(timeMs + OVERRIDE_DURATION_MS) : null,
    checkedAt: formatTimestamp(timeMs),
  };
}

export function createFakeBilling(
  clock: Clock,
  storage: SecureStorage,
): FakeBilling {
  let purchaseErrorCode: PurchaseErrorCode | null = null;

  function createBilling(apiClient: ApiClient): Billing {
    const serverBilling = createNativeBilling(apiClient);
    return {
      getPlans: serverBilling.getPlans,
      async purchasePlan(planId) {
        if (purchaseErrorCode !== null) {
          throw new PurchaseError(purchaseErrorCode);
        }
        await setPremiumOverride(storage, null);
        return reportPurchase(apiClient, planId);
      },
      async restorePurchases() {
        await setPremiumOverride(storage, null);
        return serverBilling.restorePurchases();
      },
      async getEntitlement() {
        const override = await storage.getSecret(OVERRIDE_KEY);
        return override === null
          ? serverBilling.getEntitlement()
          : buildEntitlement(override === "true", clock.getTimeMs());
      },
    };
  }

  return {
    createBilling,
    setPurchaseError(code) {
      purchaseErrorCode = code;
    },
  };
}
