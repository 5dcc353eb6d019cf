import { signInTestAccount } from "../../dev/samples/testLogin";
import { isPremiumAtom } from "../../src/atoms/premiumAtoms";
import { HOURS_PER_DAY } from "../../src/core/time/constants";
import { isSignedInAtom } from "../../src/features/auth/atoms/authAtoms";
import type { PlanId } from "../../src/models/Entitlement";
import { shiftClock } from "./deviceEvents";
import { launchApp, performAction, type TestApp } from "./testApp";
import { createTestPlatform } from "./testPlatform";

export async function launchSignedInApp() {
  const app = await launchApp();
  await performAction(() => signInTestAccount(app));
  return app;
}

/** Signed in, with a subscription that the server holds. */
export async function launchSubscribedApp(planId: PlanId = "annual") {
  const app = await launchSignedInApp();
  await performAction(() => app.subscription.purchasePlan(planId));
  return app;
}

export function relaunchOffline(app: TestApp) {
  const platform = createTestPlatform(app.platform.captureDeviceState());
  platform.networkMonitor.setOnline(false);
  return launchApp(platform);
}

/** Jumps ahead, as a suspended app sees it. */
export function skipDays(app: TestApp, days: number) {
  return shiftClock(app, days * HOURS_PER_DAY);
}

export function isSignedIn({ context }: TestApp) {
  return context.store.get(isSignedInAtom);
}

export function isPremium({ context }: TestApp) {
  return context.store.get(isPremiumAtom);
}
