import { MS_PER_DAY } from "../../../core/time/constants";
import type { Entitlement } from "../../../models/Entitlement";

const MAX_CACHE_AGE_MS = 7 * MS_PER_DAY;

/** A clock that was set back further than this cannot measure the age of the cache. */
const MAX_CLOCK_CORRECTION_MS = MS_PER_DAY;

/** "unverified" is a subscription that has not expired, but whose last check is too old to trust. */
export type PremiumStatus = "active" | "unverified" | "free";

export function getPremiumStatus(
  entitlement: Entitlement | null,
  timeMs: number,
): PremiumStatus {
  if (!entitlement?.premium) {
    return "free";
  }
  const { checkedAt, expiresAt } = entitlement;
  if (expiresAt !== null && timeMs >= Date.parse(expiresAt)) {
    return "free";
  }
  const ageMs = timeMs - Date.parse(checkedAt);
  return ageMs >= -MAX_CLOCK_CORRECTION_MS && ageMs < MAX_CACHE_AGE_MS
    ? "active"
    : "unverified";
}
