import { createApiClient, type Credentials } from "../../../core/api/apiClient";
import { ApiError } from "../../../core/api/ApiError";
import {
  deleteAccount,
  requestSignInCode,
  revokeToken,
  verifySignInCode,
} from "../../../core/api/authApi";
import { createEventEmitter } from "../../../core/eventEmitter";
import type { ServiceContext } from "../../../core/ServiceContext";
import { MS_PER_SECOND } from "../../../core/time/constants";
import {
  accountEmailAtom,
  authServiceAtom,
  isSignedInAtom,
  isSignInRedirectPendingAtom,
} from "../atoms/authAtoms";
import type { AuthEvents, AuthService } from "./AuthService";
import { readSession, type Session, writeSession } from "./sessionStorage";
import { emailSchema } from "./signInRules";

/** Restores the session from the keychain. It sends no request. */
export async function startAuthService({
  platform,
  store,
  logger,
}: ServiceContext): Promise<AuthService> {
  const { apiTransport, clock, secureStorage } = platform;
  const { addListener, emitEvent } = createEventEmitter<AuthEvents>();
  let session: Session | null = null;

  function publishSession(newSession: Session | null): void {
    session = newSession;
    store.set(accountEmailAtom, session?.email ?? null);
    store.set(isSignedInAtom, credentials.getToken() !== null);
    store.set(isSignInRedirectPendingAtom, session?.token === null);
    emitEvent("sessionChanged");
  }

  const credentials: Credentials = {
    getToken: () => session?.token ?? null,
    invalidateToken(token) {
      if (session?.token !== token) {
        return;
      }
      logger.logEvent("auth.tokenExpired");
      publishSession({ email: session.email, token: null });
      logger.logRejection(
        "auth.saveFailed",
        writeSession(secureStorage, session),
      );
    },
  };
  const apiClient = createApiClient(apiTransport, credentials);

  const service: AuthService = {
    ...credentials,
    addListener,
    apiClient,
    async requestCode(emailInput) {
      const { data: email, success } = emailSchema.safeParse(emailInput);
      if (!success) {
        throw new ApiError("invalid_email");
      }
      const { resendAfterSec } = await requestSignInCode(apiClient, { email });
      return {
        email,
        resendAtMs: clock.getTimeMs() + resendAfterSec * MS_PER_SECOND,
      };
    },
    async verifyCode(email, code) {
      const response = await verifySignInCode(apiClient, { email, code });
      const newSession = { email: response.email, token: response.token };
      await writeSession(secureStorage, newSession);
      publishSession(newSession);
    },
    async signOut() {
      await writeSession(secureStorage, null);
      // Sent before the token is dropped, and not awaited, because the phone may be offline.
      logger.logRejection("auth.revocationFailed", revokeToken(apiClient));
      publishSession(null);
    },
    async deleteAccount() {
      await deleteAccount(apiClient);
      publishSession(null);
      await writeSession(secureStorage, null);
    },
  };

  try {
    publishSession(await readSession(secureStorage));
  } catch (error) {
    // The Library needs no account, so an unreadable keychain must not stop the launch.
    logger.logError("auth.restoreFailed", error);
  }
  store.set(authServiceAtom, service);
  return service;
}
