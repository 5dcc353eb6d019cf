import type { ApiSchemas } from "../../../src/core/api/ApiSchemas";
import type { Clock } from "../../../src/core/platform/Clock";
import { formatTimestamp } from "../../../src/core/time/timestamps";
import { type FakeRequest, RouteError } from "./routing";

/** The fake server's tables. */
export interface ServerState {
  codesByEmail: Map<
    string,
    { code: string; expiresAtMs: number; failedAttemptCount: number }
  >;
  emailsByToken: Map<string, string>;
  subscriptionsByEmail: Map<
    string,
    { plan: ApiSchemas["PlanId"]; expiresAtMs: number }
  >;
  /** Makes each code and token unique. */
  sequenceNumber: number;
}

export interface RouteContext {
  state: ServerState;
  clock: Clock;
  /** Pushes the entitlement to each open WebSocket, and closes those whose token is revoked. */
  notifySockets(): void;
}

export function createServerState(): ServerState {
  return {
    codesByEmail: new Map(),
    emailsByToken: new Map(),
    subscriptionsByEmail: new Map(),
    sequenceNumber: 0,
  };
}

/** Returns the caller's address, or answers 401. */
export function authenticateRequest(
  { state }: RouteContext,
  { token }: FakeRequest,
): string {
  const email = state.emailsByToken.get(token ?? "");
  if (email === undefined) {
    throw new RouteError("unauthorized");
  }
  return email;
}

export function getEntitlement(
  state: ServerState,
  email: string,
  timeMs: number,
): ApiSchemas["Entitlement"] {
  const subscription = state.subscriptionsByEmail.get(email);
  const checkedAt = formatTimestamp(timeMs);
  if (!subscription || subscription.expiresAtMs <= timeMs) {
    return { premium: false, plan: null, expiresAt: null, checkedAt };
  }
  const expiresAt = formatTimestamp(subscription.expiresAtMs);
  return { premium: true, plan: subscription.plan, expiresAt, checkedAt };
}
