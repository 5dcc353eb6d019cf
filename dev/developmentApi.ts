/** Calls to the routes that exist only in the development server and the fake server. */
import type { ApiClient } from "../src/core/api/apiClient";
import type { ApiSchemas } from "../src/core/api/ApiSchemas";

export interface EmailedCode {
  email: string;
  code: string;
}

/** Returns the latest code sent to `email`. */
export function fetchEmailedCode(
  client: ApiClient,
  email: string,
): Promise<EmailedCode> {
  return client.sendRequest({ url: "/dev/code", params: { email } });
}

export function reportPurchase(
  client: ApiClient,
  plan: ApiSchemas["PlanId"],
): Promise<ApiSchemas["Entitlement"]> {
  return client.sendAuthenticatedRequest({
    method: "POST",
    url: "/dev/purchase",
    data: { plan },
  });
}

export function expirePremium(client: ApiClient): Promise<unknown> {
  return client.sendAuthenticatedRequest({
    method: "POST",
    url: "/dev/expire-premium",
  });
}

export function expireTokens(client: ApiClient): Promise<unknown> {
  return client.sendAuthenticatedRequest({
    method: "POST",
    url: "/dev/expire-tokens",
  });
}
