import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useCallback } from "react";

import { isSignInRedirectPendingAtom } from "../atoms/authAtoms";

/**
 * Opens sign-in once after a 401, as soon as the calling screen is focused. Only screens that
 * need the account call it, so a 401 at night never covers the Player or Bedside Mode.
 */
export function useSignInRedirect(): void {
  const navigation = useNavigation();
  const [isPending, setPending] = useAtom(isSignInRedirectPendingAtom);

  useFocusEffect(
    useCallback(() => {
      if (isPending) {
        setPending(false);
        navigation.navigate("SignIn");
      }
    }, [isPending, navigation, setPending]),
  );
}
