import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../atoms/toastAtoms";
import { useServiceContext } from "./useServiceContext";

/** Returns a function for event handlers, which logs a rejected action and reports it in a toast. */
export function useRunAction(): (action: Promise<unknown>) => void {
  const { t } = useTranslation();
  const context = useServiceContext();

  return useCallback(
    (action) => {
      action.catch((error: unknown) => {
        context.logger.logError("action.failed", error);
        showToast(context, { message: t("actionFailed") });
      });
    },
    [context, t],
  );
}
