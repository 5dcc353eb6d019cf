import { i18n } from "../../../core/i18n";
import type { Plan } from "../../../models/Plan";

const CENTS_PER_UNIT = 100;

/** "$19.99 a year". */
export function formatPlanPrice({ id, priceCents, currency }: Plan): string {
  const price = new Intl.NumberFormat(i18n.language, {
    style: "currency",
    currency,
  }).format(priceCents / CENTS_PER_UNIT);
  return i18n.t(`subscription:plans.${id}.price`, { price });
}

/** "$19.99 a year · $1.67 a month", or "$2.99 a month". */
export function formatPriceComparison(plan: Plan): string {
  const price = formatPlanPrice(plan);
  if (plan.periodMonths === 1) {
    return price;
  }
  const monthlyPrice = formatPlanPrice({
    ...plan,
    id: "monthly",
    priceCents: plan.priceCents / plan.periodMonths,
  });
  return i18n.t("subscription:priceComparison", { price, monthlyPrice });
}
