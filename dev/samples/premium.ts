import type { Runtime } from "../../src/app/runtimeLoader";
import { isPremiumAtom } from "../../src/atoms/premiumAtoms";
import { subscriptionServiceAtom } from "../../src/features/subscription/atoms/subscriptionAtoms";
import { setPremiumOverride } from "../fakes/fakeBilling";

/** Switches Premium with no account and no server. It survives a relaunch. */
export async function setPremium(
  runtime: Runtime,
  isPremium: boolean,
): Promise<void> {
  const { platform, store } = runtime.context;
  await setPremiumOverride(platform.secureStorage, isPremium);
  if ("subscription" in runtime) {
    await store.get(subscriptionServiceAtom).refreshEntitlement();
  }
  store.set(isPremiumAtom, isPremium);
}
