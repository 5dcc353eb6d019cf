import { atom } from "jotai";

import { createServiceAtom } from "../../../atoms/serviceAtoms";
import type { AuthService } from "../services/AuthService";

export const authServiceAtom = createServiceAtom<AuthService>("AuthService");

/** Whether the app holds a token that the server has not refused. */
export const isSignedInAtom = atom(false);

/** Outlives an expired token. Only signing out clears it. */
export const accountEmailAtom = atom<string | null>(null);

export const isSessionExpiredAtom = atom(
  (get) => get(accountEmailAtom) !== null && !get(isSignedInAtom),
);

/** Set by a 401, until a screen that needs the account has opened sign-in. */
export const isSignInRedirectPendingAtom = atom(false);
