import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { dismissToast } from "../../../atoms/toastAtoms";
import { useServiceContext } from "../../../hooks/useServiceContext";

/** Dims the display while the screen is focused and the app is in the foreground. */
export function useDimmedScreen(): void {
  const context = useServiceContext();

  useFocusEffect(
    useCallback(() => {
      const { logger } = context;
      const { appLifecycle, display } = context.platform;
      const dimScreen = (): void =>
        logger.logRejection("display.dimFailed", display.dimScreen());
      const restoreScreen = (): void =>
        logger.logRejection("display.restoreFailed", display.restoreScreen());
      // iOS keeps an app's brightness after the listener has left the app.
      const subscriptions = [
        appLifecycle.addListener("enteredBackground", restoreScreen),
        appLifecycle.addListener("enteredForeground", dimScreen),
      ];

      dismissToast(context);
      dimScreen();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        restoreScreen();
      };
    }, [context]),
  );
}
