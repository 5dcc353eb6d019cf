import { hasErrorCode } from "../../../core/api/ApiError";
import { i18n } from "../../../core/i18n";
import { PurchaseError } from "../../../core/platform/Billing";
import { describeRequestError } from "../../auth/services/errorMessages";

/** Null when no message is needed: the listener canceled, or sign-in has opened. */
export function describeBillingError(error: Error): string | null {
  if (error instanceof PurchaseError) {
    return error.code === "canceled"
      ? null
      : i18n.t(`subscription:errors.${error.code}`);
  }
  return hasErrorCode(error, "unauthorized")
    ? null
    : describeRequestError(error);
}
