import { z } from "zod";

import type { ApiTransport, Socket } from "../platform/ApiTransport";
import type { ApiClient } from "./apiClient";
import type { ApiSchemas } from "./ApiSchemas";
import { parseResponse } from "./parseResponse";

export const CLOSE_CODE_UNAUTHORIZED = 4401;

const planIdSchema = z.enum(["monthly", "annual"]);
const timestampSchema = z.iso.datetime({ offset: true });

const planSchema = z.object({
  id: planIdSchema,
  priceCents: z.number(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  periodMonths: z.number().positive(),
  trialDays: z.number(),
  trialEligible: z.boolean(),
});

const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: planIdSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
});

export async function fetchPlans(
  client: ApiClient,
): Promise<ApiSchemas["Plan"][]> {
  return parseResponse(
    planSchema.array().min(1),
    await client.sendRequest({ url: "/plans" }),
  );
}

export async function fetchEntitlement(
  client: ApiClient,
): Promise<ApiSchemas["Entitlement"]> {
  return parseResponse(
    entitlementSchema,
    await client.sendAuthenticatedRequest({ url: "/entitlement" }),
  );
}

interface EntitlementSocketHandlers {
  /** Called once authenticated, and then after each change of the entitlement. */
  onUpdate(): void;
  onClose(code: number): void;
}

export function openEntitlementSocket(
  transport: ApiTransport,
  token: string,
  { onUpdate, onClose }: EntitlementSocketHandlers,
): Socket {
  const message: ApiSchemas["AuthenticateMessage"] = {
    type: "authenticate",
    token,
  };
  const socket = transport.openSocket("/entitlement/live", {
    onOpen: () => socket.sendText(JSON.stringify(message)),
    onMessage: onUpdate,
    onClose,
  });
  return socket;
}
