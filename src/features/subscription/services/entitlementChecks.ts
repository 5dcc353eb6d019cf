import { isPremiumAtom } from "../../../atoms/premiumAtoms";
import { hasErrorCode } from "../../../core/api/ApiError";
import type { ServiceContext } from "../../../core/ServiceContext";
import { MS_PER_HOUR } from "../../../core/time/constants";
import { getElapsedMs } from "../../../core/time/elapsedTime";
import type { AuthService } from "../../auth/services/AuthService";
import { startLiveUpdates } from "./liveUpdates";

const CHECK_INTERVAL_MS = 6 * MS_PER_HOUR;

/** Calls `refreshEntitlement` now, periodically, and whenever its result may have changed. */
export function startEntitlementChecks(
  context: ServiceContext,
  auth: AuthService,
  refreshEntitlement: () => Promise<void>,
): void {
  const { appLifecycle, clock, networkMonitor } = context.platform;
  let lastCheckAtMs = 0;

  function checkEntitlement(): void {
    lastCheckAtMs = clock.getTimeMs();
    refreshEntitlement().catch((error: unknown) => {
      if (networkMonitor.isOnline() && !hasErrorCode(error, "unauthorized")) {
        context.logger.logError("entitlement.checkFailed", error);
      }
    });
  }

  clock.addListener("tick", () => {
    if (getElapsedMs(lastCheckAtMs, clock.getTimeMs()) >= CHECK_INTERVAL_MS) {
      checkEntitlement();
    }
  });
  networkMonitor.addListener("connectivityChanged", ({ isOnline }) => {
    if (isOnline) {
      checkEntitlement();
    }
  });
  // A subscription that has reached its `expiresAt` may have been renewed.
  context.store.sub(isPremiumAtom, () => {
    if (!context.store.get(isPremiumAtom)) {
      checkEntitlement();
    }
  });
  appLifecycle.addListener("enteredForeground", checkEntitlement);
  auth.addListener("sessionChanged", checkEntitlement);
  startLiveUpdates(context, auth, checkEntitlement);
  checkEntitlement();
}
