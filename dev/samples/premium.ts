import type { Runtime } from "../../src/app/runtimeLoader";
import { isPremiumAtom } from "../../src/atoms/premiumAtoms";

export async function setPremium(
  { context }: Runtime,
  isPremium: boolean,
): Promise<void> {
  context.store.set(isPremiumAtom, isPremium);
}
