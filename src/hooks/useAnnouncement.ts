import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say each new `message`. A live region would work only on Android. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
