import { createApiClient } from "../../../core/api/apiClient";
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
import { accountEmailAtom, authServiceAtom } from "../atoms/authAtoms";
import type { AuthEvents, AuthService } from "./AuthService";
import { startSessionStore } from "./sessionStore";
import { emailSchema } from "./signInRules";

/** Restores the session from the keychain. It sends no request. */
export async function startAuthService(
  context: ServiceContext,
): Promise<AuthService> {
  const { logger, store } = context;
  const { apiTransport, clock } = context.platform;
  const { addListener, emitEvent } = createEventEmitter<AuthEvents>();
  const { replaceSession, ...credentials } = await startSessionStore(
    context,
    () => emitEvent("sessionChanged"),
  );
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
      await replaceSession({ email: response.email, token: response.token });
    },
    async signOut() {
      const token = credentials.getToken();
      await replaceSession(null);
      const previousClient = createApiClient(apiTransport, {
        ...credentials,
        getToken: () => token,
      });
      // Not awaited, because the phone may be offline.
      logger.logRejection("auth.revocationFailed", revokeToken(previousClient));
    },
    async deleteAccount() {
      const email = store.get(accountEmailAtom);
      await deleteAccount(apiClient);
      // Another account may have signed in during the request.
      if (store.get(accountEmailAtom) === email) {
        await replaceSession(null);
      }
    },
  };

  store.set(authServiceAtom, service);
  return service;
}
