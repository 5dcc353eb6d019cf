import type { Runtime } from "../../src/app/runtimeLoader";
import { setPremiumOverride } from "../fakes/fakeBilling";

/** Switches Premium with no account and no server. It survives a relaunch. */
export async function setPremium(
  { context, subscription }: Runtime,
  isPremium: boolean,
): Promise<void> {
  const { secureStorage } = context.platform;
  await setPremiumOverride(secureStorage, isPremium);
  await subscription.refreshEntitlement();
  if (!isPremium) {
    // From now on, the server decides again.
    await setPremiumOverride(secureStorage, null);
  }
}
