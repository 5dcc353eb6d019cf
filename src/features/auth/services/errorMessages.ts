import { ApiError } from "../../../core/api/ApiError";
import { i18n } from "../../../core/i18n";
import { SECONDS_PER_MINUTE } from "../../../core/time/constants";
import { formatRoundedDuration } from "../../../core/time/formatting";

/** Tells the listener why a request failed and what to do next. */
export function describeRequestError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t("auth:errors.unexpected");
  }
  switch (error.code) {
    case "invalid_email":
    case "wrong_code":
    case "expired_code":
    case "too_many_attempts":
    case "email_unavailable":
      return i18n.t(`auth:errors.${error.code}`);
    case "rate_limited":
      return i18n.t("auth:errors.rate_limited", {
        duration: formatRoundedDuration(
          error.retryAfterSec ?? SECONDS_PER_MINUTE,
        ),
      });
    case "timeout":
    case "unreachable":
      return i18n.t("auth:errors.unreachable");
    default:
      return i18n.t("auth:errors.unexpected");
  }
}
