import { addMonths } from "date-fns/addMonths";

import type { ApiSchemas } from "../../../src/core/api/ApiSchemas";
import type { FakeRequest, FakeRoute } from "./routing";
import {
  authenticateRequest,
  getEntitlement,
  type RouteContext,
} from "./serverState";

const PLANS = {
  annual: { id: "annual", priceCents: 1999, periodMonths: 12, trialDays: 7 },
  monthly: { id: "monthly", priceCents: 299, periodMonths: 1, trialDays: 0 },
} as const;

export function createEntitlementRoutes(context: RouteContext): FakeRoute[] {
  const { state, clock, notifySockets } = context;

  function listPlans(request: FakeRequest): ApiSchemas["Plan"][] {
    const isNewCustomer =
      request.token === null ||
      !state.subscriptionsByEmail.has(authenticateRequest(context, request));
    return Object.values(PLANS).map((plan) => ({
      ...plan,
      currency: "USD",
      trialEligible: isNewCustomer && plan.trialDays > 0,
    }));
  }

  function readEntitlement(request: FakeRequest): ApiSchemas["Entitlement"] {
    const email = authenticateRequest(context, request);
    return getEntitlement(state, email, clock.getTimeMs());
  }

  function grantPremium(request: FakeRequest): ApiSchemas["Entitlement"] {
    const { plan } = request.body as { plan: ApiSchemas["PlanId"] };
    const expiresAt = addMonths(clock.getTimeMs(), PLANS[plan].periodMonths);
    state.subscriptionsByEmail.set(authenticateRequest(context, request), {
      plan,
      expiresAtMs: expiresAt.getTime(),
    });
    notifySockets();
    return readEntitlement(request);
  }

  function revokePremium(request: FakeRequest): ApiSchemas["Entitlement"] {
    const email = authenticateRequest(context, request);
    const subscription = state.subscriptionsByEmail.get(email);
    if (subscription) {
      subscription.expiresAtMs = clock.getTimeMs();
    }
    notifySockets();
    return readEntitlement(request);
  }

  return [
    { endpoint: "GET /plans", handleRequest: listPlans },
    { endpoint: "GET /entitlement", handleRequest: readEntitlement },
    { endpoint: "POST /dev/purchase", handleRequest: grantPremium },
    { endpoint: "POST /dev/expire-premium", handleRequest: revokePremium },
  ];
}
