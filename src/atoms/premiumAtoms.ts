import { atom } from "jotai";

/** Whether the cached entitlement grants Premium now. The subscription service maintains it. */
export const isPremiumAtom = atom(false);
