import { z } from "zod";

import type { ApiClient } from "./apiClient";
import type { ApiSchemas } from "./ApiSchemas";
import { parseResponse } from "./parseResponse";

const codeResponseSchema = z.object({
  expiresInSec: z.number(),
  resendAfterSec: z.number(),
});

const sessionSchema = z.object({
  token: z.string(),
  expiresAt: z.string(),
  email: z.string(),
});

export async function requestSignInCode(
  client: ApiClient,
  data: ApiSchemas["CodeRequest"],
): Promise<ApiSchemas["CodeResponse"]> {
  return parseResponse(
    codeResponseSchema,
    await client.sendRequest({ method: "POST", url: "/auth/code", data }),
  );
}

export async function verifySignInCode(
  client: ApiClient,
  data: ApiSchemas["VerifyRequest"],
): Promise<ApiSchemas["Session"]> {
  return parseResponse(
    sessionSchema,
    await client.sendRequest({ method: "POST", url: "/auth/verify", data }),
  );
}

export function revokeToken(client: ApiClient): Promise<void> {
  return client.sendAuthenticatedRequest({
    method: "POST",
    url: "/auth/sign-out",
  });
}

export function deleteAccount(client: ApiClient): Promise<void> {
  return client.sendAuthenticatedRequest({ method: "DELETE", url: "/account" });
}
