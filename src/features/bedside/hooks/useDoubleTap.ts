import { useEffect, useRef } from "react";

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Registers a tap, whose `action` runs only if no second tap follows. */
export type TapDispatcher = (action?: () => void) => void;

/** Every control of a screen shares the dispatcher, so a double tap never operates one, wherever its taps land. */
export function useDoubleTap(onDoubleTap: () => void): TapDispatcher {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  return (action) => {
    if (timeoutRef.current === undefined) {
      timeoutRef.current = setTimeout(() => {
        timeoutRef.current = undefined;
        action?.();
      }, DOUBLE_TAP_TIMEOUT_MS);
    } else {
      clearTimeout(timeoutRef.current);
      timeoutRef.current = undefined;
      onDoubleTap();
    }
  };
}
