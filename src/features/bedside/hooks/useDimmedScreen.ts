import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { dismissToast } from "../../../atoms/toastAtoms";
import { useServiceContext } from "../../../hooks/useServiceContext";

/** Dims the display while the screen is focused, and removes a toast that would light it up. */
export function useDimmedScreen(): void {
  const context = useServiceContext();

  useFocusEffect(
    useCallback(() => {
      const { logger, platform } = context;
      dismissToast(context);
      logger.logRejection("display.dimFailed", platform.display.dimScreen());
      return () =>
        logger.logRejection(
          "display.restoreFailed",
          platform.display.restoreScreen(),
        );
    }, [context]),
  );
}
