import { isPremiumAtom } from "../../../atoms/premiumAtoms";
import {
  findValue,
  saveValue,
} from "../../../core/database/repositories/keyValueRepository";
import type { ServiceContext } from "../../../core/ServiceContext";
import { formatTimestamp } from "../../../core/time/timestamps";
import type { Entitlement } from "../../../models/Entitlement";
import { accountEmailAtom } from "../../auth/atoms/authAtoms";
import { entitlementAtom, premiumStatusAtom } from "../atoms/subscriptionAtoms";
import { getPremiumStatus } from "./entitlementRules";

const CACHE_KEY = "entitlement";

interface CacheEntry {
  accountEmail: string | null;
  entitlement: Entitlement;
}

interface EntitlementCache {
  saveEntitlement(entitlement: Entitlement): Promise<void>;
}

/** Holds the current account's entitlement across launches, and publishes whether it grants Premium. */
export async function startEntitlementCache({
  database,
  logger,
  platform: { appLifecycle, clock },
  store,
}: ServiceContext): Promise<EntitlementCache> {
  let entry = await findValue<CacheEntry>(database, CACHE_KEY);

  function getAccountEntry(): CacheEntry | null {
    return entry?.accountEmail === store.get(accountEmailAtom) ? entry : null;
  }

  function publishPremium(): void {
    const entitlement = getAccountEntry()?.entitlement ?? null;
    const status = getPremiumStatus(entitlement, clock.getTimeMs());
    store.set(entitlementAtom, entitlement);
    store.set(premiumStatusAtom, status);
    store.set(isPremiumAtom, status === "active");
  }

  async function replaceEntry(newEntry: CacheEntry | null): Promise<void> {
    entry = newEntry;
    publishPremium();
    try {
      await saveValue(database, CACHE_KEY, entry);
    } catch (error) {
      // A full disk must not fail a purchase. The next check writes the entry again.
      logger.logError("entitlement.saveFailed", error);
    }
  }

  publishPremium();
  clock.addListener("tick", publishPremium);
  appLifecycle.addListener("enteredForeground", publishPremium);
  store.sub(accountEmailAtom, () => void replaceEntry(getAccountEntry()));

  return {
    saveEntitlement: (entitlement) =>
      replaceEntry({
        accountEmail: store.get(accountEmailAtom),
        // The cache's age is measured on the phone's clock, which may differ from the server's.
        entitlement: {
          ...entitlement,
          checkedAt: formatTimestamp(clock.getTimeMs()),
        },
      }),
  };
}
