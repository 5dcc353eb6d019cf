export type PlanId = "monthly" | "annual";

export interface Entitlement {
  premium: boolean;
  plan: PlanId | null;
  expiresAt: string | null;
  checkedAt: string;
}
