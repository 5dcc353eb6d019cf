import { atom } from "jotai";

import { createServiceAtom } from "../../../atoms/serviceAtoms";
import type { Entitlement } from "../../../models/Entitlement";
import type { PremiumStatus } from "../services/entitlementRules";
import type { SubscriptionService } from "../services/SubscriptionService";

export const subscriptionServiceAtom = createServiceAtom<SubscriptionService>(
  "SubscriptionService",
);

/** The result of the latest check, which may be too old to trust. Gate features on `isPremiumAtom`. */
export const entitlementAtom = atom<Entitlement | null>(null);

export const premiumStatusAtom = atom<PremiumStatus>("free");
