import type { PlanId } from "./Entitlement";

export interface Plan {
  id: PlanId;
  /** The price of one period, in hundredths of `currency`. */
  priceCents: number;
  /** An ISO 4217 code. */
  currency: string;
  periodMonths: number;
  trialDays: number;
  /** Whether buying this plan starts with a free trial of `trialDays`. */
  trialEligible: boolean;
}
